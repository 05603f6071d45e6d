/** Request bodies. A field that is `undefined` is left out, so that an edit sends only changes. */
import { normalizeHexColor } from '../../domain/color';
import { InventoryError } from '../../domain/inventoryError';
import { MAX_COLOR_LIST_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits';
import type {
  ExtraUpdate,
  FilamentFields,
  SpoolFields,
  SpoolWeights,
  VendorFields,
} from '../../domain/recordFields';
import type { FilamentColor } from '../../domain/records';
import { roundWeight } from '../../domain/spoolWeights';

export type RequestBody = Record<string, unknown> & { extra?: ExtraUpdate };

/** Wire names of the fields whose values are sent unchanged. */
const WIRE_NAMES = {
  archived: 'archived',
  articleNumber: 'article_number',
  bedTempC: 'settings_bed_temp',
  comment: 'comment',
  densityGcm3: 'density',
  diameterMm: 'diameter',
  emptySpoolWeightG: 'empty_spool_weight',
  externalId: 'external_id',
  extra: 'extra',
  extruderTempC: 'settings_extruder_temp',
  filamentId: 'filament_id',
  location: 'location',
  lotNr: 'lot_nr',
  material: 'material',
  name: 'name',
  netWeightG: 'weight',
  price: 'price',
  spoolWeightG: 'spool_weight',
  vendorId: 'vendor_id',
} as const;

type PlainFieldName = keyof typeof WIRE_NAMES;

const DOMAIN_FIELD_NAMES = new Map<string, string>([
  ...Object.entries(WIRE_NAMES).map(([fieldName, wireName]) => [wireName, fieldName] as const),
  ['first_used', 'firstUsedAt'],
  ['last_used', 'lastUsedAt'],
  ['initial_weight', 'weights'],
  ['remaining_weight', 'weights'],
  ['used_weight', 'weights'],
  ['color_hex', 'color'],
  ['multi_color_hexes', 'color'],
  ['multi_color_direction', 'color'],
]);

export function getDomainFieldName(wireName: string): string | undefined {
  return DOMAIN_FIELD_NAMES.get(wireName);
}

/** For a value that is rejected before any request. */
export function createFieldError(fieldName: string, reason: string): InventoryError {
  const fieldErrors = { [fieldName]: reason };
  return new InventoryError('validation', `${fieldName}: ${reason}`, { fieldErrors });
}

/** Spoolman's rename endpoint stores a longer name, after which `GET /spool` fails with 500. */
export function assertLocationLength(fieldName: string, location: string): void {
  if ([...location].length > MAX_NAME_LENGTH) {
    throw createFieldError(fieldName, `Must have at most ${MAX_NAME_LENGTH} characters`);
  }
}

function buildPlainFields(fields: Partial<Record<PlainFieldName, unknown>>): RequestBody {
  const fieldNames = Object.keys(WIRE_NAMES) as PlainFieldName[];
  return Object.fromEntries(fieldNames.map((name) => [WIRE_NAMES[name], fields[name]]));
}

/** FilaMan discards an offset without converting the time, so the zone is always `Z`. */
function formatTimestamp(timestamp: number | null | undefined): string | null | undefined {
  return typeof timestamp === 'number' ? new Date(timestamp).toISOString() : timestamp;
}

/** Sends `used_weight` only where `remaining_weight` cannot express the value. */
function buildWeightFields(weights: SpoolWeights): RequestBody {
  const { initialWeightG, spoolWeightG, usedWeightG } = weights;
  const values = [initialWeightG ?? 0, spoolWeightG ?? 0, usedWeightG];
  if (!values.every((value) => Number.isFinite(value) && value >= 0)) {
    throw createFieldError('weights', 'Must be finite and not negative');
  }
  const fields = { initial_weight: initialWeightG, spool_weight: spoolWeightG };
  // Spoolman also rejects `remaining_weight` on a new spool whose initial weight is 0.
  if (!initialWeightG || usedWeightG > initialWeightG) {
    return { ...fields, used_weight: usedWeightG };
  }
  const remainingWeightG = Math.min(initialWeightG, roundWeight(initialWeightG - usedWeightG));
  return { ...fields, remaining_weight: remainingWeightG };
}

/** Older Spoolman stores a colour with `#` as sent, which can make `GET /filament` fail with 500. */
function buildColorFields(color: FilamentColor): RequestBody {
  const hexes = color.hexes.map(normalizeHexColor);
  if (hexes.includes(null)) throw createFieldError('color', 'Must be RRGGBB or RRGGBBAA');
  const hexList = hexes.join(',');
  if (hexList.length > MAX_COLOR_LIST_LENGTH) {
    throw createFieldError('color', `Must have at most ${MAX_COLOR_LIST_LENGTH} characters`);
  }
  const isMultiColor = hexes.length > 1;
  return {
    color_hex: isMultiColor ? null : (hexes[0] ?? null),
    multi_color_hexes: isMultiColor ? hexList : null,
    multi_color_direction: isMultiColor ? (color.direction ?? 'coaxial') : null,
  };
}

export function buildSpoolBody(fields: Partial<SpoolFields>): RequestBody {
  if (fields.location) assertLocationLength('location', fields.location);
  return {
    ...buildPlainFields(fields),
    ...(fields.weights && buildWeightFields(fields.weights)),
    first_used: formatTimestamp(fields.firstUsedAt),
    last_used: formatTimestamp(fields.lastUsedAt),
  };
}

export function buildFilamentBody(fields: Partial<FilamentFields>): RequestBody {
  return { ...buildPlainFields(fields), ...(fields.color && buildColorFields(fields.color)) };
}

export function buildVendorBody(fields: Partial<VendorFields>): RequestBody {
  return buildPlainFields(fields);
}
