import type { FilamentFields, SpoolFields, VendorFields } from '../../src/domain/recordFields';
import { buildFilament } from './recordBuilders';

export function buildVendorFields(overrides: Partial<VendorFields> = {}): VendorFields {
  return {
    name: 'Acme',
    emptySpoolWeightG: null,
    externalId: null,
    comment: null,
    extra: {},
    ...overrides,
  };
}

export function buildFilamentFields(overrides: Partial<FilamentFields> = {}): FilamentFields {
  const { id, registeredAt, ...fields } = buildFilament();
  return { ...fields, vendorId: null, densityGcm3: 1.24, diameterMm: 1.75, ...overrides };
}

/** A full 1000 g spool with a tare of 250 g. */
export function buildSpoolFields(overrides: Partial<SpoolFields> = {}): SpoolFields {
  return {
    filamentId: 1,
    weights: { initialWeightG: 1000, spoolWeightG: 250, usedWeightG: 0 },
    price: null,
    location: null,
    lotNr: null,
    comment: null,
    archived: false,
    firstUsedAt: null,
    lastUsedAt: null,
    extra: {},
    ...overrides,
  };
}
