import type { SpoolEntry } from './entries';
import { compareText } from './searchText';

export const SPOOL_SORT_ORDERS = ['lastUsed', 'remaining', 'name'] as const;

export type SpoolSortOrder = (typeof SPOOL_SORT_ORDERS)[number];

const LAST = Number.MAX_SAFE_INTEGER;

/** Never-used spools and unknown weights sort last. Ties go by id. */
const COMPARATORS: Record<SpoolSortOrder, (first: SpoolEntry, second: SpoolEntry) => number> = {
  lastUsed: ({ spool: first }, { spool: second }) =>
    (second.lastUsedAt ?? -LAST) - (first.lastUsedAt ?? -LAST) || first.id - second.id,
  remaining: ({ spool: first }, { spool: second }) =>
    (first.remainingWeightG ?? LAST) - (second.remainingWeightG ?? LAST) || first.id - second.id,
  name: (first, second) =>
    compareText(first.nameKey, second.nameKey) || first.spool.id - second.spool.id,
};

export function sortSpools(entries: Iterable<SpoolEntry>, order: SpoolSortOrder): SpoolEntry[] {
  return Array.from(entries).sort(COMPARATORS[order]);
}
