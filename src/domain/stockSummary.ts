import { getEntryStatus, type SpoolEntry } from './entries';
import { getPrinterLabel } from './printerTag';
import { foldText } from './searchText';
import { sortByText } from './sorting';
import { sortSpools } from './spoolSort';
import type { SpoolStatus } from './spoolStatus';

export interface StockTotal {
  spoolCount: number;
  /** Spools of unknown weight add nothing. */
  weightG: number;
}

export interface StockGroup<Key> extends StockTotal {
  key: Key;
}

export interface AlmostEmptySpool {
  entry: SpoolEntry;
  /** Other active spools of the same filament that are not empty. */
  spareCount: number;
}

export interface StockSummary extends StockTotal {
  filamentCount: number;
  statusCounts: Record<SpoolStatus, number>;
  /** Low spools by ascending weight, then empty ones. */
  almostEmpty: AlmostEmptySpool[];
  /** By printer name. */
  loadedSpools: SpoolEntry[];
  materials: StockGroup<string | null>[];
  vendors: StockGroup<number | null>[];
}

export function listActiveSpools(entries: Iterable<SpoolEntry>): SpoolEntry[] {
  return Array.from(entries).filter((entry) => !entry.spool.archived);
}

export function sumStock(entries: SpoolEntry[]): StockTotal {
  const weightG = entries.reduce((sum, entry) => sum + (entry.spool.remainingWeightG ?? 0), 0);
  return { spoolCount: entries.length, weightG };
}

function addToGroup<Key>(groups: Map<Key, StockGroup<Key>>, key: Key, weightG: number): void {
  const group = groups.get(key);
  if (group) {
    group.spoolCount += 1;
    group.weightG += weightG;
  } else {
    groups.set(key, { key, spoolCount: 1, weightG });
  }
}

function listHeaviestFirst<Key>(groups: Map<Key, StockGroup<Key>>): StockGroup<Key>[] {
  return [...groups.values()].sort((first, second) => second.weightG - first.weightG);
}

/** Totals per key, heaviest first. */
export function groupStock<Key>(
  entries: Iterable<SpoolEntry>,
  getKey: (entry: SpoolEntry) => Key,
): StockGroup<Key>[] {
  const groups = new Map<Key, StockGroup<Key>>();
  for (const entry of entries) addToGroup(groups, getKey(entry), entry.spool.remainingWeightG ?? 0);
  return listHeaviestFirst(groups);
}

/** Archived spools count nowhere. One pass, since this runs after every write. */
export function summarizeStock(entries: Iterable<SpoolEntry>, lowThresholdG: number): StockSummary {
  const total = { spoolCount: 0, weightG: 0 };
  const statusCounts = { full: 0, ok: 0, low: 0, empty: 0, unknown: 0 };
  const materials = new Map<string | null, StockGroup<string | null>>();
  const vendors = new Map<number | null, StockGroup<number | null>>();
  const nonEmptyCountByFilament = new Map<number, number>();
  const lowSpools: SpoolEntry[] = [];
  const emptySpools: SpoolEntry[] = [];
  const loadedSpools: SpoolEntry[] = [];

  for (const entry of entries) {
    const { spool } = entry;
    if (spool.archived) continue;
    const weightG = spool.remainingWeightG ?? 0;
    const status = getEntryStatus(entry, lowThresholdG);
    const nonEmptyCount = nonEmptyCountByFilament.get(spool.filamentId) ?? 0;

    total.spoolCount += 1;
    total.weightG += weightG;
    statusCounts[status] += 1;
    addToGroup(materials, entry.materialKey, weightG);
    addToGroup(vendors, entry.filament.vendorId, weightG);
    nonEmptyCountByFilament.set(spool.filamentId, nonEmptyCount + (status === 'empty' ? 0 : 1));
    if (status === 'low') lowSpools.push(entry);
    if (status === 'empty') emptySpools.push(entry);
    if (spool.comment && getPrinterLabel(spool.comment)) loadedSpools.push(entry);
  }

  const countNonEmpty = ({ spool }: SpoolEntry): number =>
    nonEmptyCountByFilament.get(spool.filamentId) ?? 0;
  return {
    ...total,
    statusCounts,
    filamentCount: nonEmptyCountByFilament.size,
    almostEmpty: [
      ...sortSpools(lowSpools, 'remaining').map((entry) => ({
        entry,
        spareCount: countNonEmpty(entry) - 1,
      })),
      ...sortSpools(emptySpools, 'lastUsed').map((entry) => ({
        entry,
        spareCount: countNonEmpty(entry),
      })),
    ],
    loadedSpools: sortByText(
      loadedSpools,
      ({ spool }) => foldText(getPrinterLabel(spool.comment) ?? ''),
      ({ spool }) => spool.id,
    ),
    materials: listHeaviestFirst(materials),
    vendors: listHeaviestFirst(vendors),
  };
}
