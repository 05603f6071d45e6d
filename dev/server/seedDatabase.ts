import type {
  ExtraFieldDefinition,
  Filament,
  InventorySnapshot,
  Spool,
  Vendor,
} from '../../src/domain/records';
import { mergeColors } from './colorRules';
import {
  createDatabase,
  type Database,
  type FieldRow,
  type FilamentRow,
  type Row,
  type ServerBehavior,
  type SpoolRow,
  type Table,
  type VendorRow,
} from './database';
import { applyFilamentDefaults, resolveLocation } from './filamanDefaults';

function createRow({ id, registeredAt, comment, extra }: Vendor | Filament | Spool): Row {
  return { id, registered: registeredAt, comment, extra };
}

function createVendorRow(vendor: Vendor): VendorRow {
  return {
    ...createRow(vendor),
    name: vendor.name,
    empty_spool_weight: vendor.emptySpoolWeightG,
    external_id: vendor.externalId,
  };
}

function createFilamentRow(database: Database, filament: Filament): FilamentRow {
  const { hexes, direction } = filament.color;
  const colors =
    hexes.length > 1
      ? { multi_color_hexes: hexes.join(','), multi_color_direction: direction }
      : { color_hex: hexes[0] };
  const row = {
    ...createRow(filament),
    ...mergeColors(database.behavior, {}, colors),
    name: filament.name,
    vendor_id: filament.vendorId,
    material: filament.material,
    price: filament.price,
    density: filament.densityGcm3,
    diameter: filament.diameterMm,
    weight: filament.netWeightG,
    spool_weight: filament.spoolWeightG,
    article_number: filament.articleNumber,
    settings_extruder_temp: filament.extruderTempC,
    settings_bed_temp: filament.bedTempC,
    external_id: filament.externalId,
  };
  applyFilamentDefaults(database, row);
  return row;
}

function createSpoolRow(database: Database, spool: Spool): SpoolRow {
  const { initialWeightG: initialG, spoolWeightG: tareG } = spool;
  return {
    ...createRow(spool),
    filament_id: spool.filamentId,
    price: spool.price,
    location: resolveLocation(database, spool.location),
    lot_nr: spool.lotNr,
    archived: spool.archived,
    first_used: spool.firstUsedAt,
    last_used: spool.lastUsedAt,
    weights: {
      tareG,
      initialG,
      usedG: spool.usedWeightG,
      initialGrossG: initialG === null || tareG === null ? null : initialG + tareG,
      remainingG: spool.remainingWeightG,
    },
    tags: (spool.tagUids ?? []).map((uid) => ({ uid, added: spool.registeredAt })),
  };
}

function createFieldRow(definition: ExtraFieldDefinition, order: number): FieldRow {
  const { key, name, type, unit, defaultValue, choices, isMultiChoice } = definition;
  const choiceColumns = type === 'choice' && { choices, multi_choice: isMultiChoice };
  return {
    key,
    name,
    order,
    field_type: type,
    unit,
    default_value: defaultValue,
    ...choiceColumns,
  };
}

function createTable<T extends Row>(rows: T[]): Table<T> {
  return new Map(rows.sort((first, second) => first.id - second.id).map((row) => [row.id, row]));
}

/** Stores `inventory` as far as a server of `behavior` can hold it. */
export function seedDatabase(behavior: ServerBehavior, inventory: InventorySnapshot): Database {
  const { vendors, filaments, spools, metadata } = inventory;
  const database = createDatabase(behavior);
  for (const name of metadata.locations) resolveLocation(database, name);
  database.vendors = createTable(vendors.map(createVendorRow));
  database.filaments = createTable(filaments.map((record) => createFilamentRow(database, record)));
  database.spools = createTable(spools.map((record) => createSpoolRow(database, record)));
  for (const kind of ['spool', 'filament', 'vendor'] as const) {
    database.fields[kind] = metadata.extraFields[kind].map(createFieldRow);
  }
  if (metadata.locations.length > 0) {
    database.settings.set('locations', JSON.stringify(metadata.locations));
  }
  if (metadata.currency) database.settings.set('currency', JSON.stringify(metadata.currency));
  return database;
}
