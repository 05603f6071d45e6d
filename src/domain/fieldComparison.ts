/** Compares field values up to the precision with which servers store them. */
import type { StoredFilamentFields } from './editableFields';
import type { ExtraUpdate, SpoolFields, VendorFields } from './recordFields';
import type { FilamentColor } from './records';
import { isSameWeights } from './spoolWeights';

/** Any subset of the fields of a spool, filament or vendor. */
export type RecordFields = Partial<SpoolFields & StoredFilamentFields> & {
  emptySpoolWeightG?: VendorFields['emptySpoolWeightG'];
};

export type FieldName = keyof RecordFields;

/** The precision of a single-precision float column. */
const RELATIVE_TOLERANCE = 2 ** -23;
const TIME_TOLERANCE_MS = 1000;

export function isSameTime(firstMs: number | null, secondMs: number | null): boolean {
  if (firstMs === null || secondMs === null) return firstMs === secondMs;
  return Math.abs(firstMs - secondMs) < TIME_TOLERANCE_MS;
}

function isSameScalar(first: unknown, second: unknown): boolean {
  if (typeof first === 'number' && typeof second === 'number') {
    return Math.abs(first - second) <= Math.abs(first) * RELATIVE_TOLERANCE;
  }
  return (first ?? '') === (second ?? '');
}

function getColorKey({ hexes, direction }: FilamentColor): string {
  const opaqueSuffixPattern = /^(.{6})FF$/;
  return [direction, ...hexes.map((hex) => hex.replace(opaqueSuffixPattern, '$1'))].join();
}

/** `[200, 220.0]` and `[200,220]` are one value, and JSON `null` is no value. */
function getCanonicalJson(text: string | null = null): string {
  try {
    return JSON.stringify(JSON.parse(text ?? 'null'));
  } catch {
    return JSON.stringify(text);
  }
}

/** Returns those of `keys` whose value differs between `first` and `second`. */
export function findDifferentExtraKeys(
  keys: string[],
  first: ExtraUpdate,
  second: ExtraUpdate,
): string[] {
  const firstValues = new Map(Object.entries(first));
  const secondValues = new Map(Object.entries(second));
  return keys.filter(
    (key) => getCanonicalJson(firstValues.get(key)) !== getCanonicalJson(secondValues.get(key)),
  );
}

/** For `extra`, only the keys of `first` count. */
function isSameField(name: FieldName, first: RecordFields, second: RecordFields): boolean {
  switch (name) {
    case 'weights':
      return !!first.weights && !!second.weights && isSameWeights(first.weights, second.weights);
    case 'color':
      return (
        !!first.color && !!second.color && getColorKey(first.color) === getColorKey(second.color)
      );
    case 'extra': {
      const { extra = {} } = first;
      return findDifferentExtraKeys(Object.keys(extra), extra, second.extra ?? {}).length === 0;
    }
    case 'firstUsedAt':
    case 'lastUsedAt':
      return isSameTime(first[name] ?? null, second[name] ?? null);
    case 'filamentId':
    case 'vendorId':
      return first[name] === second[name];
    default:
      return isSameScalar(first[name], second[name]);
  }
}

/** Returns the names of the fields of `first` that have another value in `second`. */
export function findDifferentFields(first: RecordFields, second: RecordFields): FieldName[] {
  return (Object.keys(first) as FieldName[]).filter((name) => !isSameField(name, first, second));
}

export function pickFields<Fields extends RecordFields>(
  fields: Fields,
  names: readonly FieldName[],
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([name]) => names.includes(name as FieldName));
  return Object.fromEntries(entries) as Partial<Fields>;
}
