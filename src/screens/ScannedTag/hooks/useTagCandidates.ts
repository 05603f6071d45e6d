import { useMemo, useState } from 'react';
import type { SpoolEntry } from '../../../domain/entries';
import { searchSpools } from '../../../domain/entrySearch';
import { getPayloadHexes } from '../../../domain/openSpool';
import { sortSpools } from '../../../domain/spoolSort';
import { filterByNearestColor, filterByTagType } from '../../../domain/tagCandidates';
import type { TagContent } from '../../../domain/tagContent';
import { useInventoryState } from '../../../hooks/appContext';

/** `null` where the tag lacks the value or the user has removed the filter. */
interface CandidateFilter {
  type: string | null;
  hex: string | null;
}

export interface TagCandidates {
  query: string;
  setQuery(query: string): void;
  filter: CandidateFilter;
  setFilter(filter: CandidateFilter): void;
  clearSearchAndFilter(): void;
  /** The spool id that the tag names. That spool is listed first. */
  suggestedId: number | null;
  results: SpoolEntry[];
}

const NO_FILTER: CandidateFilter = { type: null, hex: null };

function createFilter(content: TagContent): CandidateFilter {
  if (content.kind !== 'openSpool') return NO_FILTER;
  return { type: content.type, hex: getPayloadHexes(content)[0] ?? null };
}

/** The active spools that fit `content`. A search covers all active spools, whatever the filter. */
export function useTagCandidates(content: TagContent): TagCandidates {
  const spools = useInventoryState((state) => state.inventory.spools);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(() => createFilter(content));
  const suggestedId = 'spoolId' in content ? content.spoolId : null;

  const activeEntries = useMemo(
    () => sortSpools(spools.values(), 'lastUsed').filter(({ spool }) => !spool.archived),
    [spools],
  );
  const candidates = useMemo(() => {
    const typeMatches = filter.type ? filterByTagType(activeEntries, filter.type) : activeEntries;
    const matches = filter.hex ? filterByNearestColor(typeMatches, filter.hex) : typeMatches;
    const suggestion = suggestedId === null ? undefined : spools.get(suggestedId);
    return suggestion ? [suggestion, ...matches.filter((entry) => entry !== suggestion)] : matches;
  }, [activeEntries, filter, spools, suggestedId]);

  return {
    query,
    setQuery,
    filter,
    setFilter,
    suggestedId,
    results: query.trim() === '' ? candidates : searchSpools(activeEntries, query),
    clearSearchAndFilter() {
      setQuery('');
      setFilter(NO_FILTER);
    },
  };
}
