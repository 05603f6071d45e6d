import { getFieldChanges } from '../domain/fieldChanges';
import { findDifferentFields, pickFields, type RecordFields } from '../domain/fieldComparison';
import { findUnstoredFields, type UnstoredField } from '../domain/unstoredFields';
import { type RecordAccess, type RecordIdentity, refetchRecord } from './recordAccess';
import { confirmWrite } from './writeConfirmation';

export interface SavedRecord<Stored> {
  kind: 'saved';
  record: Stored;
  /** What the server did not keep. The save is a full success only if this is empty. */
  unstoredFields: UnstoredField[];
}

export type EditOutcome<Stored> = SavedRecord<Stored> | { kind: 'unchanged' };

/**
 * Sends those of `changes` that the freshly fetched `current` does not have yet, which makes a
 * resend harmless, and compares the response with them.
 */
export async function applyChanges<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  current: Stored,
  changes: Partial<Fields>,
): Promise<SavedRecord<Stored>> {
  const missingNames = findDifferentFields(changes, access.getFields(current));
  if (missingNames.length === 0) return { kind: 'saved', record: current, unstoredFields: [] };

  const request = pickFields(changes, missingNames);
  const record = await confirmWrite(access.updateRecord(current.id, request), async () => {
    const refetched = await refetchRecord(access, current);
    const isApplied = findDifferentFields(request, access.getFields(refetched)).length === 0;
    return isApplied ? refetched : null;
  });
  const unstoredFields = findUnstoredFields(request, access.getFields(record));
  return { kind: 'saved', record, unstoredFields };
}

/** Saves the difference between `loaded` and `edited`. Sends no request if there is none. */
export async function editRecord<Stored extends RecordIdentity, Fields extends RecordFields>(
  access: RecordAccess<Stored, Fields>,
  identity: RecordIdentity,
  loaded: RecordFields,
  edited: Fields,
): Promise<EditOutcome<Stored>> {
  if (Object.keys(getFieldChanges(loaded, edited, loaded)).length === 0) {
    return { kind: 'unchanged' };
  }
  const current = await refetchRecord(access, identity);
  return applyChanges(access, current, getFieldChanges(loaded, edited, access.getFields(current)));
}
