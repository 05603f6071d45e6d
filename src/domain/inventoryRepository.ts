import type { FilamentFields, SpoolFields, UsageAmount, VendorFields } from './recordFields';
import type {
  Filament,
  FilamentDetails,
  InventoryRecords,
  InventorySnapshot,
  SpoolDetails,
  Vendor,
} from './records';
import type { SpoolQuery } from './spoolQuery';

export interface SyncProgress {
  loadedCount: number;
  totalCount: number;
  /** The spools of the pages loaded so far, with their filaments and vendors. */
  records: InventoryRecords;
}

/**
 * Access to one inventory. Every method rejects with an `InventoryError`, and no write is retried.
 * A write resolves with the record as the server stored it, which can differ from the request.
 */
export interface InventoryRepository {
  /** Loads everything, archived spools included. `onProgress` runs after each page of spools. */
  fetchInventory(onProgress?: (progress: SyncProgress) => void): Promise<InventorySnapshot>;

  getSpool(id: number): Promise<SpoolDetails>;
  /** Exact matches in ascending id order, archived spools included. */
  listSpools(query: SpoolQuery): Promise<SpoolDetails[]>;
  createSpool(fields: SpoolFields): Promise<SpoolDetails>;
  updateSpool(id: number, changes: Partial<SpoolFields>): Promise<SpoolDetails>;
  /** Resolves with `null`, or with the spool if the server only archived it. */
  deleteSpool(id: number): Promise<SpoolDetails | null>;
  consumeFilament(spoolId: number, amount: UsageAmount): Promise<SpoolDetails>;
  measureSpool(id: number, grossWeightG: number): Promise<SpoolDetails>;
  linkTag(spoolId: number, uid: string): Promise<void>;
  /** Also resolves when the UID is not linked. */
  unlinkTag(spoolId: number, uid: string): Promise<void>;

  getFilament(id: number): Promise<FilamentDetails>;
  listFilaments(): Promise<Filament[]>;
  createFilament(fields: FilamentFields): Promise<FilamentDetails>;
  updateFilament(id: number, changes: Partial<FilamentFields>): Promise<FilamentDetails>;
  /** Rejects with `refused` while spools use the filament. */
  deleteFilament(id: number): Promise<void>;

  getVendor(id: number): Promise<Vendor>;
  listVendors(): Promise<Vendor[]>;
  createVendor(fields: VendorFields): Promise<Vendor>;
  updateVendor(id: number, changes: Partial<VendorFields>): Promise<Vendor>;
  /** Spoolman detaches the vendor's filaments, so callers check for filaments first. */
  deleteVendor(id: number): Promise<void>;

  /** See `InventoryMetadata.locations`. */
  listLocations(): Promise<string[]>;
  /** Stores a location that has no spools. Rejects with `unsupported` where that is impossible. */
  addLocation(name: string): Promise<void>;
  /** Moves every spool of `name` to `newName`, merging if it exists, and updates the settings. */
  renameLocation(name: string, newName: string): Promise<void>;
  /** Removes `name` from the settings. Rejects with `unsupported` if the server keeps listing it. */
  deleteLocation(name: string): Promise<void>;
}
