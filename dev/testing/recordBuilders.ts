import { NO_COLOR } from '../../src/domain/color';
import type { Filament, Spool, SpoolDetails, Vendor } from '../../src/domain/records';

const REGISTERED_AT = Date.UTC(2026, 0, 1);

export function buildVendor(overrides: Partial<Vendor> = {}): Vendor {
  return {
    id: 1,
    registeredAt: REGISTERED_AT,
    name: 'Acme',
    emptySpoolWeightG: null,
    externalId: null,
    comment: null,
    extra: {},
    ...overrides,
  };
}

export function buildFilament(overrides: Partial<Filament> = {}): Filament {
  return {
    id: 1,
    registeredAt: REGISTERED_AT,
    name: 'Lipstick',
    vendorId: 1,
    material: 'PLA',
    color: NO_COLOR,
    densityGcm3: 1.24,
    diameterMm: 1.75,
    netWeightG: 1000,
    spoolWeightG: null,
    extruderTempC: null,
    bedTempC: null,
    price: null,
    articleNumber: null,
    externalId: null,
    comment: null,
    extra: {},
    ...overrides,
  };
}

/** `remainingWeightG` follows from the initial and used weight unless it is overridden. */
export function buildSpool(overrides: Partial<Spool> = {}): Spool {
  const { initialWeightG = 1000, usedWeightG = 0 } = overrides;
  return {
    id: 1,
    registeredAt: REGISTERED_AT,
    filamentId: 1,
    initialWeightG,
    spoolWeightG: 250,
    usedWeightG,
    remainingWeightG: initialWeightG === null ? null : Math.max(0, initialWeightG - usedWeightG),
    price: null,
    location: null,
    lotNr: null,
    comment: null,
    archived: false,
    firstUsedAt: null,
    lastUsedAt: null,
    tagUids: [],
    extra: {},
    ...overrides,
  };
}

export function buildSpoolDetails(
  spool: Partial<Spool> = {},
  filament: Partial<Filament> = {},
  vendor: Partial<Vendor> = {},
): SpoolDetails {
  return {
    spool: buildSpool(spool),
    filament: buildFilament(filament),
    vendor: buildVendor(vendor),
  };
}
