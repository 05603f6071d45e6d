import type { StoredFilamentFields } from '../domain/editableFields';
import { hasErrorCode } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import type { FilamentFields } from '../domain/recordFields';
import type { Filament } from '../domain/records';
import { type CreateOutcome, createRecord, type PendingCreate } from './createRecords';
import { type DeletedRecord, deleteRecord } from './deleteRecord';
import { getFilamentAccess, type RecordIdentity } from './recordAccess';
import { type EditOutcome, editRecord } from './updateRecord';

export function createFilament(
  repository: InventoryRepository,
  fields: FilamentFields,
  pendingAttempt: PendingCreate<FilamentFields> | null = null,
): Promise<CreateOutcome<Filament, FilamentFields>> {
  return createRecord(getFilamentAccess(repository), fields, pendingAttempt);
}

export function editFilament(
  repository: InventoryRepository,
  filament: RecordIdentity,
  loaded: StoredFilamentFields,
  edited: FilamentFields,
): Promise<EditOutcome<Filament>> {
  return editRecord(getFilamentAccess(repository), filament, loaded, edited);
}

export type DeleteFilamentOutcome =
  | DeletedRecord
  /** `spoolCount` includes `archivedSpoolCount`. */
  | { kind: 'inUse'; serverMessage: string | null; spoolCount: number; archivedSpoolCount: number };

export function deleteFilament(
  repository: InventoryRepository,
  filament: RecordIdentity,
): Promise<DeleteFilamentOutcome> {
  const sendDelete = async (): Promise<DeleteFilamentOutcome> => {
    try {
      await repository.deleteFilament(filament.id);
      return { kind: 'deleted' };
    } catch (error) {
      if (!hasErrorCode(error, 'refused')) throw error;
      const spools = await repository.listSpools({ filamentId: filament.id });
      if (spools.length === 0) throw error;
      return {
        kind: 'inUse',
        serverMessage: error.details.serverMessage ?? null,
        spoolCount: spools.length,
        archivedSpoolCount: spools.filter(({ spool }) => spool.archived).length,
      };
    }
  };
  return deleteRecord(getFilamentAccess(repository), filament, sendDelete);
}
