import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { EmptyState } from '../../../components/layout/EmptyState';
import { EMPTY_SPOOL_FILTER } from '../../../domain/spoolFilter';
import type { SpoolList } from '../hooks/useSpoolList';

export function NoResults({ list }: { list: SpoolList }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('spoolList.noResultsTitle')}
      message={t('spoolList.noResultsMessage')}
    >
      <Button
        variant="secondary"
        label={t('spoolList.clearAll')}
        onPress={() => {
          list.setQuery('');
          list.setFilter(EMPTY_SPOOL_FILTER);
        }}
      />
      {list.archivedMatchCount > 0 && (
        <TextButton
          label={t('spoolList.showArchived', { count: list.archivedMatchCount })}
          onPress={() => list.setFilter({ ...list.filter, archiveScope: 'archived' })}
        />
      )}
    </EmptyState>
  );
}
