import { getServerTime, type SpoolRow } from './database';
import { createInternalError, createMessageError } from './replies';
import { NO_WEIGHTS, type WeightBody, type WeightModel } from './weightModel';

/** Returns `null` when `body` sets neither the used nor the remaining weight. */
function readUsedWeight(
  body: WeightBody,
  initialG: number | null,
  action: 'create' | 'update',
): number | null {
  const { remaining_weight: remainingG = null, used_weight: usedG = null } = body;
  if (remainingG === null) return usedG;
  if (usedG !== null) {
    throw createMessageError(400, 'Only specify either remaining_weight or used_weight.');
  }
  if (initialG === null || (action === 'create' && initialG === 0)) {
    const message = `Failed to ${action} spool, see server logs for more information.`;
    throw createMessageError(400, message);
  }
  return Math.max(0, initialG - remainingG);
}

function consumeWeight(spool: SpoolRow, weightG: number): void {
  spool.weights.usedG = Math.max(0, spool.weights.usedG + weightG);
  spool.last_used = getServerTime();
  spool.first_used ??= spool.last_used;
}

export const spoolmanWeights: WeightModel = {
  reportWeights({ initialG, tareG, usedG }, filament) {
    const fullG = initialG ?? filament.weight ?? null;
    return {
      initial_weight: initialG,
      spool_weight: tareG,
      remaining_weight: fullG === null ? null : Math.max(0, fullG - usedG),
      used_weight: usedG,
    };
  },

  createWeights(body, filament) {
    const initialG = body.initial_weight ?? filament.weight ?? null;
    const tareG = body.spool_weight ?? filament.spool_weight ?? null;
    return { ...NO_WEIGHTS, initialG, tareG, usedG: readUsedWeight(body, initialG, 'create') ?? 0 };
  },

  updateWeights(weights, body, newFilament) {
    if (body.remaining_weight === null || body.used_weight === null) throw createInternalError();
    const {
      initial_weight: initialG = weights.initialG ?? newFilament?.weight ?? null,
      spool_weight: tareG = weights.tareG,
    } = body;
    const usedG = readUsedWeight(body, initialG, 'update') ?? weights.usedG;
    return { ...weights, initialG, tareG, usedG };
  },

  consumeWeight,

  measureSpool(spool, grossG, filament, { behavior, vendors }) {
    const { weights } = spool;
    const initialG = weights.initialG || filament.weight;
    if (!initialG) throw createMessageError(400, 'Initial weight is not set.');

    const vendor = filament.vendor_id ? vendors.get(filament.vendor_id) : undefined;
    const tareG =
      behavior === 'spoolman-0.22'
        ? weights.tareG || filament.spool_weight
        : (weights.tareG ?? filament.spool_weight ?? vendor?.empty_spool_weight ?? 0);
    if (typeof tareG !== 'number') throw createInternalError();

    const netG = grossG - tareG;
    if (netG > initialG) {
      spool.weights = { ...weights, initialG: netG, usedG: 0 };
      return;
    }
    // Spoolman limits the change, not the result, so a partly used spool can end up overused.
    const previousNetG = initialG - weights.usedG;
    const changeG = previousNetG - netG;
    consumeWeight(spool, changeG > initialG ? previousNetG : changeG);
  },
};
