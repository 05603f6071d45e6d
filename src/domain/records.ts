/** Inventory records, normalised by id. Absent values are `null`; timestamps are epoch milliseconds. */

/** Values of the server's extra fields, each as JSON text (`"[200, 220]"`). */
export type ExtraValues = Record<string, string>;

export interface Vendor {
  id: number;
  registeredAt: number;
  name: string;
  emptySpoolWeightG: number | null;
  externalId: string | null;
  comment: string | null;
  extra: ExtraValues;
}

export type MultiColorDirection = 'coaxial' | 'longitudinal';

export interface FilamentColor {
  /** Upper-case `RRGGBB` or `RRGGBBAA` without `#`. Empty when the filament has no colour. */
  hexes: string[];
  /** Set only when `hexes` has two or more entries. */
  direction: MultiColorDirection | null;
}

export interface Filament {
  id: number;
  registeredAt: number;
  name: string | null;
  vendorId: number | null;
  material: string | null;
  color: FilamentColor;
  densityGcm3: number | null;
  diameterMm: number | null;
  netWeightG: number | null;
  spoolWeightG: number | null;
  extruderTempC: number | null;
  bedTempC: number | null;
  price: number | null;
  articleNumber: string | null;
  externalId: string | null;
  comment: string | null;
  extra: ExtraValues;
}

export interface Spool {
  id: number;
  registeredAt: number;
  filamentId: number;
  /** The spool's own value. The filament's `netWeightG` applies when this is `null`. */
  initialWeightG: number | null;
  spoolWeightG: number | null;
  /** Exceeds the initial weight on an overused spool. */
  usedWeightG: number;
  /** As reported by the server, never below 0. `null` when the weight is unknown. */
  remainingWeightG: number | null;
  price: number | null;
  location: string | null;
  lotNr: string | null;
  /** Includes the `[printer:…]` tag of a loaded spool. */
  comment: string | null;
  archived: boolean;
  firstUsedAt: number | null;
  lastUsedAt: number | null;
  /** Upper-case hex UIDs linked on the server. `null` when the server has no tag support. */
  tagUids: string[] | null;
  extra: ExtraValues;
}

export interface FilamentDetails {
  filament: Filament;
  vendor: Vendor | null;
}

export interface SpoolDetails extends FilamentDetails {
  spool: Spool;
}

export type RecordKind = 'spool' | 'filament' | 'vendor';

export const EXTRA_FIELD_TYPES = [
  'text',
  'integer',
  'integer_range',
  'float',
  'float_range',
  'datetime',
  'boolean',
  'choice',
] as const;

export type ExtraFieldType = (typeof EXTRA_FIELD_TYPES)[number];

export interface ExtraFieldDefinition {
  key: string;
  name: string;
  type: ExtraFieldType;
  unit: string | null;
  /** JSON text. */
  defaultValue: string | null;
  choices: string[];
  isMultiChoice: boolean;
}

/** Server-wide data that accompanies the records. */
export interface InventoryMetadata {
  /** Union of `/location` and the server's location settings, without the empty string. */
  locations: string[];
  /** Definitions in the server's display order. */
  extraFields: Record<RecordKind, ExtraFieldDefinition[]>;
  /** ISO 4217 code. */
  currency: string | null;
  /** Number of records that the last sync could not read. */
  skippedRecordCount: number;
}

export interface InventoryRecords {
  spools: Spool[];
  filaments: Filament[];
  vendors: Vendor[];
}

export interface InventorySnapshot extends InventoryRecords {
  metadata: InventoryMetadata;
}
