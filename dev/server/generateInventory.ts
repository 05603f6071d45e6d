import { setPrinterLabel } from '../../src/domain/printerTag';
import type { Filament, InventorySnapshot, Spool, Vendor } from '../../src/domain/records';
import { buildFilament, buildSpool, buildVendor } from '../testing/recordBuilders';
import * as vocabulary from './generatorVocabulary';

const SPOOLS_PER_FILAMENT = 5;
const LOADED_SPOOL_INTERVAL = 250;
const DAY_S = 86_400;
/** Fixed, so that the result does not depend on the clock. */
const START_TIME = Date.UTC(2024, 0, 1);

interface Random {
  /** Returns an integer from 0 up to, but excluding, `limit`. */
  drawInteger(limit: number): number;
  drawBoolean(percentTrue: number): boolean;
  drawItem<T>(items: readonly T[]): T;
}

/** A linear congruential generator. */
function createRandom(seed: number): Random {
  let state = seed;
  const drawInteger = (limit: number): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  return {
    drawInteger,
    drawBoolean: (percentTrue) => drawInteger(100) < percentTrue,
    drawItem: (items) => items[drawInteger(items.length)]!,
  };
}

function drawLaterTime(random: Random, time: number, maxDays: number): number {
  return time + random.drawInteger(maxDays * DAY_S) * 1000;
}

function generateFilament(id: number, vendor: Vendor, random: Random): Filament {
  const [colorName, hexes] = random.drawItem(vocabulary.COLORS);
  const direction = random.drawItem(['coaxial', 'longitudinal'] as const);
  return buildFilament({
    id,
    registeredAt: START_TIME,
    name: `${random.drawItem(vocabulary.FINISHES)} ${colorName}`,
    vendorId: vendor.id,
    ...random.drawItem(vocabulary.MATERIALS),
    color: { hexes, direction: hexes.length > 1 ? direction : null },
    diameterMm: random.drawBoolean(5) ? 2.85 : 1.75,
    netWeightG: random.drawItem(vocabulary.NET_WEIGHTS_G),
    spoolWeightG: vendor.emptySpoolWeightG,
    price: 15.5 + random.drawInteger(30),
    articleNumber: random.drawBoolean(60) ? `A-${10_000 + id}` : null,
  });
}

function generateSpool(id: number, filament: Filament, random: Random): Spool {
  const initialWeightG = filament.netWeightG ?? 0;
  const registeredAt = drawLaterTime(random, START_TIME, 600);
  const firstUsedAt = drawLaterTime(random, registeredAt, 60);
  const isEmpty = random.drawBoolean(12);
  const usage = (isEmpty || random.drawBoolean(70)) && {
    usedWeightG: isEmpty ? initialWeightG : 1 + random.drawInteger(initialWeightG - 1),
    firstUsedAt,
    lastUsedAt: drawLaterTime(random, firstUsedAt, 240),
  };
  const comment = random.drawBoolean(25) ? random.drawItem(vocabulary.COMMENTS) : null;
  const isLoaded = !isEmpty && id % LOADED_SPOOL_INTERVAL === 1;
  return buildSpool({
    id,
    registeredAt,
    filamentId: filament.id,
    initialWeightG,
    spoolWeightG: filament.spoolWeightG,
    ...usage,
    price: filament.price,
    location: random.drawBoolean(90) ? random.drawItem(vocabulary.LOCATIONS) : null,
    lotNr: random.drawBoolean(50) ? `L-${100_000 + random.drawInteger(900_000)}` : null,
    comment: setPrinterLabel(comment, isLoaded ? random.drawItem(vocabulary.PRINTERS) : null),
    archived: isEmpty && random.drawBoolean(70),
  });
}

/** Returns the same inventory for the same `spoolCount` and `seed`. Archived spools count. */
export function generateInventory(spoolCount: number, seed = 1): InventorySnapshot {
  const random = createRandom(seed);
  const vendors = vocabulary.VENDORS.map(([name, emptySpoolWeightG], index) =>
    buildVendor({ id: index + 1, registeredAt: START_TIME, name, emptySpoolWeightG }),
  );
  const filamentCount = Math.ceil(spoolCount / SPOOLS_PER_FILAMENT);
  const filaments = Array.from({ length: filamentCount }, (_, index) =>
    generateFilament(index + 1, random.drawItem(vendors), random),
  );
  const spools = Array.from({ length: spoolCount }, (_, index) =>
    generateSpool(index + 1, random.drawItem(filaments), random),
  );
  const metadata = {
    locations: [...vocabulary.LOCATIONS],
    extraFields: { spool: [], filament: [], vendor: [] },
    currency: 'EUR',
    skippedRecordCount: 0,
  };
  return { spools, filaments, vendors, metadata };
}
