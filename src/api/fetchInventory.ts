import { InventoryError } from '../domain/inventoryError';
import type { SyncProgress } from '../domain/inventoryRepository';
import { MAX_SPOOL_COUNT } from '../domain/limits';
import type {
  FilamentDetails,
  InventoryMetadata,
  InventoryRecords,
  InventorySnapshot,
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

/** Keeps the last record of each id, in ascending id order. */
function deduplicateById<Item extends { id: number }>(items: Item[]): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...itemsById.values()].sort((first, second) => first.id - second.id);
}

/** Embedded records are included, so every reference resolves even if a list changed meanwhile. */
function collectRecords(
  spoolDetails: SpoolDetails[],
  filamentDetails: FilamentDetails[] = [],
  vendors: Vendor[] = [],
): InventoryRecords {
  const details = [...spoolDetails, ...filamentDetails];
  return {
    spools: deduplicateById(spoolDetails.map(({ spool }) => spool)),
    filaments: deduplicateById(details.map(({ filament }) => filament)),
    vendors: deduplicateById([...details.flatMap(({ vendor }) => vendor ?? []), ...vendors]),
  };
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
  const spools = await fetchSpoolListing(client, {
    onPage({ items, skippedCount, totalCount }) {
      if (totalCount > MAX_SPOOL_COUNT) {
        const message = `The server has ${totalCount} spools; the limit is ${MAX_SPOOL_COUNT}`;
        throw new InventoryError('tooManySpools', message);
      }
      const loadedCount = items.length + skippedCount;
      onProgress?.({ loadedCount, totalCount, records: collectRecords(items) });
    },
  });
  const [filaments, vendors, locations, extraFields, currency] = await Promise.all([
    fetchFilamentListing(client),
    fetchVendorListing(client),
    listLocations(client),
    fetchExtraFields(client),
    getCurrency(client),
  ]);
  const skippedRecordCount = spools.skippedCount + filaments.skippedCount + vendors.skippedCount;
  return {
    ...collectRecords(spools.items, filaments.items, vendors.items),
    metadata: { locations, extraFields, currency, skippedRecordCount },
  };
}
