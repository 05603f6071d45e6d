import { getServerTime, type StoredWeights } from './database';
import { NO_WEIGHTS, type WeightBody, type WeightModel } from './weightModel';

function updateWeights(weights: StoredWeights, body: WeightBody): StoredWeights {
  const { initial_weight: initialG = null, spool_weight: tareG = weights.tareG } = body;
  const next = { ...weights, tareG };
  if (initialG !== null) {
    if (typeof body.spool_weight === 'number') next.initialGrossG = initialG + body.spool_weight;
    next.remainingG = initialG - (body.used_weight ?? 0);
  }
  return { ...next, remainingG: body.remaining_weight ?? next.remainingG };
}

export const filamanWeights: WeightModel = {
  reportWeights({ initialGrossG, tareG, remainingG }) {
    const initialG = initialGrossG === null || tareG === null ? null : initialGrossG - tareG;
    return {
      initial_weight: initialG,
      spool_weight: tareG,
      remaining_weight: remainingG,
      used_weight: initialG === null || remainingG === null ? 0 : initialG - remainingG,
    };
  },

  createWeights: (body) => updateWeights(NO_WEIGHTS, body),

  updateWeights,

  consumeWeight(spool, weightG) {
    if (spool.weights.remainingG === null) return;
    spool.weights.remainingG = Math.max(0, spool.weights.remainingG - Math.abs(weightG));
    spool.last_used = getServerTime();
    spool.first_used ??= spool.last_used;
    // FilaMan has one status column, in which "empty" replaces "archived".
    if (spool.weights.remainingG === 0) spool.archived = false;
  },

  measureSpool(spool, grossG, filament) {
    const tareG = spool.weights.tareG ?? filament.spool_weight ?? null;
    if (tareG === null) return;
    spool.weights.remainingG = Math.max(0, grossG - tareG);
    spool.first_used ??= getServerTime();
  },
};
