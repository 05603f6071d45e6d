import type { Database, FilamentRow, SpoolRow, TagRow, VendorRow } from './database';
import { filamanWeights } from './filamanWeights';
import { createInternalError, getRow } from './replies';
import { spoolmanWeights } from './spoolmanWeights';
import type { WeightModel } from './weightModel';

export function getWeightModel({ behavior }: Database): WeightModel {
  return behavior === 'filaman' ? filamanWeights : spoolmanWeights;
}

export function calculateGramsPerMillimetre({ density, diameter }: FilamentRow): number {
  return ((density ?? 0) * Math.PI * ((diameter ?? 0) / 2) ** 2) / 1000;
}

export function omitNulls(record: object): object {
  return Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== null && value !== undefined),
  );
}

/** UTC with either no fraction or six fractional digits. */
function formatTimestamp(time: number | null | undefined): string | null {
  if (typeof time !== 'number') return null;
  return new Date(time)
    .toISOString()
    .replace('.000Z', 'Z')
    .replace(/(\.\d{3})Z/, '$1000Z');
}

/** Spoolman validates its responses, so a stored value over the limit makes every read fail. */
function assertResponseLength(
  { behavior }: Database,
  text: string | null | undefined,
  maxLength: number,
): void {
  if (behavior !== 'filaman' && text && text.length > maxLength) throw createInternalError();
}

function serializeEmbeddedVendor(vendor: VendorRow): object {
  return omitNulls({ ...vendor, registered: formatTimestamp(vendor.registered) });
}

export function serializeVendor({ behavior }: Database, vendor: VendorRow): object {
  const explicitNulls = { comment: null, empty_spool_weight: null, external_id: null };
  return { ...(behavior === 'filaman' && explicitNulls), ...serializeEmbeddedVendor(vendor) };
}

export function serializeFilament(database: Database, filament: FilamentRow): object {
  const { vendor_id: vendorId, ...columns } = filament;
  const vendor = vendorId ? database.vendors.get(vendorId) : undefined;
  assertResponseLength(database, filament.color_hex, 8);
  return omitNulls({
    ...columns,
    registered: formatTimestamp(filament.registered),
    vendor: vendor && serializeEmbeddedVendor(vendor),
    tags: database.behavior === 'spoolman-0.22' ? null : [],
  });
}

export function serializeTag(tag: TagRow): object {
  return omitNulls({ ...tag, added: formatTimestamp(tag.added) });
}

export function serializeSpool(database: Database, spool: SpoolRow): object {
  const { filament_id: filamentId, weights, tags, extra, ...columns } = spool;
  const filament = getRow(database, 'filament', database.filaments, filamentId);
  const reported = getWeightModel(database).reportWeights(weights, filament);
  const gramsPerMillimetre = calculateGramsPerMillimetre(filament);
  const convertToLength = (weightG: number | null): number | null =>
    weightG === null || gramsPerMillimetre === 0 ? null : weightG / gramsPerMillimetre;
  const mirrorsTags = database.behavior === 'filaman' && tags.length > 0;
  assertResponseLength(database, spool.location, 64);
  return omitNulls({
    ...columns,
    ...reported,
    registered: formatTimestamp(spool.registered),
    first_used: formatTimestamp(spool.first_used),
    last_used: formatTimestamp(spool.last_used),
    filament: serializeFilament(database, filament),
    remaining_length: convertToLength(reported.remaining_weight),
    used_length: convertToLength(reported.used_weight),
    extra: mirrorsTags
      ? { ...extra, card_uids: JSON.stringify(tags.map(({ uid }) => uid).join(', ')) }
      : extra,
    tags: database.behavior === 'spoolman-0.22' ? null : tags.map(serializeTag),
  });
}
