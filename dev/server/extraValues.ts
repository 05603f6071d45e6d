import { z } from 'zod';
import type { ExtraUpdate } from '../../src/domain/recordFields';
import type { ExtraValues, RecordKind } from '../../src/domain/records';
import type { Database, FieldRow } from './database';
import { createInternalError, createMessageError } from './replies';

function createValueSchema(field: FieldRow): z.ZodType {
  const number = field.field_type.startsWith('integer') ? z.int() : z.number();
  const choice = z.enum(field.choices ?? []);
  switch (field.field_type) {
    case 'integer':
    case 'float':
      return number;
    case 'integer_range':
    case 'float_range':
      return z.array(number.nullable()).length(2);
    case 'boolean':
      return z.boolean();
    case 'choice':
      return field.multi_choice ? z.array(choice) : choice;
    default:
      return z.string();
  }
}

/** Returns `undefined` when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function findValueError(
  database: Database,
  kind: RecordKind,
  key: string,
  text: string | null,
): string | null {
  const value = text === null ? null : parseJson(text);
  if (database.behavior === 'filaman') {
    return value === undefined ? 'Expecting value: line 1 column 1 (char 0)' : null;
  }
  const field = database.fields[kind].find((candidate) => candidate.key === key);
  if (!field) return `Unknown extra field ${key}.`;
  if (value === undefined) return `Invalid extra field for key ${key}: Value is not valid JSON.`;
  if (text === null || createValueSchema(field).safeParse(value).success) return null;
  return `Invalid extra field for key ${key}: Value is not a valid ${field.field_type}.`;
}

/** Returns `extra` after a write of `update`. `stored` is `null` when the record is being created. */
export function mergeExtra(
  database: Database,
  kind: RecordKind,
  stored: ExtraValues | null,
  update: ExtraUpdate | null | undefined,
): ExtraValues {
  if (update === null && stored && database.behavior !== 'filaman') throw createInternalError();
  if (!update) return stored ?? {};
  for (const [key, text] of Object.entries(update)) {
    const message = findValueError(database, kind, key, text);
    if (message !== null) throw createMessageError(400, message);
  }
  const replacesMap = database.behavior === 'spoolman-0.22' && kind !== 'spool';
  const entries = Object.entries(replacesMap ? update : { ...stored, ...update });
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => entry[1] !== null),
  );
}
