/** The fake server's state. Rows use the wire format's field names; timestamps are epoch milliseconds. */
import type { ExtraFieldType, ExtraValues, RecordKind } from '../../src/domain/records';

export type ServerBehavior = 'spoolman-0.27' | 'spoolman-0.22' | 'filaman';

export interface Row {
  id: number;
  registered: number;
  comment?: string | null;
  extra: ExtraValues;
}

export interface VendorRow extends Row {
  name: string;
  empty_spool_weight?: number | null;
  external_id?: string | null;
}

export interface ColorColumns {
  color_hex?: string | null;
  multi_color_hexes?: string | null;
  multi_color_direction?: string | null;
}

export interface FilamentRow extends Row, ColorColumns {
  name?: string | null;
  vendor_id?: number | null;
  material?: string | null;
  price?: number | null;
  density?: number | null;
  diameter?: number | null;
  weight?: number | null;
  spool_weight?: number | null;
  article_number?: string | null;
  settings_extruder_temp?: number | null;
  settings_bed_temp?: number | null;
  external_id?: string | null;
}

export interface TagRow {
  uid: string;
  format?: string | null;
  added: number;
}

/** Spoolman stores `initialG` and `usedG`. FilaMan stores `initialGrossG` and `remainingG`. */
export interface StoredWeights {
  tareG: number | null;
  initialG: number | null;
  usedG: number;
  initialGrossG: number | null;
  remainingG: number | null;
}

export interface SpoolRow extends Row {
  filament_id: number;
  price?: number | null;
  location?: string | null;
  lot_nr?: string | null;
  archived: boolean;
  first_used?: number | null;
  last_used?: number | null;
  weights: StoredWeights;
  tags: TagRow[];
}

export interface FieldRow {
  key: string;
  name: string;
  order: number;
  field_type: ExtraFieldType;
  unit?: string | null;
  default_value?: string | null;
  choices?: string[] | null;
  multi_choice?: boolean | null;
}

/** Iterates in ascending id order. */
export type Table<T extends Row> = Map<number, T>;

export interface Database {
  behavior: ServerBehavior;
  vendors: Table<VendorRow>;
  filaments: Table<FilamentRow>;
  spools: Table<SpoolRow>;
  fields: Record<RecordKind, FieldRow[]>;
  /** JSON text by setting key. */
  settings: Map<string, string>;
  /** FilaMan only. Names can repeat after a rename. */
  locationRecords: string[];
}

export function createDatabase(behavior: ServerBehavior): Database {
  return {
    behavior,
    vendors: new Map(),
    filaments: new Map(),
    spools: new Map(),
    fields: { spool: [], filament: [], vendor: [] },
    settings: new Map(),
    locationRecords: [],
  };
}

/** Like SQLite, assigns the highest id plus one, so the id of a deleted last row is reused. */
export function insertRow<T extends Row>(
  table: Table<T>,
  columns: Omit<T, 'id' | 'registered'>,
): T {
  const id = ([...table.keys()].at(-1) ?? 0) + 1;
  const row = { id, registered: getServerTime(), ...columns } as T;
  table.set(id, row);
  return row;
}

/** The current time in whole seconds, as Spoolman stores it. */
export function getServerTime(): number {
  return Math.floor(Date.now() / 1000) * 1000;
}
