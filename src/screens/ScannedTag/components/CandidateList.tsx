import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FirstSyncState } from '../../../components/inventory/FirstSyncState';
import { NoMatchingSpoolsState } from '../../../components/inventory/NoMatchingSpoolsState';
import { NoSpoolsState } from '../../../components/inventory/NoSpoolsState';
import { SpoolRow } from '../../../components/inventory/SpoolRow';
import { SyncBanner } from '../../../components/inventory/SyncBanner';
import { CardList } from '../../../components/layout/CardList';
import { SkeletonRows } from '../../../components/layout/Skeleton';
import type { TagContent } from '../../../domain/tagContent';
import { useInventoryState } from '../../../hooks/appContext';
import { useTagCandidates } from '../hooks/useTagCandidates';
import { CandidateToolbar } from './CandidateToolbar';
import { LinkChoiceSheet } from './LinkChoiceSheet';
import { TagContentCard } from './TagContentCard';
import { TagHeader } from './TagHeader';

interface CandidateListProps {
  uid: string;
  content: TagContent;
}

/** What an unlinked tag holds, and the spools that it may belong to. */
export function CandidateList({ uid, content }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const candidates = useTagCandidates(content);
  const spools = useInventoryState((state) => state.inventory.spools);
  const isSynced = useInventoryState((state) => state.syncedAt !== null);
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const selectedEntry = selectedId === null ? undefined : spools.get(selectedId);

  function renderEmptyList(): ReactElement {
    if (!isSynced) return <FirstSyncState skeleton={<SkeletonRows rowCount={3} />} />;
    if (spools.size === 0) return <NoSpoolsState />;
    return <NoMatchingSpoolsState onClear={candidates.clearSearchAndFilter} />;
  }

  return (
    <>
      <CardList
        items={candidates.results}
        getKey={({ spool }) => spool.id}
        renderRow={(entry) => (
          <SpoolRow
            entry={entry}
            onPress={setSelectedId}
            note={
              entry.spool.id === candidates.suggestedId ? t('scan.candidates.suggested') : undefined
            }
            noteColor="accentText"
          />
        )}
        bottomInset={insets.bottom}
        ListEmptyComponent={renderEmptyList()}
        ListHeaderComponent={
          <TagHeader
            // Hidden during a search, so that the results stay above the keyboard.
            contentCard={candidates.query === '' && <TagContentCard uid={uid} content={content} />}
            title={t('scan.candidates.title')}
            message={t('scan.candidates.message')}
          >
            <SyncBanner />
            <CandidateToolbar candidates={candidates} />
          </TagHeader>
        }
      />
      {selectedEntry && (
        <LinkChoiceSheet uid={uid} details={selectedEntry} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
