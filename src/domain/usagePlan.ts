import type { UsageAmount } from './recordFields';
import type { SpoolDetails } from './records';
import { getGramsPerMillimetre, isSameWeight, roundWeight } from './spoolWeights';
import type { WeightState } from './weightChange';

/** How far a usage may exceed the remaining weight. */
const MAX_OVERUSE_G = 1000;

export interface UsageInput {
  amount: UsageAmount;
  /** Read only while the spool's remaining weight is unknown. */
  initialWeightG?: number | null;
}

export type UsagePlan =
  | { kind: 'initialWeightRequired' | 'lengthUnavailable' | 'notPositive' }
  /** `limit` is in the unit of the input, rounded down to a value that is accepted. */
  | { kind: 'aboveLimit'; limit: UsageAmount }
  | { kind: 'ready'; amountG: number; remainingWeightG: number; willBeEmpty: boolean };

export function planUsage(
  { spool, filament }: SpoolDetails,
  { amount, initialWeightG = null }: UsageInput,
): UsagePlan {
  const availableG =
    spool.remainingWeightG ??
    (initialWeightG !== null && initialWeightG > 0
      ? Math.max(0, initialWeightG - spool.usedWeightG)
      : null);
  if (availableG === null) return { kind: 'initialWeightRequired' };

  const gramsPerUnit = amount.unit === 'g' ? 1 : getGramsPerMillimetre(filament);
  if (gramsPerUnit === null) return { kind: 'lengthUnavailable' };
  if (!(amount.value > 0)) return { kind: 'notPositive' };

  const amountG = amount.value * gramsPerUnit;
  const limitG = roundWeight(availableG + MAX_OVERUSE_G);
  if (roundWeight(amountG) > limitG) {
    return {
      kind: 'aboveLimit',
      limit: { value: Math.floor(limitG / gramsPerUnit), unit: amount.unit },
    };
  }
  const remainingWeightG = roundWeight(Math.max(0, availableG - amountG));
  return { kind: 'ready', amountG, remainingWeightG, willBeEmpty: remainingWeightG === 0 };
}

/** FilaMan reports no used weight for a spool without a tare; only the remaining weight falls. */
export function getConsumedWeight(before: WeightState, after: WeightState): number {
  if (after.initialWeightG !== null || after.usedWeightG !== 0) {
    return after.usedWeightG - before.usedWeightG;
  }
  return (before.remainingWeightG ?? 0) - (after.remainingWeightG ?? Infinity);
}

/** True if a usage of `amountG`, and nothing else, explains the step from `before` to `after`. */
export function isUsageApplied(before: WeightState, after: WeightState, amountG: number): boolean {
  const consumedG = getConsumedWeight(before, after);
  if (consumedG <= 0) return false;
  // FilaMan discards the part of a usage that exceeds the remaining weight.
  const cappedAmountG = Math.min(amountG, before.remainingWeightG ?? amountG);
  return isSameWeight(consumedG, amountG) || isSameWeight(consumedG, cappedAmountG);
}

/** True if the step from `before` to `after` is large enough to contain a usage of `amountG`. */
export function mayIncludeUsage(before: WeightState, after: WeightState, amountG: number): boolean {
  return getConsumedWeight(before, after) > amountG || isUsageApplied(before, after, amountG);
}

export function isUsageAppliedTwice(
  before: WeightState,
  after: WeightState,
  amountG: number,
): boolean {
  return !isUsageApplied(before, after, amountG) && isUsageApplied(before, after, 2 * amountG);
}

/**
 * Returns `before` plus what others consumed between `before` and `after`, so that undoing a usage
 * of `amountG` does not undo theirs.
 */
export function includeConcurrentUsage(
  before: WeightState,
  after: WeightState,
  amountG: number,
): WeightState {
  const concurrentG = getConsumedWeight(before, after) - amountG;
  if (concurrentG < 0 || isSameWeight(concurrentG, 0)) return before;
  return {
    ...after,
    usedWeightG: roundWeight(Math.min(after.usedWeightG, before.usedWeightG + concurrentG)),
    remainingWeightG: roundWeight(Math.max(0, (before.remainingWeightG ?? 0) - concurrentG)),
  };
}
