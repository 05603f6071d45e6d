/** Response schemas. Spoolman omits absent values and FilaMan sends `null`; both become `null`. */
import { z } from 'zod';

import type { FilamentDetails, Spool, SpoolDetails, Vendor } from '../../domain/records';
import { roundWeight } from '../../domain/spoolWeights';
import { normalizeTagUid } from '../../domain/tagUid';
import { parseTimestamp } from '../../domain/timestamp';
import { parseColor, parseExtraValues } from './wireValues';

const optionalText = z.string().nullish();
const optionalNumber = z.number().nullish();

const commonWireSchema = z.object({
  id: z.int(),
  registered: optionalText,
  comment: optionalText,
  extra: z.record(z.string(), z.unknown()).nullish(),
});

const vendorWireSchema = commonWireSchema.extend({
  name: optionalText,
  empty_spool_weight: optionalNumber,
  external_id: optionalText,
});

const filamentWireSchema = commonWireSchema.extend({
  name: optionalText,
  vendor: vendorWireSchema.nullish(),
  material: optionalText,
  color_hex: optionalText,
  multi_color_hexes: optionalText,
  multi_color_direction: optionalText,
  density: optionalNumber,
  diameter: optionalNumber,
  weight: optionalNumber,
  spool_weight: optionalNumber,
  settings_extruder_temp: optionalNumber,
  settings_bed_temp: optionalNumber,
  price: optionalNumber,
  article_number: optionalText,
  external_id: optionalText,
});

const spoolWireSchema = commonWireSchema.extend({
  filament: z.object({ id: z.int() }),
  initial_weight: optionalNumber,
  spool_weight: optionalNumber,
  used_weight: optionalNumber,
  remaining_weight: optionalNumber,
  price: optionalNumber,
  location: optionalText,
  lot_nr: optionalText,
  archived: z.boolean().nullish(),
  first_used: optionalText,
  last_used: optionalText,
  tags: z.array(z.object({ uid: z.string() })).nullish(),
});

function convertVendor(wire: z.infer<typeof vendorWireSchema>): Vendor {
  return {
    id: wire.id,
    registeredAt: parseTimestamp(wire.registered) ?? 0,
    comment: wire.comment || null,
    extra: parseExtraValues(wire.extra),
    name: wire.name ?? '',
    emptySpoolWeightG: wire.empty_spool_weight ?? null,
    externalId: wire.external_id || null,
  };
}

function convertFilament(wire: z.infer<typeof filamentWireSchema>): FilamentDetails {
  return {
    filament: {
      id: wire.id,
      registeredAt: parseTimestamp(wire.registered) ?? 0,
      comment: wire.comment || null,
      extra: parseExtraValues(wire.extra),
      name: wire.name || null,
      vendorId: wire.vendor?.id ?? null,
      material: wire.material || null,
      color: parseColor(wire),
      densityGcm3: wire.density ?? null,
      diameterMm: wire.diameter ?? null,
      netWeightG: wire.weight ?? null,
      spoolWeightG: wire.spool_weight ?? null,
      extruderTempC: wire.settings_extruder_temp ?? null,
      bedTempC: wire.settings_bed_temp ?? null,
      price: wire.price ?? null,
      articleNumber: wire.article_number || null,
      externalId: wire.external_id || null,
    },
    vendor: wire.vendor ? convertVendor(wire.vendor) : null,
  };
}

function convertSpool(wire: z.infer<typeof spoolWireSchema>): Spool {
  const remainingWeightG = wire.remaining_weight ?? null;
  return {
    id: wire.id,
    registeredAt: parseTimestamp(wire.registered) ?? 0,
    comment: wire.comment || null,
    extra: parseExtraValues(wire.extra),
    filamentId: wire.filament.id,
    initialWeightG: wire.initial_weight ?? null,
    spoolWeightG: wire.spool_weight ?? null,
    usedWeightG: roundWeight(wire.used_weight ?? 0),
    remainingWeightG: remainingWeightG === null ? null : Math.max(0, roundWeight(remainingWeightG)),
    price: wire.price ?? null,
    location: wire.location || null,
    lotNr: wire.lot_nr || null,
    archived: wire.archived ?? false,
    firstUsedAt: parseTimestamp(wire.first_used),
    lastUsedAt: parseTimestamp(wire.last_used),
    tagUids: wire.tags?.flatMap(({ uid }) => normalizeTagUid(uid) ?? []) ?? null,
  };
}

export const vendorSchema: z.ZodType<Vendor> = vendorWireSchema.transform(convertVendor);

export const filamentSchema: z.ZodType<FilamentDetails> =
  filamentWireSchema.transform(convertFilament);

/** Returns a schema for the spools of one listing. It parses each embedded filament once per id. */
export function createSpoolSchema(): z.ZodType<SpoolDetails> {
  const filamentsById = new Map<number, FilamentDetails>();
  return z.unknown().transform((item, context) => {
    const wire = spoolWireSchema.safeParse(item).data;
    const filamentDetails =
      wire &&
      (filamentsById.get(wire.filament.id) ??
        filamentSchema.safeParse((item as { filament: unknown }).filament).data);
    if (!wire || !filamentDetails) {
      context.addIssue('Expected a spool with an embedded filament');
      return z.NEVER;
    }
    filamentsById.set(wire.filament.id, filamentDetails);
    const { filament, vendor } = filamentDetails;
    return { spool: convertSpool(wire), filament, vendor };
  });
}
