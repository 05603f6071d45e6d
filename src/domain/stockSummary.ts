import { getEntryStatus, type SpoolEntry } from './entries';
import { getPrinterLabel } from './printerTag';
import { sortByName } from './searchText';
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
  loadedSpools: { entry: SpoolEntry; printerLabel: string }[];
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

/** Totals per key, heaviest first. */
export function groupStock<Key>(
  entries: SpoolEntry[],
  getKey: (entry: SpoolEntry) => Key,
): StockGroup<Key>[] {
  const groups = new Map<Key, StockGroup<Key>>();
  for (const entry of entries) {
    const key = getKey(entry);
    let group = groups.get(key);
    if (!group) {
      group = { key, spoolCount: 0, weightG: 0 };
      groups.set(key, group);
    }
    group.spoolCount += 1;
    group.weightG += entry.spool.remainingWeightG ?? 0;
  }
  return [...groups.values()].sort((first, second) => second.weightG - first.weightG);
}

export function listLoadedSpools(entries: SpoolEntry[]): StockSummary['loadedSpools'] {
  const loadedSpools: StockSummary['loadedSpools'] = [];
  for (const entry of entries) {
    const printerLabel = getPrinterLabel(entry.spool.comment);
    if (printerLabel !== null) loadedSpools.push({ entry, printerLabel });
  }
  loadedSpools.sort((first, second) => first.entry.spool.id - second.entry.spool.id);
  return sortByName(loadedSpools, (loadedSpool) => loadedSpool.printerLabel);
}

/** Archived spools count nowhere. */
export function summarizeStock(entries: Iterable<SpoolEntry>, lowThresholdG: number): StockSummary {
  const activeSpools = listActiveSpools(entries);
  const byStatus: Record<SpoolStatus, SpoolEntry[]> = {
    full: [],
    ok: [],
    low: [],
    empty: [],
    unknown: [],
  };
  const usableCountByFilament = new Map<number, number>();
  for (const entry of activeSpools) {
    const status = getEntryStatus(entry, lowThresholdG);
    byStatus[status].push(entry);
    const usableCount = usableCountByFilament.get(entry.filament.id) ?? 0;
    usableCountByFilament.set(entry.filament.id, usableCount + (status === 'empty' ? 0 : 1));
  }
  const getUsableCount = (entry: SpoolEntry): number =>
    usableCountByFilament.get(entry.filament.id) ?? 0;

  return {
    ...sumStock(activeSpools),
    filamentCount: usableCountByFilament.size,
    statusCounts: {
      full: byStatus.full.length,
      ok: byStatus.ok.length,
      low: byStatus.low.length,
      empty: byStatus.empty.length,
      unknown: byStatus.unknown.length,
    },
    almostEmpty: [
      ...sortSpools(byStatus.low, 'remaining').map((entry) => ({
        entry,
        spareCount: getUsableCount(entry) - 1,
      })),
      ...sortSpools(byStatus.empty, 'lastUsed').map((entry) => ({
        entry,
        spareCount: getUsableCount(entry),
      })),
    ],
    loadedSpools: listLoadedSpools(activeSpools),
    materials: groupStock(activeSpools, (entry) => entry.materialKey),
    vendors: groupStock(activeSpools, (entry) => entry.filament.vendorId),
  };
}
