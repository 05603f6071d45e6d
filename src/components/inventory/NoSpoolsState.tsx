import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddSpool } from '../../hooks/useAddSpool';
import { Button } from '../controls/Button';
import { EmptyState } from '../layout/EmptyState';

export function NoSpoolsState(): ReactElement {
  const { t } = useTranslation();
  const addSpool = useAddSpool();
  return (
    <EmptyState title={t('dashboard.emptyTitle')} message={t('dashboard.emptyMessage')}>
      <Button icon="add" {...addSpool} />
    </EmptyState>
  );
}
