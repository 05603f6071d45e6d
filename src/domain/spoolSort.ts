import type { SpoolEntry } from './entries';
import { sortByNumber, sortByText } from './sorting';

export const SPOOL_SORT_ORDERS = ['lastUsed', 'remaining', 'name'] as const;

export type SpoolSortOrder = (typeof SPOOL_SORT_ORDERS)[number];

const getId = (entry: SpoolEntry): number => entry.spool.id;

/** Never-used spools and unknown weights sort last. Ties go by id. */
export function sortSpools(entries: Iterable<SpoolEntry>, order: SpoolSortOrder): SpoolEntry[] {
  switch (order) {
    case 'lastUsed':
      return sortByNumber(entries, ({ spool }) => -(spool.lastUsedAt ?? -Infinity), getId);
    case 'remaining':
      return sortByNumber(entries, ({ spool }) => spool.remainingWeightG ?? Infinity, getId);
    case 'name':
      return sortByText(entries, (entry) => entry.nameKey, getId);
  }
}
