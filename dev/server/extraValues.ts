import { createExtraValueSchema } from '../../src/demo/extraValueSchema';
import type { ExtraUpdate } from '../../src/domain/recordFields';
import type { ExtraValues, RecordKind } from '../../src/domain/records';
import type { Database } from './database';
import { createInternalError, createMessageError } from './replies';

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
  const schema = createExtraValueSchema({
    type: field.field_type,
    choices: field.choices ?? [],
    isMultiChoice: field.multi_choice ?? false,
  });
  if (text === null || schema.safeParse(value).success) return null;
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
