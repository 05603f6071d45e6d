import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { SpoolEntry } from '../../../domain/entries';
import { searchSpools } from '../../../domain/entrySearch';
import { EMPTY_SPOOL_FILTER, filterSpools, type SpoolFilter } from '../../../domain/spoolFilter';
import { sortSpools } from '../../../domain/spoolSort';
import { useInventoryState, useSetting } from '../../../hooks/appContext';
import type { TabParams } from '../../../navigation/routes';

export interface SpoolList {
  query: string;
  setQuery(query: string): void;
  filter: SpoolFilter;
  setFilter(filter: SpoolFilter): void;
  results: SpoolEntry[];
  /** When nothing is listed: the archived spools that the same search and filters would find. */
  archivedMatchCount: number;
}

export function useSpoolList(): SpoolList {
  const spools = useInventoryState((state) => state.inventory.spools);
  const sortOrder = useSetting('spoolSort');
  const lowThresholdG = useSetting('lowThresholdG');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_SPOOL_FILTER);

  const requestedFilter = useRoute<RouteProp<TabParams, 'Spools'>>().params?.filter;
  const [appliedRequest, setAppliedRequest] = useState<Partial<SpoolFilter>>();
  if (requestedFilter && requestedFilter !== appliedRequest) {
    setAppliedRequest(requestedFilter);
    setFilter({ ...EMPTY_SPOOL_FILTER, ...requestedFilter });
    setQuery('');
  }

  // Three steps, so that a keystroke neither sorts nor filters again.
  const sorted = useMemo(() => sortSpools(spools.values(), sortOrder), [spools, sortOrder]);
  const filtered = useMemo(
    () => filterSpools(sorted, filter, lowThresholdG),
    [sorted, filter, lowThresholdG],
  );
  const results = useMemo(() => searchSpools(filtered, query), [filtered, query]);

  const archivedMatchCount =
    results.length === 0
      ? searchSpools(
          filterSpools(sorted, { ...filter, archiveScope: 'archived' }, lowThresholdG),
          query,
        ).length
      : 0;

  return { query, setQuery, filter, setFilter, results, archivedMatchCount };
}
