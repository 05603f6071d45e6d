import type { RecordFields } from '../domain/fieldComparison';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import type { RecordAccess, RecordIdentity } from './recordAccess';

/** Servers round `registeredAt` down to whole seconds. */
const MAX_RESEND_INTERVAL_MS = REQUEST_TIMEOUT_MS + 1000;

function serializeFields({ id, registeredAt, ...fields }: RecordIdentity): string {
  return JSON.stringify(fields);
}

function isDuplicate(record: RecordIdentity, original: RecordIdentity): boolean {
  return (
    record.id !== original.id &&
    Math.abs(record.registeredAt - original.registeredAt) <= MAX_RESEND_INTERVAL_MS &&
    serializeFields(record) === serializeFields(original)
  );
}

/**
 * A phone's HTTP stack resends a request by itself when a reused connection closes before the
 * response, so one POST can create two records. Deletes those of `newRecords` that were registered
 * during the same request as the record `createdId` and equal it in every field.
 */
export async function removeDuplicates<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  newRecords: Stored[],
  createdId: number,
): Promise<void> {
  const original = newRecords.find(({ id }) => id === createdId);
  for (const record of newRecords) {
    if (original && isDuplicate(record, original)) await access.deleteUnusedRecord(record.id);
  }
}
