import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SpoolEntry } from '../../domain/entries';
import { searchSpools } from '../../domain/entrySearch';
import { useAddSpool } from '../../hooks/useAddSpool';
import { useMatchingSpools } from '../../hooks/useMatchingSpools';
import { useToast } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import { describeIncompleteMove } from '../../i18n/describeIncompleteMove';
import { moveSpools } from '../../operations/locations';
import { spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { SearchField } from '../forms/SearchField';
import { EmptyState } from '../layout/EmptyState';
import { Notice } from '../layout/Notice';
import { BottomSheet } from '../overlays/BottomSheet';
import { SpoolChoiceRow } from './SpoolChoiceRow';

interface MoveSpoolsSheetProps {
  location: string;
  /** Why the sheet opened, if the user did not ask for it. */
  notice?: string;
  onClose(): void;
}

/** Lets the user choose active spools from elsewhere, and moves them to `location`. */
export function MoveSpoolsSheet({ location, notice, onClose }: MoveSpoolsSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const addSpool = useAddSpool({ location });
  const { isSaving, runWrite, confirmSave } = useWrite('spool');
  const [query, setQuery] = useState('');
  const [chosenIds, setChosenIds] = useState<ReadonlySet<number>>(new Set());

  const candidates = useMatchingSpools(
    useCallback(
      ({ spool }: SpoolEntry) => !spool.archived && spool.location !== location,
      [location],
    ),
  );
  const results = useMemo(() => searchSpools(candidates, query), [candidates, query]);
  // A moved spool is no longer a candidate, so a retry sends only the rest.
  const chosenSpools = candidates.map(({ spool }) => spool).filter(({ id }) => chosenIds.has(id));

  function toggleSpool(id: number): void {
    const ids = new Set(chosenIds);
    if (!ids.delete(id)) ids.add(id);
    setChosenIds(ids);
  }

  function moveChosenSpools(): void {
    runWrite({
      send: (repository) => moveSpools(repository, chosenSpools, location),
      onSuccess(outcome) {
        if (outcome.kind === 'incomplete')
          return showToast({ kind: 'error', ...describeIncompleteMove(outcome, t) });
        onClose();
        const title = t('catalog.move.moved', { count: outcome.movedIds.length });
        confirmSave({ title, detail: location });
      },
    });
  }

  function openSpoolForm(): void {
    onClose();
    addSpool.onPress();
  }

  const count = chosenSpools.length;
  return (
    <BottomSheet
      hasList
      title={t('catalog.move.title')}
      subtitle={location}
      isBusy={isSaving}
      onClose={onClose}
      footer={
        candidates.length === 0 && !isSaving ? (
          <Button icon="add" {...addSpool} onPress={openSpoolForm} />
        ) : (
          <Button
            label={count > 0 ? t('catalog.move.submit', { count }) : t('catalog.move.choose')}
            isDisabled={count === 0}
            isBusy={isSaving}
            onPress={moveChosenSpools}
          />
        )
      }
    >
      {candidates.length > 0 && (
        <SearchField
          label={t('catalog.move.search')}
          placeholder={t('spoolList.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          frameStyle={styles.inset}
        />
      )}
      <FlashList
        data={results}
        keyExtractor={(entry) => String(entry.spool.id)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          notice && query === '' ? (
            <View style={styles.inset}>
              <Notice title={notice} />
            </View>
          ) : null
        }
        renderItem={({ item }) => (
          <SpoolChoiceRow
            entry={item}
            isChecked={chosenIds.has(item.spool.id)}
            isDisabled={isSaving}
            onPress={() => toggleSpool(item.spool.id)}
          />
        )}
        ListEmptyComponent={
          candidates.length === 0 ? (
            <EmptyState
              title={t('catalog.move.emptyTitle')}
              message={t('catalog.move.emptyMessage')}
            />
          ) : (
            <EmptyState
              icon="search"
              title={t('spoolList.noResultsTitle')}
              message={t('catalog.noResultsMessage')}
            />
          )
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
