import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { EmptyState } from '../layout/EmptyState';

interface NoMatchingSpoolsStateProps {
  /** Clears the search and the filters. */
  onClear(): void;
  children?: ReactNode;
}

export function NoMatchingSpoolsState({
  onClear,
  children,
}: NoMatchingSpoolsStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('spoolList.noResultsTitle')}
      message={t('spoolList.noResultsMessage')}
    >
      <Button variant="secondary" label={t('spoolList.clearAll')} onPress={onClear} />
      {children}
    </EmptyState>
  );
}
