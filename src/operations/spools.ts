import { getDuplicateSpoolFields, getSpoolFields } from '../domain/editableFields';
import {
  getSpoolChanges,
  hasUsedWeightConflict,
  includeUnreportedUsage,
} from '../domain/fieldChanges';
import type { InventoryRepository } from '../domain/inventoryRepository';
import {
  type PrinterLabelError,
  setPrinterLabel,
  validatePrinterLabel,
} from '../domain/printerTag';
import type { SpoolFields } from '../domain/recordFields';
import type { Spool, SpoolDetails } from '../domain/records';
import {
  type BatchOutcome,
  type CreateOutcome,
  createRecord,
  createRecords,
  type PendingCreate,
} from './createRecords';
import { type DeletedRecord, deleteRecord } from './deleteRecord';
import {
  getSpoolAccess,
  type RecordIdentity,
  refetchRecord,
  refetchSpoolDetails,
} from './recordAccess';
import { applyChanges, type EditOutcome, type SavedRecord } from './updateRecord';

/** On a resend, `count` is the number still missing, the one of `pendingAttempt` included. */
export function createSpools(
  repository: InventoryRepository,
  fields: SpoolFields,
  count: number,
  pendingAttempt: PendingCreate<SpoolFields> | null = null,
): Promise<BatchOutcome<Spool, SpoolFields>> {
  return createRecords(getSpoolAccess(repository), fields, count, pendingAttempt);
}

export function duplicateSpool(
  repository: InventoryRepository,
  source: SpoolDetails,
  pendingAttempt: PendingCreate<SpoolFields> | null = null,
): Promise<CreateOutcome<Spool, SpoolFields>> {
  return createRecord(getSpoolAccess(repository), getDuplicateSpoolFields(source), pendingAttempt);
}

export type EditSpoolOutcome =
  | EditOutcome<Spool>
  /**
   * The user edited the used weight while it also changed on the server, so nothing was sent. To
   * save the typed value anyway, resend with `record.usedWeightG` in `loaded.weights`.
   */
  | { kind: 'weightConflict'; record: Spool };

/** `loaded` holds the fields as the form loaded them. Either comment may omit the printer tag. */
export async function editSpool(
  repository: InventoryRepository,
  spool: RecordIdentity,
  loaded: SpoolFields,
  edited: SpoolFields,
): Promise<EditSpoolOutcome> {
  if (Object.keys(getSpoolChanges(loaded, edited, loaded)).length === 0) {
    return { kind: 'unchanged' };
  }
  const details = await refetchSpoolDetails(repository, spool);
  const current = details.spool;
  if (hasUsedWeightConflict(loaded.weights, edited.weights, current)) {
    return { kind: 'weightConflict', record: current };
  }
  const changes = getSpoolChanges(loaded, edited, getSpoolFields(current));
  if (changes.weights) changes.weights = includeUnreportedUsage(changes.weights, details);
  return applyChanges(getSpoolAccess(repository), current, changes);
}

async function updateSpool(
  repository: InventoryRepository,
  spool: RecordIdentity,
  getChanges: (current: Spool) => Partial<SpoolFields>,
): Promise<SavedRecord<Spool>> {
  const access = getSpoolAccess(repository);
  const current = await refetchRecord(access, spool);
  return applyChanges(access, current, getChanges(current));
}

export function moveSpool(
  repository: InventoryRepository,
  spool: RecordIdentity,
  location: string | null,
): Promise<SavedRecord<Spool>> {
  return updateSpool(repository, spool, () => ({ location }));
}

export function setSpoolArchived(
  repository: InventoryRepository,
  spool: RecordIdentity,
  archived: boolean,
): Promise<SavedRecord<Spool>> {
  return updateSpool(repository, spool, () => ({ archived }));
}

export async function loadSpoolIntoPrinter(
  repository: InventoryRepository,
  spool: RecordIdentity,
  label: string,
): Promise<SavedRecord<Spool> | { kind: 'invalidLabel'; reason: PrinterLabelError }> {
  const access = getSpoolAccess(repository);
  const current = await refetchRecord(access, spool);
  const reason = validatePrinterLabel(label, current.comment);
  if (reason !== null) return { kind: 'invalidLabel', reason };
  return applyChanges(access, current, { comment: setPrinterLabel(current.comment, label) });
}

export function unloadSpoolFromPrinter(
  repository: InventoryRepository,
  spool: RecordIdentity,
): Promise<SavedRecord<Spool>> {
  return updateSpool(repository, spool, ({ comment }) => ({
    comment: setPrinterLabel(comment, null),
  }));
}

/** FilaMan archives a spool in place of deleting it. */
export type DeleteSpoolOutcome = DeletedRecord | { kind: 'archivedOnly'; record: Spool };

export function deleteSpool(
  repository: InventoryRepository,
  spool: RecordIdentity,
): Promise<DeleteSpoolOutcome> {
  return deleteRecord<Spool, DeleteSpoolOutcome>(
    getSpoolAccess(repository),
    spool,
    async () => {
      const details = await repository.deleteSpool(spool.id);
      return details ? { kind: 'archivedOnly', record: details.spool } : { kind: 'deleted' };
    },
    (before, after) =>
      after.archived && !before.archived ? { kind: 'archivedOnly', record: after } : null,
  );
}
