/** One interface over spools, filaments and vendors, so that their shared workflows exist once. */
import { getFilamentFields, getSpoolFields, getVendorFields } from '../domain/editableFields';
import { type FieldName, isSameTime, type RecordFields } from '../domain/fieldComparison';
import { InventoryError } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import type { FilamentFields, SpoolFields, VendorFields } from '../domain/recordFields';
import type { Filament, Spool, SpoolDetails, Vendor } from '../domain/records';

/** Servers reuse the id of a deleted record, so an id alone does not identify one. */
export interface RecordIdentity {
  id: number;
  registeredAt: number;
}

export interface RecordAccess<Stored extends RecordIdentity, Fields extends RecordFields> {
  getRecord(id: number): Promise<Stored>;
  /** Includes every record that can have been created from `fields`. */
  listCandidates(fields: Fields): Promise<Stored[]>;
  createRecord(fields: Fields): Promise<Stored>;
  updateRecord(id: number, changes: Partial<Fields>): Promise<Stored>;
  /** Never deletes a record that another refers to. */
  deleteUnusedRecord(id: number): Promise<unknown>;
  getFields(record: Stored): RecordFields;
  /** Fields that every server stores as sent, by which a new record is recognised. */
  identifyingFields: readonly FieldName[];
}

export function getSpoolAccess(repository: InventoryRepository): RecordAccess<Spool, SpoolFields> {
  return {
    getRecord: async (id) => (await repository.getSpool(id)).spool,
    listCandidates: async ({ filamentId }) =>
      (await repository.listSpools({ filamentId })).map(({ spool }) => spool),
    createRecord: async (fields) => (await repository.createSpool(fields)).spool,
    updateRecord: async (id, changes) => (await repository.updateSpool(id, changes)).spool,
    deleteUnusedRecord: (id) => repository.deleteSpool(id),
    getFields: getSpoolFields,
    identifyingFields: ['location', 'lotNr', 'comment'],
  };
}

export function getFilamentAccess(
  repository: InventoryRepository,
): RecordAccess<Filament, FilamentFields> {
  return {
    getRecord: async (id) => (await repository.getFilament(id)).filament,
    listCandidates: () => repository.listFilaments(),
    createRecord: async (fields) => (await repository.createFilament(fields)).filament,
    updateRecord: async (id, changes) => (await repository.updateFilament(id, changes)).filament,
    deleteUnusedRecord: (id) => repository.deleteFilament(id),
    getFields: getFilamentFields,
    identifyingFields: ['name', 'vendorId'],
  };
}

/**
 * Resolves with the vendor's filaments, and deletes the vendor only if there are none: Spoolman
 * would delete it regardless and detach them.
 */
export async function deleteUnusedVendor(
  repository: InventoryRepository,
  id: number,
): Promise<Filament[]> {
  const filaments = (await repository.listFilaments()).filter(({ vendorId }) => vendorId === id);
  if (filaments.length === 0) await repository.deleteVendor(id);
  return filaments;
}

export function getVendorAccess(
  repository: InventoryRepository,
): RecordAccess<Vendor, VendorFields> {
  return {
    getRecord: (id) => repository.getVendor(id),
    listCandidates: () => repository.listVendors(),
    createRecord: (fields) => repository.createVendor(fields),
    updateRecord: (id, changes) => repository.updateVendor(id, changes),
    deleteUnusedRecord: (id) => deleteUnusedVendor(repository, id),
    getFields: getVendorFields,
    identifyingFields: ['name'],
  };
}

function assertSameRecord(expected: RecordIdentity, actual: RecordIdentity): void {
  if (isSameTime(expected.registeredAt, actual.registeredAt)) return;
  throw new InventoryError(
    'notFound',
    `Record ${expected.id} registered at ${expected.registeredAt} was deleted and its id reused.`,
  );
}

/** Rejects with `notFound` also when the id now belongs to another record. */
export async function refetchRecord<Stored extends RecordIdentity>(
  access: { getRecord(id: number): Promise<Stored> },
  identity: RecordIdentity,
): Promise<Stored> {
  const record = await access.getRecord(identity.id);
  assertSameRecord(identity, record);
  return record;
}

/** `refetchRecord` for a spool with its filament and vendor. */
export async function refetchSpoolDetails(
  repository: InventoryRepository,
  identity: RecordIdentity,
): Promise<SpoolDetails> {
  const details = await repository.getSpool(identity.id);
  assertSameRecord(identity, details.spool);
  return details;
}

export async function refetchSpool(
  repository: InventoryRepository,
  identity: RecordIdentity,
): Promise<Spool> {
  return (await refetchSpoolDetails(repository, identity)).spool;
}
