import { getEntryStatus, type SpoolEntry } from './entries';
import type { SpoolStatus } from './spoolStatus';

export const ARCHIVE_SCOPES = ['active', 'archived', 'all'] as const;

export type ArchiveScope = (typeof ARCHIVE_SCOPES)[number];

/** An empty list does not restrict. `null` in a list selects spools that lack the value. */
export interface SpoolFilter {
  materialKeys: (string | null)[];
  vendorIds: (number | null)[];
  locations: (string | null)[];
  statuses: SpoolStatus[];
  archiveScope: ArchiveScope;
}

export const EMPTY_SPOOL_FILTER: SpoolFilter = {
  materialKeys: [],
  vendorIds: [],
  locations: [],
  statuses: [],
  archiveScope: 'active',
};

export function filterSpools(
  entries: SpoolEntry[],
  { materialKeys, vendorIds, locations, statuses, archiveScope }: SpoolFilter,
  lowThresholdG: number,
): SpoolEntry[] {
  return entries.filter(
    (entry) =>
      (archiveScope === 'all' || entry.spool.archived === (archiveScope === 'archived')) &&
      (materialKeys.length === 0 || materialKeys.includes(entry.materialKey)) &&
      (vendorIds.length === 0 || vendorIds.includes(entry.filament.vendorId)) &&
      (locations.length === 0 || locations.includes(entry.spool.location)) &&
      (statuses.length === 0 || statuses.includes(getEntryStatus(entry, lowThresholdG))),
  );
}
