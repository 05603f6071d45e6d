/** Reads OpenSpool payloads in the variants that other apps write. An invalid field becomes `null`. */
import { normalizeHexColor, parseRgba } from './color';
import { isJsonObject, parseJson } from './jsonText';
import { parseRecordId } from './scannedCode';

export const OPENSPOOL_PROTOCOL = 'openspool';
export const OPENSPOOL_MIME_TYPE = 'application/json';

export interface OpenSpoolPayload {
  type: string | null;
  subtype: string | null;
  /** Upper-case `RRGGBB`. */
  colors: string[];
  /** 0–255. */
  alpha: number;
  brand: string | null;
  minTempC: number | null;
  maxTempC: number | null;
  bedMinTempC: number | null;
  bedMaxTempC: number | null;
  /** A suggestion only: the tag may have been reused or written for another server. */
  spoolId: number | null;
}

export function readText(value: unknown): string | null {
  return typeof value === 'string' ? value.trim() || null : null;
}

function readNumberText(value: unknown): string {
  return typeof value === 'number' ? String(value) : (readText(value) ?? '');
}

function readNumber(value: unknown): number | null {
  const text = readNumberText(value);
  return /^\d{1,4}(\.\d+)?$/.test(text) ? Number(text) : null;
}

/** FilaMan names the field `sm_id`. */
export function readSpoolId(fields: Record<string, unknown>): number | null {
  return (
    parseRecordId(readNumberText(fields.spool_id)) ?? parseRecordId(readNumberText(fields.sm_id))
  );
}

function readRange(minValue: unknown, maxValue: unknown): [number | null, number | null] {
  const min = readNumber(minValue);
  const max = readNumber(maxValue);
  return min !== null && max !== null && min > max ? [max, min] : [min, max];
}

/** A string of up to two characters is hexadecimal. Any other value is decimal. */
function readAlpha(value: unknown): number | null {
  const text = readText(value) ?? '';
  const alpha = /^[0-9a-f]{1,2}$/i.test(text) ? parseInt(text, 16) : readNumber(value);
  return alpha !== null && Number.isInteger(alpha) && alpha <= 255 ? alpha : null;
}

export function parseOpenSpoolPayload(json: string): OpenSpoolPayload | null {
  const fields = parseJson(json);
  if (!isJsonObject(fields) || fields.protocol !== OPENSPOOL_PROTOCOL) return null;

  const hexes = [fields.color_hex, fields.additional_color_hexes]
    .flat()
    .flatMap((value) => normalizeHexColor(readText(value) ?? '') ?? []);
  const [minTempC, maxTempC] = readRange(fields.min_temp, fields.max_temp);
  const [bedMinTempC, bedMaxTempC] = readRange(fields.bed_min_temp, fields.bed_max_temp);
  return {
    type: readText(fields.type),
    subtype: readText(fields.subtype),
    colors: hexes.map((hex) => hex.slice(0, 6)),
    alpha: readAlpha(fields.alpha) ?? (hexes[0] ? parseRgba(hexes[0]).alpha : 255),
    brand: readText(fields.brand),
    minTempC,
    maxTempC,
    bedMinTempC,
    bedMaxTempC,
    spoolId: readSpoolId(fields),
  };
}

/** The payload's colours as `RRGGBBAA`. */
export function getPayloadHexes({ colors, alpha }: OpenSpoolPayload): string[] {
  const alphaDigits = alpha.toString(16).padStart(2, '0').toUpperCase();
  return colors.map((color) => color + alphaDigits);
}
