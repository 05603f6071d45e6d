import type { FilamentColor } from './records';

export const NO_COLOR: FilamentColor = { hexes: [], direction: null };

export interface Rgba {
  /** Each channel is 0–255. */
  red: number;
  green: number;
  blue: number;
  alpha: number;
}

/** Returns upper-case `RRGGBB` or `RRGGBBAA`, or `null` for any other text. Accepts `#`. */
export function normalizeHexColor(text: string): string | null {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  return /^[0-9A-F]{6}([0-9A-F]{2})?$/.test(digits) ? digits : null;
}

/** `hex` must be normalised. */
export function parseRgba(hex: string): Rgba {
  const readChannel = (offset: number): number => parseInt(hex.slice(offset, offset + 2), 16);
  return {
    red: readChannel(0),
    green: readChannel(2),
    blue: readChannel(4),
    alpha: hex.length === 8 ? readChannel(6) : 255,
  };
}
