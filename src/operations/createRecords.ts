import { getFieldChanges } from '../domain/fieldChanges';
import { pickFields, type RecordFields } from '../domain/fieldComparison';
import { InventoryError, isOutcomeUnknown } from '../domain/inventoryError';
import { findUnstoredFieldsOnCreate, type UnstoredField } from '../domain/unstoredFields';
import type { RecordAccess, RecordIdentity } from './recordAccess';
import { removeDuplicates } from './removeDuplicates';
import { applyChanges, type SavedRecord } from './updateRecord';
import { captureError, confirmWrite } from './writeConfirmation';

/** A create that the server may have applied. The caller passes it back with every resend. */
export interface PendingCreate<Fields> {
  fields: Fields;
  /** The records that existed before the request. No clock is needed to recognise a new one. */
  knownRecordKeys: string[];
}

export type BatchOutcome<Stored, Fields> =
  | { kind: 'saved'; records: Stored[]; unstoredFields: UnstoredField[] }
  /** `pendingAttempt` is set when one more than `records` may exist. */
  | {
      kind: 'incomplete';
      records: Stored[];
      unstoredFields: UnstoredField[];
      error: InventoryError;
      pendingAttempt: PendingCreate<Fields> | null;
    };

export type CreateOutcome<Stored, Fields> =
  | SavedRecord<Stored>
  | { kind: 'unconfirmed'; error: InventoryError; pendingAttempt: PendingCreate<Fields> };

function getRecordKey({ id, registeredAt }: RecordIdentity): string {
  return `${id}@${registeredAt}`;
}

async function listNewRecords<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  { fields, knownRecordKeys }: PendingCreate<Fields>,
): Promise<Stored[]> {
  const knownKeys = new Set(knownRecordKeys);
  const candidates = await access.listCandidates(fields);
  return candidates.filter((record) => !knownKeys.has(getRecordKey(record)));
}

async function findCreatedRecord<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  attempt: PendingCreate<Fields>,
): Promise<Stored | null> {
  const expected = pickFields(attempt.fields, access.identifyingFields);
  const newRecords = await listNewRecords(access, attempt);
  const record = newRecords.find(
    (candidate) => findUnstoredFieldsOnCreate(expected, access.getFields(candidate)).length === 0,
  );
  // The record exists even if its duplicate cannot be removed.
  if (record) await captureError(removeDuplicates(access, newRecords, record.id));
  return record ?? null;
}

async function sendCreate<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  attempt: PendingCreate<Fields>,
): Promise<Stored> {
  const record = await access.createRecord(attempt.fields);
  // The create has succeeded even if the check for a duplicate fails.
  await captureError(
    listNewRecords(access, attempt).then((records) => removeDuplicates(access, records, record.id)),
  );
  return record;
}

/** Returns the record that `attempt` created, updated with what the user changed since. */
async function recoverRecord<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  attempt: PendingCreate<Fields>,
  fields: Fields,
): Promise<Stored | null> {
  const record = await findCreatedRecord(access, attempt);
  if (record === null) return null;
  const changes = getFieldChanges(attempt.fields, fields, access.getFields(record));
  // The record exists either way. A failed update surfaces in `unstoredFields`.
  const result = await captureError(applyChanges(access, record, changes));
  return result instanceof InventoryError ? record : result.record;
}

export async function createRecord<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  fields: Fields,
  pendingAttempt: PendingCreate<Fields> | null,
): Promise<CreateOutcome<Stored, Fields>> {
  const knownRecordKeys = (await access.listCandidates(fields)).map(getRecordKey);
  const attempt = { fields, knownRecordKeys };
  const recovered = pendingAttempt && (await recoverRecord(access, pendingAttempt, fields));
  const result =
    recovered ??
    (await captureError(
      confirmWrite(sendCreate(access, attempt), () => findCreatedRecord(access, attempt)),
    ));
  if (result instanceof InventoryError) {
    if (!isOutcomeUnknown(result)) throw result;
    return { kind: 'unconfirmed', error: result, pendingAttempt: attempt };
  }
  const unstoredFields = findUnstoredFieldsOnCreate(fields, access.getFields(result));
  return { kind: 'saved', record: result, unstoredFields };
}

/** Stops at the first failure, and rejects only if nothing can have been created. */
export async function createRecords<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  fields: Fields,
  count: number,
  pendingAttempt: PendingCreate<Fields> | null,
): Promise<BatchOutcome<Stored, Fields>> {
  const records: Stored[] = [];
  let unstoredFields: UnstoredField[] = [];
  while (records.length < count) {
    const isFirst = records.length === 0;
    const result = await captureError(
      createRecord(access, fields, isFirst ? pendingAttempt : null),
    );
    if (result instanceof InventoryError) {
      if (isFirst) throw result;
      return { kind: 'incomplete', records, unstoredFields, error: result, pendingAttempt: null };
    }
    if (result.kind === 'unconfirmed') {
      return { ...result, kind: 'incomplete', records, unstoredFields };
    }
    records.push(result.record);
    unstoredFields = [...new Set([...unstoredFields, ...result.unstoredFields])];
  }
  return { kind: 'saved', records, unstoredFields };
}
