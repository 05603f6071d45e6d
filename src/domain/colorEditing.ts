import { normalizeHexColor } from './color';
import { MAX_COLOR_LIST_LENGTH } from './limits';
import type { FilamentColor } from './records';

export const OPAQUE_ALPHA = 255;

/** Like `normalizeHexColor`, and also accepts three digits, as in `f00`. */
export function parseHexInput(text: string): string | null {
  const shorthand = /^#?(\w{3})$/.exec(text.trim())?.[1];
  return normalizeHexColor(shorthand?.replace(/./g, '$&$&') ?? text);
}

export function removeAlpha(hex: string): string {
  return hex.slice(0, 6);
}

/** `alpha` is 0–255. An opaque colour has six digits. */
export function setAlpha(hex: string, alpha: number): string {
  const suffix = alpha === OPAQUE_ALPHA ? '' : alpha.toString(16).padStart(2, '0').toUpperCase();
  return removeAlpha(hex) + suffix;
}

export function isColorListTooLong(hexes: string[]): boolean {
  return hexes.join(',').length > MAX_COLOR_LIST_LENGTH;
}

export function canAddColor({ hexes }: FilamentColor): boolean {
  return !isColorListTooLong([...hexes, '000000']);
}

function replaceHexes({ direction }: FilamentColor, hexes: string[]): FilamentColor {
  return { hexes, direction: hexes.length > 1 ? (direction ?? 'coaxial') : null };
}

/** An `index` equal to the number of colours appends `hex`. */
export function setColorAt(color: FilamentColor, index: number, hex: string): FilamentColor {
  const hexes = [...color.hexes];
  hexes[index] = hex;
  return replaceHexes(color, hexes);
}

export function removeColorAt(color: FilamentColor, index: number): FilamentColor {
  const hexes = [...color.hexes];
  hexes.splice(index, 1);
  return replaceHexes(color, hexes);
}

export function moveColor(color: FilamentColor, fromIndex: number, toIndex: number): FilamentColor {
  const hexes = [...color.hexes];
  hexes.splice(toIndex, 0, ...hexes.splice(fromIndex, 1));
  return replaceHexes(color, hexes);
}
