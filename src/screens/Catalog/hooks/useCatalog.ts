import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCatalogList, type CatalogItem, type CatalogKind } from '../../../domain/catalogLists';
import { EMPTY_INVENTORY } from '../../../domain/inventory';
import { useInventoryState } from '../../../hooks/appContext';

export interface Catalog {
  kind: CatalogKind;
  /** Also clears the search. */
  selectKind(kind: CatalogKind): void;
  query: string;
  setQuery(query: string): void;
  /** Until the first sync completes there are no items, because their totals would be partial. */
  isComplete: boolean;
  hasItems: boolean;
  results: CatalogItem[];
  overline: string;
}

const COUNT_MESSAGES = {
  filament: 'common.filamentCount',
  vendor: 'catalog.vendorCount',
  location: 'catalog.locationCount',
} as const;

export function useCatalog(): Catalog {
  const { t } = useTranslation();
  const isComplete = useInventoryState((state) => state.syncedAt !== null);
  const isFirstSyncRunning = useInventoryState((state) => !isComplete && state.isSyncing);
  const inventory = useInventoryState((state) => (isComplete ? state.inventory : EMPTY_INVENTORY));
  const [kind, setKind] = useState<CatalogKind>('filament');
  const [query, setQuery] = useState('');

  const list = useMemo(() => buildCatalogList(inventory, kind), [inventory, kind]);
  const results = useMemo(() => list.searchItems(query), [list, query]);

  return {
    kind,
    selectKind(selectedKind) {
      setKind(selectedKind);
      setQuery('');
    },
    query,
    setQuery,
    isComplete,
    hasItems: list.items.length > 0,
    results,
    overline: isComplete
      ? t(COUNT_MESSAGES[kind], { count: results.length })
      : t(isFirstSyncRunning ? 'sync.syncing' : 'sync.notSynced'),
  };
}
