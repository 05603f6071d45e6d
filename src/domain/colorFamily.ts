import { parseRgba } from './color';
import type { FilamentColor } from './records';

/** The English and German words for each family, in the form that `foldText` gives. */
const FAMILY_WORDS = {
  red: ['red', 'rot'],
  orange: ['orange'],
  yellow: ['yellow', 'gelb'],
  green: ['green', 'grun', 'gruen'],
  teal: ['teal', 'turquoise', 'cyan', 'turkis', 'tuerkis'],
  blue: ['blue', 'blau'],
  purple: ['purple', 'violet', 'violett', 'lila'],
  pink: ['pink', 'magenta', 'rosa'],
  brown: ['brown', 'braun', 'beige'],
  black: ['black', 'schwarz'],
  grey: ['grey', 'gray', 'grau'],
  white: ['white', 'weiss'],
  clear: ['clear', 'transparent', 'translucent', 'klar', 'durchsichtig'],
};

export type ColorFamily = keyof typeof FAMILY_WORDS;

const COLOR_FAMILIES = Object.keys(FAMILY_WORDS) as ColorFamily[];

/** Upper hue bound, in degrees, of each family. Hues from 345 wrap round to red. */
const HUE_RANGES: [number, ColorFamily][] = [
  [15, 'red'],
  [42, 'orange'],
  [68, 'yellow'],
  [165, 'green'],
  [195, 'teal'],
  [252, 'blue'],
  [300, 'purple'],
  [345, 'pink'],
];

const MAX_CLEAR_ALPHA = 32;
const MAX_NEUTRAL_CHROMA = 0.11;
const MIN_PREFIX_LENGTH = 3;
const GERMAN_ADJECTIVE_ENDING = /e[mnrs]?$/;

function getHue(red: number, green: number, blue: number): number {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

export function getColorFamily(hex: string): ColorFamily {
  const { red, green, blue, alpha } = parseRgba(hex);
  if (alpha <= MAX_CLEAR_ALPHA) return 'clear';

  const brightness = Math.max(red, green, blue) / 255;
  const chroma = brightness - Math.min(red, green, blue) / 255;
  if (chroma <= MAX_NEUTRAL_CHROMA) {
    if (brightness < 0.22) return 'black';
    return brightness > 0.88 ? 'white' : 'grey';
  }

  const hue = getHue(red, green, blue);
  const family = HUE_RANGES.find(([upperBound]) => hue < upperBound)?.[1] ?? 'red';
  const saturation = chroma / brightness;
  if (family === 'orange' && (brightness < 0.7 || saturation < 0.4)) return 'brown';
  if (family === 'red' && saturation < 0.45) return brightness > 0.7 ? 'pink' : 'brown';
  if (family === 'yellow' && brightness < 0.55) return 'green';
  if (family === 'pink' && brightness < 0.6) return hue < 330 ? 'purple' : 'red';
  return family;
}

/** A translucent colour belongs to its hue's family and to `clear`. */
export function getColorFamilies({ hexes }: FilamentColor): ColorFamily[] {
  const families = hexes.map(getColorFamily);
  const isTranslucent = hexes.some((hex) => parseRgba(hex).alpha < 255);
  return isTranslucent ? [...families, 'clear'] : families;
}

/** The families that a folded search word names, also while it is half typed or inflected (`rotes`). */
export function findFamiliesByWord(word: string): ColorFamily[] {
  if (word.length < MIN_PREFIX_LENGTH) return [];
  const stem = word.replace(GERMAN_ADJECTIVE_ENDING, '');
  return COLOR_FAMILIES.filter((family) =>
    FAMILY_WORDS[family].some((familyWord) => familyWord.startsWith(word) || familyWord === stem),
  );
}
