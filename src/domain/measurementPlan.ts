import type { SpoolWeights } from './recordFields';
import type { SpoolDetails } from './records';
import { getInitialWeight, isSameWeight, resolveTare, roundWeight } from './spoolWeights';

export interface MeasurementInput {
  grossWeightG: number;
  /** A tare that the user typed. It replaces the one from `resolveTare`. */
  tareG?: number | null;
  /** Read only while neither the spool nor its filament has an initial weight above 0. */
  initialWeightG?: number | null;
}

/** The weights that a spool has after a write. */
export interface WeightTarget {
  weights: SpoolWeights;
  remainingWeightG: number;
}

export interface ReadyMeasurement extends WeightTarget {
  kind: 'ready';
  /** The initial weight rises to `remainingWeightG`, which the user must confirm. */
  raisesInitialWeight: boolean;
  /** `measure` only where every server computes the same result from the gross weight. */
  method: 'measure' | 'patch';
}

export type MeasurementPlan =
  | { kind: 'tareRequired' | 'initialWeightRequired' }
  | { kind: 'belowTare'; tareG: number }
  | ReadyMeasurement;

/** Spoolman treats an initial weight of 0 as missing. */
function getPositiveWeight(weightG: number | null = null): number | null {
  return weightG !== null && weightG > 0 ? weightG : null;
}

/** True when `planMeasurement` needs `initialWeightG` in its input. */
export function needsInitialWeight({ spool, filament }: SpoolDetails): boolean {
  return getPositiveWeight(getInitialWeight(spool, filament)) === null;
}

export function planMeasurement(details: SpoolDetails, input: MeasurementInput): MeasurementPlan {
  const { spool, filament } = details;
  const tareG = input.tareG ?? resolveTare(details)?.weightG;
  if (tareG === undefined || tareG < 0) return { kind: 'tareRequired' };

  const remainingWeightG = roundWeight(input.grossWeightG - tareG);
  if (!(remainingWeightG >= 0)) return { kind: 'belowTare', tareG };

  const storedInitialG = getPositiveWeight(getInitialWeight(spool, filament));
  const knownInitialG = storedInitialG ?? getPositiveWeight(input.initialWeightG);
  if (knownInitialG === null) return { kind: 'initialWeightRequired' };

  const initialWeightG = Math.max(knownInitialG, remainingWeightG);
  const isServerComputable =
    tareG > 0 && isSameWeight(spool.spoolWeightG, tareG) && initialWeightG === storedInitialG;
  return {
    kind: 'ready',
    remainingWeightG,
    weights: {
      initialWeightG,
      spoolWeightG: tareG,
      usedWeightG: roundWeight(initialWeightG - remainingWeightG),
    },
    raisesInitialWeight: !isSameWeight(initialWeightG, knownInitialG),
    method: isServerComputable ? 'measure' : 'patch',
  };
}

/** An overused spool keeps its used weight. Without an initial weight, what was used was all. */
export function planEmptySpool({ spool, filament }: SpoolDetails): WeightTarget {
  const initialWeightG = getInitialWeight(spool, filament) ?? spool.usedWeightG;
  return {
    remainingWeightG: 0,
    weights: {
      initialWeightG,
      spoolWeightG: spool.spoolWeightG,
      usedWeightG: Math.max(initialWeightG, spool.usedWeightG),
    },
  };
}
