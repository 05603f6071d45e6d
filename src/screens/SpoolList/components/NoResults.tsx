import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/controls/TextButton';
import { NoMatchingSpoolsState } from '../../../components/inventory/NoMatchingSpoolsState';
import { EMPTY_SPOOL_FILTER } from '../../../domain/spoolFilter';
import type { SpoolList } from '../hooks/useSpoolList';

export function NoResults({ list }: { list: SpoolList }): ReactElement {
  const { t } = useTranslation();
  return (
    <NoMatchingSpoolsState
      onClear={() => {
        list.setQuery('');
        list.setFilter(EMPTY_SPOOL_FILTER);
      }}
    >
      {list.archivedMatchCount > 0 && (
        <TextButton
          label={t('spoolList.showArchived', { count: list.archivedMatchCount })}
          onPress={() => list.setFilter({ ...list.filter, archiveScope: 'archived' })}
        />
      )}
    </NoMatchingSpoolsState>
  );
}
