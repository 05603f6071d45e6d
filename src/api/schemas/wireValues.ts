/** Conversions from the values in responses to domain values. */
import { normalizeHexColor } from '../../domain/color';
import type { ExtraValues, FilamentColor } from '../../domain/records';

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
