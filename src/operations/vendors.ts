import type { InventoryRepository } from '../domain/inventoryRepository';
import type { VendorFields } from '../domain/recordFields';
import type { Filament, Vendor } from '../domain/records';
import { type CreateOutcome, createRecord, type PendingCreate } from './createRecords';
import { type DeletedRecord, deleteRecord } from './deleteRecord';
import { deleteUnusedVendor, getVendorAccess, type RecordIdentity } from './recordAccess';
import { type EditOutcome, editRecord } from './updateRecord';

export function createVendor(
  repository: InventoryRepository,
  fields: VendorFields,
  pendingAttempt: PendingCreate<VendorFields> | null = null,
): Promise<CreateOutcome<Vendor, VendorFields>> {
  return createRecord(getVendorAccess(repository), fields, pendingAttempt);
}

export function editVendor(
  repository: InventoryRepository,
  vendor: RecordIdentity,
  loaded: VendorFields,
  edited: VendorFields,
): Promise<EditOutcome<Vendor>> {
  return editRecord(getVendorAccess(repository), vendor, loaded, edited);
}

export type DeleteVendorOutcome = DeletedRecord | { kind: 'inUse'; filaments: Filament[] };

export function deleteVendor(
  repository: InventoryRepository,
  vendor: RecordIdentity,
): Promise<DeleteVendorOutcome> {
  const sendDelete = async (): Promise<DeleteVendorOutcome> => {
    const filaments = await deleteUnusedVendor(repository, vendor.id);
    return filaments.length > 0 ? { kind: 'inUse', filaments } : { kind: 'deleted' };
  };
  return deleteRecord(getVendorAccess(repository), vendor, sendDelete);
}
