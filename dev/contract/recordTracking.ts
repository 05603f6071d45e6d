import { hasErrorCode } from '../../src/domain/inventoryError';
import type { InventoryRepository } from '../../src/domain/inventoryRepository';

export interface RecordTracker {
  /** Remembers each record that is created through it, also by an operation under test. */
  repository: InventoryRepository;
  /** Deletes those records, and the locations whose names contain `nameMarker`. */
  deleteCreatedRecords(nameMarker: string): Promise<void>;
}

/** FilaMan cannot delete locations, nor the filament and vendor of a spool that it archived. */
function ignoreUndeletable(error: unknown): void {
  if (!hasErrorCode(error, 'notFound', 'refused', 'unsupported')) throw error;
}

export function trackCreatedRecords(source: InventoryRepository): RecordTracker {
  const spoolIds = new Set<number>();
  const filamentIds = new Set<number>();
  const vendorIds = new Set<number>();

  // A deleted id is forgotten, because the server can give it to a record of another client.
  const repository: InventoryRepository = {
    ...source,
    async createSpool(fields) {
      const details = await source.createSpool(fields);
      spoolIds.add(details.spool.id);
      return details;
    },
    async createFilament(fields) {
      const details = await source.createFilament(fields);
      filamentIds.add(details.filament.id);
      return details;
    },
    async createVendor(fields) {
      const vendor = await source.createVendor(fields);
      vendorIds.add(vendor.id);
      return vendor;
    },
    async deleteSpool(id) {
      const archivedDetails = await source.deleteSpool(id);
      spoolIds.delete(id);
      return archivedDetails;
    },
    async deleteFilament(id) {
      await source.deleteFilament(id);
      filamentIds.delete(id);
    },
    async deleteVendor(id) {
      await source.deleteVendor(id);
      vendorIds.delete(id);
    },
  };

  async function deleteCreatedRecords(nameMarker: string): Promise<void> {
    for (const id of spoolIds) await source.deleteSpool(id).catch(ignoreUndeletable);
    for (const id of filamentIds) await source.deleteFilament(id).catch(ignoreUndeletable);
    for (const id of vendorIds) await source.deleteVendor(id).catch(ignoreUndeletable);
    for (const name of await source.listLocations()) {
      if (name.includes(nameMarker)) await source.deleteLocation(name).catch(ignoreUndeletable);
    }
  }

  return { repository, deleteCreatedRecords };
}
