import { insertRow, type Database, type FilamentRow } from './database';

const DEFAULT_VENDOR_NAME = 'Unknown';

function ensureDefaultVendor({ vendors }: Database): number {
  const existing = [...vendors.values()].find(({ name }) => name === DEFAULT_VENDOR_NAME);
  return (existing ?? insertRow(vendors, { name: DEFAULT_VENDOR_NAME, extra: {} })).id;
}

/** Fills the filament columns that FilaMan requires. Does nothing on Spoolman. */
export function applyFilamentDefaults(database: Database, filament: FilamentRow): void {
  if (database.behavior !== 'filaman') return;
  filament.name ??= 'Unnamed';
  filament.material ??= 'PLA';
  filament.density ??= 1.24;
  filament.diameter ??= 1.75;
  filament.vendor_id ??= ensureDefaultVendor(database);
}

export function findLocationIndex({ locationRecords }: Database, name: string): number {
  return locationRecords.findIndex((record) => record.toLowerCase() === name.toLowerCase());
}

/** Returns the location to store. FilaMan reuses a record of any letter case, or creates one. */
export function resolveLocation(database: Database, name: string | null): string | null {
  if (database.behavior !== 'filaman') return name;
  if (!name) return null;
  const existing = database.locationRecords[findLocationIndex(database, name)];
  if (existing === undefined) database.locationRecords.push(name);
  return existing ?? name;
}
