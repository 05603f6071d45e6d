/** Turns the spool form's weight inputs into the three weights that a server stores. */
import { includeUnreportedUsage } from './fieldChanges';
import type { SpoolWeights } from './recordFields';
import type { FilamentDetails, Spool } from './records';
import { isSameWeight, roundWeight } from './spoolWeights';

/** The weight by which the user states how full a spool is. `gross` includes the empty spool. */
export const LEVEL_KINDS = ['remaining', 'gross', 'used'] as const;
export type LevelKind = (typeof LEVEL_KINDS)[number];

type BaseWeights = Pick<SpoolWeights, 'initialWeightG' | 'spoolWeightG'>;

export interface WeightInputs extends BaseWeights {
  levelKind: LevelKind;
  /** `null` keeps the used weight. */
  levelG: number | null;
}

export interface WeightSources {
  /** `null` until a filament is selected. */
  filamentDetails: FilamentDetails | null;
  /** `null` for a new spool. */
  storedSpool: Spool | null;
}

export type LevelViolation =
  'needsInitialWeight' | 'needsTare' | 'belowTare' | 'aboveInitialWeight';

export type WeightPlan =
  | { kind: 'invalid'; violation: LevelViolation }
  /** `effectiveWeights` is `weights` with the inherited values filled in. */
  | { kind: 'valid'; weights: SpoolWeights; effectiveWeights: SpoolWeights };

/** The weights that apply to a spool that has none of its own. */
export function getInheritedWeights(details: FilamentDetails | null): BaseWeights {
  return {
    initialWeightG: details?.filament.netWeightG ?? null,
    spoolWeightG: details?.filament.spoolWeightG ?? details?.vendor?.emptySpoolWeightG ?? null,
  };
}

/** The weights in effect while the level is untouched. */
export function getBaselineWeights(
  inputs: BaseWeights,
  { filamentDetails, storedSpool }: WeightSources,
): SpoolWeights {
  const inherited = getInheritedWeights(filamentDetails);
  const weights = {
    initialWeightG: inputs.initialWeightG ?? inherited.initialWeightG,
    spoolWeightG: inputs.spoolWeightG ?? inherited.spoolWeightG,
    usedWeightG: storedSpool?.usedWeightG ?? 0,
  };
  if (!storedSpool || storedSpool.filamentId !== filamentDetails?.filament.id) return weights;
  return includeUnreportedUsage(weights, { ...filamentDetails, spool: storedSpool });
}

/** Returns `null` if `weights` lacks a value that this kind of level depends on. */
export function getLevelWeight(kind: LevelKind, weights: SpoolWeights): number | null {
  const { initialWeightG, spoolWeightG, usedWeightG } = weights;
  if (kind === 'used') return usedWeightG;
  if (initialWeightG === null) return null;
  const remainingWeightG = Math.max(0, initialWeightG - usedWeightG);
  if (kind === 'remaining') return remainingWeightG;
  return spoolWeightG === null ? null : remainingWeightG + spoolWeightG;
}

function convertLevelToUsedWeight(
  kind: LevelKind,
  levelG: number,
  { initialWeightG, spoolWeightG }: BaseWeights,
): number | LevelViolation {
  if (kind === 'used') return levelG;
  if (initialWeightG === null) return 'needsInitialWeight';
  const tareG = kind === 'gross' ? spoolWeightG : 0;
  if (tareG === null) return 'needsTare';
  if (levelG < tareG) return 'belowTare';
  const usedWeightG = roundWeight(initialWeightG + tareG - levelG);
  return usedWeightG < 0 ? 'aboveInitialWeight' : usedWeightG;
}

export function planWeights(inputs: WeightInputs, sources: WeightSources): WeightPlan {
  const { levelKind, levelG, initialWeightG, spoolWeightG } = inputs;
  const { storedSpool } = sources;
  const baseline = getBaselineWeights(inputs, sources);

  // The stored used weight has more precision than the level shows, and includes any overuse.
  if (levelG === null || isSameWeight(levelG, getLevelWeight(levelKind, baseline))) {
    // FilaMan copies nothing from the filament, so a new spool states its inherited weights.
    const weights = storedSpool
      ? { initialWeightG, spoolWeightG, usedWeightG: storedSpool.usedWeightG }
      : baseline;
    return { kind: 'valid', weights, effectiveWeights: baseline };
  }

  const usedWeightG = convertLevelToUsedWeight(levelKind, levelG, baseline);
  if (typeof usedWeightG === 'string') return { kind: 'invalid', violation: usedWeightG };
  const weights = { ...baseline, usedWeightG };
  return { kind: 'valid', weights, effectiveWeights: weights };
}
