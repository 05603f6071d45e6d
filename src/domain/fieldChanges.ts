/** Three-way merge of a form's edits (`loaded` to `edited`) onto the record as it is now. */
import {
  findDifferentExtraKeys,
  findDifferentFields,
  pickFields,
  type RecordFields,
} from './fieldComparison';
import { getCommentText, setCommentText } from './printerTag';
import type { ExtraUpdate, SpoolFields, SpoolWeights } from './recordFields';
import type { SpoolDetails } from './records';
import { isSameWeight, roundWeight } from './spoolWeights';

/** Returns the whole map to store, or `null` if the form changed no key. */
function mergeExtra(
  loaded: ExtraUpdate = {},
  edited: ExtraUpdate = {},
  current: ExtraUpdate = {},
): ExtraUpdate | null {
  const changedKeys = findDifferentExtraKeys(Object.keys({ ...loaded, ...edited }), loaded, edited);
  if (changedKeys.length === 0) return null;

  const editedValues = new Map(Object.entries(edited));
  const mergedValues = new Map(Object.entries(current));
  for (const key of changedKeys) {
    const value = editedValues.get(key) ?? null;
    if (value !== null || mergedValues.has(key)) mergedValues.set(key, value);
  }
  return Object.fromEntries(mergedValues);
}

function mergeWeights(
  loaded: SpoolWeights,
  edited: SpoolWeights,
  current: SpoolWeights,
): SpoolWeights {
  const mergeWeight = <Name extends keyof SpoolWeights>(name: Name): SpoolWeights[Name] =>
    isSameWeight(loaded[name], edited[name]) ? current[name] : edited[name];
  return {
    initialWeightG: mergeWeight('initialWeightG'),
    spoolWeightG: mergeWeight('spoolWeightG'),
    usedWeightG: mergeWeight('usedWeightG'),
  };
}

/** Returns the fields that the form changed. `weights` and `extra` are whole, built on `current`. */
export function getFieldChanges<Fields extends RecordFields>(
  loaded: RecordFields,
  edited: Fields,
  current: RecordFields,
): Partial<Fields> {
  const changedNames = findDifferentFields(edited, loaded).filter((name) => name !== 'extra');
  const changes = pickFields(edited, changedNames);
  const extra = mergeExtra(loaded.extra, edited.extra, current.extra);
  const weights =
    changes.weights &&
    loaded.weights &&
    current.weights &&
    mergeWeights(loaded.weights, changes.weights, current.weights);
  return { ...changes, ...(extra && { extra }), ...(weights && { weights }) };
}

/** Like `getFieldChanges`, but only the comment's text is edited: the tag comes from `current`. */
export function getSpoolChanges(
  loaded: SpoolFields,
  edited: SpoolFields,
  current: SpoolFields,
): Partial<SpoolFields> {
  const removeTag = (fields: SpoolFields): SpoolFields => ({
    ...fields,
    comment: getCommentText(fields.comment),
  });
  const changes = getFieldChanges(removeTag(loaded), removeTag(edited), current);
  if (changes.comment === undefined) return changes;
  return { ...changes, comment: setCommentText(current.comment, changes.comment) };
}

/** True if the form and the server both changed the used weight, to different values. */
export function hasUsedWeightConflict(
  loaded: SpoolWeights,
  edited: SpoolWeights,
  current: SpoolWeights,
): boolean {
  return (
    !isSameWeight(loaded.usedWeightG, edited.usedWeightG) &&
    !isSameWeight(loaded.usedWeightG, current.usedWeightG) &&
    !isSameWeight(edited.usedWeightG, current.usedWeightG)
  );
}

/**
 * FilaMan tracks only the remaining weight of a spool without an initial weight and reports none as
 * used. Returns `weights` with the used weight that keeps this remaining weight when an edit adds
 * the initial weight.
 */
export function includeUnreportedUsage(
  weights: SpoolWeights,
  { spool, filament }: SpoolDetails,
): SpoolWeights {
  const { initialWeightG } = weights;
  const { remainingWeightG } = spool;
  const isUsageUnreported =
    spool.initialWeightG === null &&
    spool.usedWeightG === 0 &&
    weights.usedWeightG === 0 &&
    !isSameWeight(remainingWeightG, filament.netWeightG);
  if (!isUsageUnreported || initialWeightG === null || remainingWeightG === null) return weights;
  return { ...weights, usedWeightG: roundWeight(Math.max(0, initialWeightG - remainingWeightG)) };
}
