import type { SpoolEntry } from './entries';
import type { FilamentColor } from './records';
import { getInitialWeight, getRemainingFraction } from './spoolWeights';
import { sumStock } from './stockSummary';

export interface CatalogStock {
  spoolCount: number;
  /** `null` when there are spools and the weight of each is unknown. */
  weightG: number | null;
}

export function getCatalogStock(spools: SpoolEntry[]): CatalogStock {
  const { spoolCount, weightG } = sumStock(spools);
  const isUnknown = spoolCount > 0 && spools.every(({ spool }) => spool.remainingWeightG === null);
  return { spoolCount, weightG: isUnknown ? null : weightG };
}

function getColorKey({ hexes, direction }: FilamentColor): string | undefined {
  return hexes.length > 1 ? `${direction} ${hexes.join()}` : hexes[0];
}

/** The distinct colours of `spools`, heaviest first. */
export function listColors(spools: SpoolEntry[]): FilamentColor[] {
  const groups = new Map<string | undefined, { color: FilamentColor; weightG: number }>();
  for (const { spool, filament } of spools) {
    const key = getColorKey(filament.color);
    const weightG = spool.remainingWeightG ?? 0;
    const group = groups.get(key);
    if (group) group.weightG += weightG;
    else groups.set(key, { color: filament.color, weightG });
  }
  return [...groups.values()]
    .sort((first, second) => second.weightG - first.weightG)
    .map(({ color }) => color);
}

/** The remaining share (0–1) of the combined initial weight. Unknown weights are left out. */
export function getCombinedFraction(spools: SpoolEntry[]): number {
  const weighedSpools = spools.filter(({ spool }) => spool.remainingWeightG !== null);
  const initialWeightG = weighedSpools.reduce(
    (sum, { spool, filament }) => sum + (getInitialWeight(spool, filament) ?? 0),
    0,
  );
  return getRemainingFraction(sumStock(weighedSpools).weightG, initialWeightG) ?? 0;
}

export interface UsageTotal {
  usedWeightG: number;
  lastUsedAt: number | null;
}

export function sumUsage(spools: SpoolEntry[]): UsageTotal {
  let usedWeightG = 0;
  let lastUsedAt: number | null = null;
  for (const { spool } of spools) {
    usedWeightG += spool.usedWeightG;
    if ((spool.lastUsedAt ?? 0) > (lastUsedAt ?? 0)) lastUsedAt = spool.lastUsedAt;
  }
  return { usedWeightG, lastUsedAt };
}
