import {
  createFilamentEntry,
  createSpoolEntry,
  type FilamentEntry,
  type SpoolEntry,
} from './entries';
import type { InventoryMetadata, InventoryRecords, InventorySnapshot, Vendor } from './records';
import { sortByName } from './searchText';

/**
 * The inventory as screens read it. It is immutable, and whatever an update leaves unchanged keeps
 * its identity, so rows and cache buckets detect changes by reference. Map order is unspecified.
 */
export interface Inventory {
  spools: ReadonlyMap<number, SpoolEntry>;
  filaments: ReadonlyMap<number, FilamentEntry>;
  vendors: ReadonlyMap<number, Vendor>;
  metadata: InventoryMetadata;
}

export interface InventoryUpdate extends Partial<InventoryRecords> {
  removedSpoolIds?: number[];
  removedFilamentIds?: number[];
  removedVendorIds?: number[];
  metadata?: Partial<InventoryMetadata>;
}

export const EMPTY_INVENTORY: Inventory = {
  spools: new Map(),
  filaments: new Map(),
  vendors: new Map(),
  metadata: {
    locations: [],
    extraFields: { spool: [], filament: [], vendor: [] },
    currency: null,
    skippedRecordCount: 0,
  },
};

function isSameValue(stored: object | undefined, incoming: object): boolean {
  if (stored === undefined) return false;
  return stored === incoming || JSON.stringify(stored) === JSON.stringify(incoming);
}

function updateMap<Value>(
  map: ReadonlyMap<number, Value>,
  changedValues: Map<number, Value>,
  removedIds: number[] = [],
): ReadonlyMap<number, Value> {
  if (changedValues.size === 0 && removedIds.length === 0) return map;
  if (map.size === 0) return changedValues;
  const updatedMap = new Map(map);
  changedValues.forEach((value, id) => updatedMap.set(id, value));
  removedIds.forEach((id) => updatedMap.delete(id));
  return updatedMap;
}

function updateVendors({ vendors }: Inventory, update: InventoryUpdate): Inventory['vendors'] {
  const changedVendors = new Map<number, Vendor>();
  for (const vendor of update.vendors ?? []) {
    if (!isSameValue(vendors.get(vendor.id), vendor)) changedVendors.set(vendor.id, vendor);
  }
  return updateMap(vendors, changedVendors, update.removedVendorIds);
}

function updateFilaments(
  { filaments }: Inventory,
  update: InventoryUpdate,
  vendors: Inventory['vendors'],
): Inventory['filaments'] {
  const findVendor = (id: number | null): Vendor | null =>
    id === null ? null : (vendors.get(id) ?? null);
  const changedEntries = new Map<number, FilamentEntry>();

  filaments.forEach(({ filament, vendor }, id) => {
    const currentVendor = findVendor(filament.vendorId);
    if (currentVendor !== vendor)
      changedEntries.set(id, createFilamentEntry(filament, currentVendor));
  });
  for (const filament of update.filaments ?? []) {
    if (isSameValue(filaments.get(filament.id)?.filament, filament)) continue;
    changedEntries.set(filament.id, createFilamentEntry(filament, findVendor(filament.vendorId)));
  }
  return updateMap(filaments, changedEntries, update.removedFilamentIds);
}

function updateSpools(
  inventory: Inventory,
  update: InventoryUpdate,
  filaments: Inventory['filaments'],
): Inventory['spools'] {
  const changedEntries = new Map<number, SpoolEntry>();

  if (filaments !== inventory.filaments) {
    inventory.spools.forEach(({ spool }, id) => {
      const filamentEntry = filaments.get(spool.filamentId);
      if (filamentEntry && filamentEntry !== inventory.filaments.get(spool.filamentId)) {
        changedEntries.set(id, createSpoolEntry(spool, filamentEntry));
      }
    });
  }
  for (const spool of update.spools ?? []) {
    const filamentEntry = filaments.get(spool.filamentId);
    if (filamentEntry && !isSameValue(inventory.spools.get(spool.id)?.spool, spool)) {
      changedEntries.set(spool.id, createSpoolEntry(spool, filamentEntry));
    }
  }
  return updateMap(inventory.spools, changedEntries, update.removedSpoolIds);
}

export function applyUpdate(inventory: Inventory, update: InventoryUpdate): Inventory {
  const vendors = updateVendors(inventory, update);
  const filaments = updateFilaments(inventory, update, vendors);
  const spools = updateSpools(inventory, update, filaments);
  const mergedMetadata = { ...inventory.metadata, ...update.metadata };
  const metadata = isSameValue(inventory.metadata, mergedMetadata)
    ? inventory.metadata
    : mergedMetadata;

  const isUnchanged =
    spools === inventory.spools &&
    filaments === inventory.filaments &&
    vendors === inventory.vendors &&
    metadata === inventory.metadata;
  return isUnchanged ? inventory : { spools, filaments, vendors, metadata };
}

function findMissingIds(map: ReadonlyMap<number, unknown>, records: { id: number }[]): number[] {
  if (map.size === 0) return [];
  const presentIds = new Set(records.map((record) => record.id));
  return [...map.keys()].filter((id) => !presentIds.has(id));
}

/** Replaces the contents of `inventory` with `snapshot`. */
export function applySnapshot(inventory: Inventory, snapshot: InventorySnapshot): Inventory {
  return applyUpdate(inventory, {
    ...snapshot,
    removedSpoolIds: findMissingIds(inventory.spools, snapshot.spools),
    removedFilamentIds: findMissingIds(inventory.filaments, snapshot.filaments),
    removedVendorIds: findMissingIds(inventory.vendors, snapshot.vendors),
  });
}

/** The server's locations and those of its spools, sorted by name. */
export function listLocationNames({ spools, metadata }: Inventory): string[] {
  const names = new Set(metadata.locations);
  spools.forEach(({ spool }) => {
    if (spool.location !== null) names.add(spool.location);
  });
  return sortByName(names, (name) => name);
}
