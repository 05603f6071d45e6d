import { InventoryError, isOutcomeUnknown } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import type { UsageAmount } from '../domain/recordFields';
import type { Spool, SpoolDetails } from '../domain/records';
import { getSpoolWeights, isSameWeight } from '../domain/spoolWeights';
import {
  includeConcurrentUsage,
  isUsageApplied,
  isUsageAppliedTwice,
  planUsage,
  type UsageInput,
} from '../domain/usagePlan';
import { getWeightState, type WeightChange, type WeightState } from '../domain/weightChange';
import { getSpoolAccess, refetchRecord, refetchSpoolDetails } from './recordAccess';
import { applyChanges } from './updateRecord';
import {
  createRecordedOutcome,
  type OutdatedPreview,
  type RecordedWeight,
  type UnconfirmedWeight,
} from './weightOutcomes';
import { captureError, readIfAvailable } from './writeConfirmation';

export interface PendingUsage {
  amount: UsageAmount;
  amountG: number;
  before: WeightState;
  error: InventoryError;
}

export type LogUsageOutcome =
  | RecordedWeight
  | OutdatedPreview
  | UnconfirmedWeight<PendingUsage>
  /** The pending attempt was applied with its own `amount`. The changed amount was not sent. */
  | { kind: 'earlierAttemptRecorded'; spool: Spool; change: WeightChange; amount: UsageAmount };

/** Returns the amount in grams, or `null` unless `current` gives the result that was previewed. */
function getPreviewedAmount(
  previewed: SpoolDetails,
  current: SpoolDetails,
  input: UsageInput,
): number | null {
  const previewedPlan = planUsage(previewed, input);
  const plan = planUsage(current, input);
  if (plan.kind !== 'ready' || previewedPlan.kind !== 'ready') return null;
  return isSameWeight(plan.remainingWeightG, previewedPlan.remainingWeightG) ? plan.amountG : null;
}

function createUnconfirmedOutcome(
  pendingAttempt: PendingUsage,
  spool: Spool | null,
): LogUsageOutcome {
  return { kind: 'unconfirmed', spool, error: pendingAttempt.error, pendingAttempt };
}

/**
 * A phone's HTTP stack resends a request by itself when a reused connection closes before the
 * response, and JavaScript cannot turn that off. If the server applied both, one is taken back.
 * A failed correction rejects as an unknown outcome.
 */
async function consumeOnce(
  repository: InventoryRepository,
  before: Spool,
  amount: UsageAmount,
  amountG: number,
): Promise<Spool> {
  const { spool } = await repository.consumeFilament(before.id, amount);
  if (!isUsageAppliedTwice(before, spool, amountG)) return spool;

  const weights = { ...getSpoolWeights(spool), usedWeightG: before.usedWeightG + amountG };
  const corrected = await captureError(repository.updateSpool(spool.id, { weights }));
  if (corrected instanceof InventoryError || !isUsageApplied(before, corrected.spool, amountG)) {
    throw new InventoryError('server', `Spool ${spool.id} still counts ${amountG} g twice`);
  }
  return corrected.spool;
}

async function sendUsage(
  repository: InventoryRepository,
  spool: Spool,
  amount: UsageAmount,
  amountG: number,
): Promise<LogUsageOutcome> {
  const before = getWeightState(spool);
  const result = await captureError(consumeOnce(repository, spool, amount, amountG));
  if (!(result instanceof InventoryError)) {
    const after = getWeightState(result);
    return createRecordedOutcome(includeConcurrentUsage(before, after, amountG), result);
  }
  if (!isOutcomeUnknown(result)) throw result;

  const current = await readIfAvailable(refetchRecord(getSpoolAccess(repository), spool));
  return current && isUsageApplied(before, current, amountG)
    ? createRecordedOutcome(before, current)
    : createUnconfirmedOutcome({ amount, amountG, before, error: result }, current);
}

/**
 * Sends one usage, at most once. `previewed` is the spool that the sheet passed to `planUsage`;
 * nothing is sent unless the spool on the server gives the same `ready` result.
 */
export async function logUsage(
  repository: InventoryRepository,
  previewed: SpoolDetails,
  input: UsageInput,
  pendingAttempt: PendingUsage | null = null,
): Promise<LogUsageOutcome> {
  const { amount, initialWeightG = null } = input;
  const current = await refetchSpoolDetails(repository, previewed.spool);
  let { spool } = current;

  if (pendingAttempt && isUsageApplied(pendingAttempt.before, spool, pendingAttempt.amountG)) {
    const outcome = createRecordedOutcome(pendingAttempt.before, spool);
    const earlierAmount = pendingAttempt.amount;
    return earlierAmount.value === amount.value && earlierAmount.unit === amount.unit
      ? outcome
      : { ...outcome, kind: 'earlierAttemptRecorded', amount: earlierAmount };
  }

  const amountG = getPreviewedAmount(previewed, current, input);
  if (amountG === null) {
    // The change that the user has not seen yet may contain the pending attempt.
    return pendingAttempt
      ? createUnconfirmedOutcome(pendingAttempt, spool)
      : { kind: 'previewOutdated', spool };
  }

  if (spool.remainingWeightG === null) {
    const weights = { ...getSpoolWeights(spool), initialWeightG };
    spool = (await applyChanges(getSpoolAccess(repository), spool, { weights })).record;
    const isPreviewValid =
      spool.remainingWeightG !== null &&
      getPreviewedAmount(previewed, { ...current, spool }, input) !== null;
    if (!isPreviewValid) return { kind: 'previewOutdated', spool };
  }
  return sendUsage(repository, spool, amount, amountG);
}
