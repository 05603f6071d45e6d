/** Conversions from the values in responses to domain values. */
import { normalizeHexColor } from '../../domain/color';
import type { ExtraValues, FilamentColor } from '../../domain/records';

const TIMESTAMP_PARTS = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.(\d+))?(Z|[+-]\d\d:\d\d)?$/;

/** Returns epoch milliseconds. A timestamp without a zone is UTC. */
export function parseTimestamp(text: string | null | undefined): number | null {
  const match = text?.match(TIMESTAMP_PARTS);
  if (!match) return null;
  const [, date, time, fraction = '', zone = 'Z'] = match;
  // ECMAScript specifies parsing only for exactly three fractional digits; servers send six.
  const timestamp = Date.parse(`${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
  return Number.isNaN(timestamp) ? null : timestamp;
}

function parseHexList(text: string | null | undefined): string[] {
  return text ? text.split(',').flatMap((item) => normalizeHexColor(item) ?? []) : [];
}

/** The list wins over `color_hex`: servers can store both. FilaMan can omit the direction. */
export function parseColor(wire: {
  color_hex?: string | null;
  multi_color_hexes?: string | null;
  multi_color_direction?: string | null;
}): FilamentColor {
  const listedHexes = parseHexList(wire.multi_color_hexes);
  const hexes = listedHexes.length > 0 ? listedHexes : parseHexList(wire.color_hex);
  if (hexes.length < 2) return { hexes, direction: null };
  const isLongitudinal = wire.multi_color_direction === 'longitudinal';
  return { hexes, direction: isLongitudinal ? 'longitudinal' : 'coaxial' };
}

export function parseExtraValues(extra: Record<string, unknown> | null | undefined): ExtraValues {
  return Object.fromEntries(
    Object.entries(extra ?? {})
      .filter(([, value]) => value !== null)
      .map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
}
