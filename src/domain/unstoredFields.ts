import {
  type FieldName,
  findDifferentExtraKeys,
  findDifferentFields,
  pickFields,
  type RecordFields,
} from './fieldComparison';

export type UnstoredField = Exclude<FieldName, 'extra'> | `extra.${string}`;

/** Returns the fields of `requested` that the server did not keep in `stored`. */
export function findUnstoredFields(requested: RecordFields, stored: RecordFields): UnstoredField[] {
  return findDifferentFields(requested, stored).flatMap((name): UnstoredField[] => {
    if (name === 'extra') {
      const { extra = {} } = requested;
      const keys = findDifferentExtraKeys(Object.keys(extra), extra, stored.extra ?? {});
      return keys.map((key) => `extra.${key}` as const);
    }
    // FilaMan files a spool under an existing location that differs only in case.
    const isSameLocation = requested.location?.toLowerCase() === stored.location?.toLowerCase();
    return name === 'location' && isSameLocation ? [] : [name];
  });
}

/** Like `findUnstoredFields`, but accepts the server's default for every value left empty. */
export function findUnstoredFieldsOnCreate(
  requested: RecordFields,
  stored: RecordFields,
): UnstoredField[] {
  const givenNames = (Object.keys(requested) as FieldName[]).filter((name) =>
    name === 'color' ? requested.color?.hexes.length !== 0 : (requested[name] ?? '') !== '',
  );
  const given = pickFields(requested, givenNames);
  if (given.weights && stored.weights) {
    given.weights = {
      initialWeightG: given.weights.initialWeightG ?? stored.weights.initialWeightG,
      spoolWeightG: given.weights.spoolWeightG ?? stored.weights.spoolWeightG,
      usedWeightG: given.weights.usedWeightG,
    };
  }
  return findUnstoredFields(given, stored);
}
