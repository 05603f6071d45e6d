import type { InventoryRepository } from '../domain/inventoryRepository';
import type { Spool } from '../domain/records';
import { isSameWeight } from '../domain/spoolWeights';
import { findUnstoredFields } from '../domain/unstoredFields';
import { getUndoWeights, isSameWeightState, type WeightChange } from '../domain/weightChange';
import { getSpoolAccess, refetchRecord } from './recordAccess';
import type { SavedRecord } from './updateRecord';
import { confirmWrite } from './writeConfirmation';

/** `changedSince`: the weights or dates changed after `change`, so nothing was sent. */
export type UndoOutcome = SavedRecord<Spool> | { kind: 'changedSince'; record: Spool };

function compareWithState(record: Spool, { before }: WeightChange): SavedRecord<Spool> {
  const { firstUsedAt, lastUsedAt } = before;
  const unstoredFields = findUnstoredFields({ firstUsedAt, lastUsedAt }, record);
  const hasRestoredWeights =
    isSameWeight(record.remainingWeightG, before.remainingWeightG) &&
    isSameWeight(record.spoolWeightG, before.spoolWeightG) &&
    isSameWeight(record.usedWeightG, Math.max(0, before.usedWeightG));
  if (!hasRestoredWeights) unstoredFields.push('weights');
  return { kind: 'saved', record, unstoredFields };
}

/** Returns the outcome if `record` shows that an undo of `change` was applied in full. */
function findAppliedUndo(record: Spool, change: WeightChange): SavedRecord<Spool> | null {
  const outcome = compareWithState(record, change);
  return outcome.unstoredFields.length === 0 ? outcome : null;
}

/** Restores the weights and dates of `change.before`. Rejects with `notFound` for a reused id. */
export async function undoWeightChange(
  repository: InventoryRepository,
  change: WeightChange,
): Promise<UndoOutcome> {
  const access = getSpoolAccess(repository);
  const identity = { id: change.spoolId, registeredAt: change.registeredAt };
  const current = await refetchRecord(access, identity);
  if (!isSameWeightState(current, change.after)) {
    return findAppliedUndo(current, change) ?? { kind: 'changedSince', record: current };
  }

  const { firstUsedAt, lastUsedAt } = change.before;
  const changes = { weights: getUndoWeights(change), firstUsedAt, lastUsedAt };
  return confirmWrite(
    access.updateRecord(identity.id, changes).then((record) => compareWithState(record, change)),
    async () => findAppliedUndo(await refetchRecord(access, identity), change),
  );
}
