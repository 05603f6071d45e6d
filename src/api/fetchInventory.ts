import { InventoryError } from '../domain/inventoryError';
import type { SyncProgress } from '../domain/inventoryRepository';
import { MAX_SPOOL_COUNT } from '../domain/limits';
import type {
  Filament,
  FilamentDetails,
  InventoryMetadata,
  InventoryRecords,
  InventorySnapshot,
  Spool,
  SpoolDetails,
  Vendor,
} from '../domain/records';
import { listExtraFields } from './endpoints/extraFields';
import { fetchFilamentListing } from './endpoints/filaments';
import { listLocations } from './endpoints/locations';
import { getCurrency } from './endpoints/settings';
import { fetchSpoolListing } from './endpoints/spools';
import { fetchVendorListing } from './endpoints/vendors';
import type { HttpClient } from './httpClient';

/** Includes embedded records, so that every reference resolves even if a list changes mid-sync. */
class RecordCollector {
  private readonly spools = new Map<number, Spool>();
  private readonly filaments = new Map<number, Filament>();
  private readonly vendors = new Map<number, Vendor>();

  addSpool(details: SpoolDetails): void {
    this.spools.set(details.spool.id, details.spool);
    this.addFilament(details);
  }

  addFilament({ filament, vendor }: FilamentDetails): void {
    this.filaments.set(filament.id, filament);
    if (vendor) this.addVendor(vendor);
  }

  addVendor(vendor: Vendor): void {
    this.vendors.set(vendor.id, vendor);
  }

  getRecords(): InventoryRecords {
    return {
      spools: [...this.spools.values()],
      filaments: [...this.filaments.values()],
      vendors: [...this.vendors.values()],
    };
  }
}

function compareIds(first: { id: number }, second: { id: number }): number {
  return first.id - second.id;
}

async function fetchExtraFields(client: HttpClient): Promise<InventoryMetadata['extraFields']> {
  const [spool, filament, vendor] = await Promise.all([
    listExtraFields(client, 'spool'),
    listExtraFields(client, 'filament'),
    listExtraFields(client, 'vendor'),
  ]);
  return { spool, filament, vendor };
}

export async function fetchInventory(
  client: HttpClient,
  onProgress?: (progress: SyncProgress) => void,
): Promise<InventorySnapshot> {
  let collector = new RecordCollector();
  const spools = await fetchSpoolListing(client, {
    onPage({ items, isFirstPage, loadedCount, totalCount }) {
      if (totalCount > MAX_SPOOL_COUNT) {
        const message = `The server has ${totalCount} spools; the limit is ${MAX_SPOOL_COUNT}`;
        throw new InventoryError('tooManySpools', message);
      }
      if (isFirstPage) collector = new RecordCollector();
      for (const details of items) collector.addSpool(details);
      onProgress?.({ loadedCount, totalCount, records: collector.getRecords() });
    },
  });
  const [filaments, vendors, locations, extraFields, currency] = await Promise.all([
    fetchFilamentListing(client),
    fetchVendorListing(client),
    listLocations(client),
    fetchExtraFields(client),
    getCurrency(client),
  ]);
  for (const details of filaments.items) collector.addFilament(details);
  for (const vendor of vendors.items) collector.addVendor(vendor);

  const records = collector.getRecords();
  const skippedRecordCount = spools.skippedCount + filaments.skippedCount + vendors.skippedCount;
  return {
    spools: records.spools,
    filaments: records.filaments.sort(compareIds),
    vendors: records.vendors.sort(compareIds),
    metadata: { locations, extraFields, currency, skippedRecordCount },
  };
}
