import type { ColorColumns, ServerBehavior } from './database';

/** Spoolman's check of one colour or a comma-separated list. */
export function findColorError(text: string): string | null {
  for (const color of text === '' ? [] : text.split(',')) {
    const digits = color.replace(/^#/, '');
    if (!/^[0-9a-f]*$/i.test(digits)) return 'Invalid character in color code.';
    if (![6, 8].includes(digits.length)) return 'Color code must be 6 or 8 characters long.';
  }
  return null;
}

/** Spoolman checks the colour fields of one body against each other, but not against the row. */
export function findColorCombinationError(body: ColorColumns): string | null {
  if (!body.multi_color_hexes) {
    return body.multi_color_direction
      ? 'Single-color filament must not have multi_color_direction set.'
      : null;
  }
  if (body.color_hex) return 'Cannot specify both color_hex and multi_color_hexes.';
  if (!body.multi_color_hexes.includes(',')) {
    return 'Must specify at least two colors in multi_color_hexes.';
  }
  return body.multi_color_direction
    ? null
    : 'Multi-color filament must have multi_color_direction set.';
}

function normalizeColors(text: string | null | undefined): string | null {
  return text ? text.replaceAll('#', '').toUpperCase() : null;
}

/** Drops alpha and expands three digits. */
function parseFilamanColors(text: string | null | undefined): string[] {
  return (normalizeColors(text)?.split(',') ?? [])
    .map((color) => color.trim())
    .map((color) => (color.length === 3 ? color.replace(/./g, '$&$&') : color.slice(0, 6)));
}

/** FilaMan stores one list of colours, whose first entry is `color_hex`. */
function mergeFilamanColors(merged: ColorColumns, body: ColorColumns): ColorColumns {
  const list = parseFilamanColors(merged.multi_color_hexes);
  const [single] = parseFilamanColors(merged.color_hex);
  if (list.length === 0) {
    return { color_hex: single, multi_color_hexes: null, multi_color_direction: null };
  }
  if (single && !body.multi_color_hexes) list[0] = single;
  return { ...merged, color_hex: list[0], multi_color_hexes: list.join(',') };
}

/** Returns the colour columns of `stored` after a write of `body`. */
export function mergeColors(
  behavior: ServerBehavior,
  stored: ColorColumns,
  body: ColorColumns,
): ColorColumns {
  const { color_hex, multi_color_hexes, multi_color_direction } = { ...stored, ...body };
  const merged = { color_hex, multi_color_hexes, multi_color_direction };
  if (behavior === 'filaman') return mergeFilamanColors(merged, body);
  if (behavior === 'spoolman-0.22') return merged;
  return {
    ...merged,
    color_hex: normalizeColors(color_hex),
    multi_color_hexes: normalizeColors(multi_color_hexes),
  };
}
