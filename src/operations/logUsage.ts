import { InventoryError, isOutcomeUnknown } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import type { UsageAmount } from '../domain/recordFields';
import type { Spool, SpoolDetails } from '../domain/records';
import { getSpoolWeights, isSameWeight } from '../domain/spoolWeights';
import {
  getConsumedWeight,
  includeConcurrentUsage,
  isUsageApplied,
  isUsageAppliedTwice,
  mayIncludeUsage,
  planUsage,
  type UsageInput,
} from '../domain/usagePlan';
import { getWeightState, type WeightChange, type WeightState } from '../domain/weightChange';
import { getSpoolAccess, refetchSpool, refetchSpoolDetails } from './recordAccess';
import { applyChanges } from './updateRecord';
import {
  type AmbiguousUsage,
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
  /** The user has been told that the spool's weight may include this attempt. */
  isAmbiguityReported?: boolean;
}

export type LogUsageOutcome =
  | RecordedWeight
  | OutdatedPreview
  | UnconfirmedWeight<PendingUsage>
  | AmbiguousUsage<PendingUsage>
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

  const current = await readIfAvailable(refetchSpool(repository, spool));
  return current && isUsageApplied(before, current, amountG)
    ? createRecordedOutcome(before, current)
    : {
        kind: 'unconfirmed',
        spool: current,
        error: result,
        pendingAttempt: { amount, amountG, before },
      };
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

  if (
    pendingAttempt &&
    !pendingAttempt.isAmbiguityReported &&
    mayIncludeUsage(pendingAttempt.before, spool, pendingAttempt.amountG)
  ) {
    return {
      kind: 'ambiguous',
      spool,
      consumedG: getConsumedWeight(pendingAttempt.before, spool),
      pendingAttempt: { ...pendingAttempt, isAmbiguityReported: true },
    };
  }

  const amountG = getPreviewedAmount(previewed, current, input);
  if (amountG === null) return { kind: 'previewOutdated', spool };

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
