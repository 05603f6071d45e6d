import { InventoryError, isOutcomeUnknown } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import {
  type MeasurementInput,
  planEmptySpool,
  planMeasurement,
  type WeightTarget,
} from '../domain/measurementPlan';
import type { Spool, SpoolDetails } from '../domain/records';
import { isSameWeight, isSameWeights } from '../domain/spoolWeights';
import { getWeightState, type WeightState } from '../domain/weightChange';
import { refetchSpool, refetchSpoolDetails } from './recordAccess';
import {
  createRecordedOutcome,
  type OutdatedPreview,
  type RecordedWeight,
  type UnconfirmedWeight,
} from './weightOutcomes';
import { captureError, readIfAvailable } from './writeConfirmation';

export interface PendingMeasurement {
  before: WeightState;
  target: WeightTarget;
}

export type SetWeightOutcome =
  | RecordedWeight
  | UnconfirmedWeight<PendingMeasurement>
  /** The server accepted the weights but reports another remaining weight. */
  | { kind: 'notStored'; spool: Spool };

export type MeasureOutcome = SetWeightOutcome | OutdatedPreview;

function hasReachedTarget(spool: Spool, { remainingWeightG, weights }: WeightTarget): boolean {
  return (
    isSameWeight(spool.remainingWeightG, remainingWeightG) &&
    isSameWeight(spool.spoolWeightG, weights.spoolWeightG)
  );
}

async function sendWeights(
  repository: InventoryRepository,
  spoolId: number,
  target: WeightTarget,
  grossWeightG: number | null,
): Promise<Spool> {
  if (grossWeightG !== null) {
    const { spool } = await repository.measureSpool(spoolId, grossWeightG);
    if (hasReachedTarget(spool, target)) return spool;
  }
  const changes = { weights: target.weights, lastUsedAt: Date.now() };
  return (await repository.updateSpool(spoolId, changes)).spool;
}

/** With a `grossWeightG`, the server's measure endpoint is tried before the PATCH. */
async function setWeights(
  repository: InventoryRepository,
  spool: Spool,
  target: WeightTarget,
  grossWeightG: number | null,
  pendingAttempt: PendingMeasurement | null,
): Promise<SetWeightOutcome> {
  const isEarlierApplied = pendingAttempt && hasReachedTarget(spool, pendingAttempt.target);
  const before = isEarlierApplied ? pendingAttempt.before : getWeightState(spool);
  if (isEarlierApplied && hasReachedTarget(spool, target)) {
    return createRecordedOutcome(before, spool);
  }

  const result = await captureError(sendWeights(repository, spool.id, target, grossWeightG));
  if (!(result instanceof InventoryError)) {
    return isSameWeight(result.remainingWeightG, target.remainingWeightG)
      ? createRecordedOutcome(before, result)
      : { kind: 'notStored', spool: result };
  }
  if (!isOutcomeUnknown(result)) throw result;

  const current = await readIfAvailable(refetchSpool(repository, spool));
  if (current && hasReachedTarget(current, target)) return createRecordedOutcome(before, current);
  return { kind: 'unconfirmed', spool: current, error: result, pendingAttempt: { before, target } };
}

/**
 * Saves the result of `planMeasurement(previewed, input)`. The scale's reading supersedes usage
 * logged since the preview, but a changed tare or initial weight gives `previewOutdated`.
 */
export async function measureSpool(
  repository: InventoryRepository,
  previewed: SpoolDetails,
  input: MeasurementInput,
  pendingAttempt: PendingMeasurement | null = null,
): Promise<MeasureOutcome> {
  const current = await refetchSpoolDetails(repository, previewed.spool);
  const previewedPlan = planMeasurement(previewed, input);
  const plan = planMeasurement(current, input);
  if (
    plan.kind !== 'ready' ||
    previewedPlan.kind !== 'ready' ||
    !isSameWeights(plan.weights, previewedPlan.weights) ||
    (plan.raisesInitialWeight && !previewedPlan.raisesInitialWeight)
  ) {
    return { kind: 'previewOutdated', spool: current.spool };
  }
  const grossWeightG = plan.method === 'measure' ? input.grossWeightG : null;
  return setWeights(repository, current.spool, plan, grossWeightG, pendingAttempt);
}

export async function markSpoolEmpty(
  repository: InventoryRepository,
  spool: Pick<Spool, 'id' | 'registeredAt'>,
  pendingAttempt: PendingMeasurement | null = null,
): Promise<SetWeightOutcome> {
  const current = await refetchSpoolDetails(repository, spool);
  return setWeights(repository, current.spool, planEmptySpool(current), null, pendingAttempt);
}
