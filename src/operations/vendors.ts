import type { InventoryRepository } from '../domain/inventoryRepository';
import type { VendorFields } from '../domain/recordFields';
import type { Filament, Vendor } from '../domain/records';
import { type CreateOutcome, createRecord, type PendingCreate } from './createRecords';
import { type DeletedRecord, deleteRecord } from './deleteRecord';
import { getVendorAccess, type RecordIdentity } from './recordAccess';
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

/** Refuses a vendor that has filaments, because Spoolman would delete it and detach them. */
export function deleteVendor(
  repository: InventoryRepository,
  vendor: RecordIdentity,
): Promise<DeleteVendorOutcome> {
  const sendDelete = async (): Promise<DeleteVendorOutcome> => {
    const filaments = (await repository.listFilaments()).filter(
      ({ vendorId }) => vendorId === vendor.id,
    );
    if (filaments.length > 0) return { kind: 'inUse', filaments };
    await repository.deleteVendor(vendor.id);
    return { kind: 'deleted' };
  };
  return deleteRecord(getVendorAccess(repository), vendor, sendDelete);
}
