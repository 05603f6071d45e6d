import { isSameTime } from './fieldComparison';
import type { SpoolWeights } from './recordFields';
import type { Spool } from './records';
import { getSpoolWeights, isSameWeight, isSameWeights } from './spoolWeights';

export type WeightState = SpoolWeights &
  Pick<Spool, 'remainingWeightG' | 'firstUsedAt' | 'lastUsedAt'>;

/** The effect of one usage or measurement. The history persists it as JSON. */
export interface WeightChange {
  spoolId: number;
  /** Tells the spool from a later one that reuses its id. */
  registeredAt: number;
  before: WeightState;
  after: WeightState;
}

export function getWeightState(spool: Spool): WeightState {
  const { remainingWeightG, firstUsedAt, lastUsedAt } = spool;
  return { ...getSpoolWeights(spool), remainingWeightG, firstUsedAt, lastUsedAt };
}

/** `spool` is the record after the change. */
export function createWeightChange(before: WeightState, spool: Spool): WeightChange {
  return {
    spoolId: spool.id,
    registeredAt: spool.registeredAt,
    before,
    after: getWeightState(spool),
  };
}

export function isSameWeightState(first: WeightState, second: WeightState): boolean {
  return (
    isSameWeights(first, second) &&
    isSameWeight(first.remainingWeightG, second.remainingWeightG) &&
    isSameTime(first.firstUsedAt, second.firstUsedAt) &&
    isSameTime(first.lastUsedAt, second.lastUsedAt)
  );
}

/** Returns the weights to send so that the spool has the remaining weight of `before` again. */
export function getUndoWeights({ before, after }: WeightChange): SpoolWeights {
  const { initialWeightG, spoolWeightG, usedWeightG, remainingWeightG } = before;
  const inheritsInitialWeight = after.initialWeightG === null && after.usedWeightG > 0;
  // FilaMan stores the remaining weight itself, also without or above an initial weight.
  const isRemainingWeightIndependent =
    remainingWeightG !== null && usedWeightG <= 0 && !inheritsInitialWeight;
  return isRemainingWeightIndependent
    ? { initialWeightG: remainingWeightG, spoolWeightG, usedWeightG: 0 }
    : { initialWeightG, spoolWeightG, usedWeightG };
}
