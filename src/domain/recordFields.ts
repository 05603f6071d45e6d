/** The writable fields of each record, as passed to `InventoryRepository`. */
import type { Filament, Spool, Vendor } from './records';

/** The whole `extra` map to store. A `null` value removes that key. */
export type ExtraUpdate = Record<string, string | null>;

/** The three weights, which servers store consistently only when they are sent together. */
export type SpoolWeights = Pick<Spool, 'initialWeightG' | 'spoolWeightG' | 'usedWeightG'>;

export interface SpoolFields extends Pick<
  Spool,
  | 'filamentId'
  | 'price'
  | 'location'
  | 'lotNr'
  | 'comment'
  | 'archived'
  | 'firstUsedAt'
  | 'lastUsedAt'
> {
  weights: SpoolWeights;
  extra: ExtraUpdate;
}

export interface FilamentFields extends Omit<
  Filament,
  'id' | 'registeredAt' | 'densityGcm3' | 'diameterMm' | 'extra'
> {
  densityGcm3: number;
  diameterMm: number;
  extra: ExtraUpdate;
}

export interface VendorFields extends Omit<Vendor, 'id' | 'registeredAt' | 'extra'> {
  extra: ExtraUpdate;
}

export type UsageUnit = 'g' | 'mm';

export interface UsageAmount {
  value: number;
  unit: UsageUnit;
}
