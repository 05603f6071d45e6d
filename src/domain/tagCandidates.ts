/** Narrows the spools to those that an unlinked tag probably describes. */
import { parseRgba, type Rgba } from './color';
import type { SpoolEntry } from './entries';
import { parseOpenSpoolMaterial } from './openSpoolMaterial';

function getTypeKey(material: string): string {
  return parseOpenSpoolMaterial(material).type.toUpperCase();
}

/** Keeps the spools of the same base material as `type`: `PLA` keeps `PLA+`, but not `PLA-CF`. */
export function filterByTagType(entries: SpoolEntry[], type: string): SpoolEntry[] {
  const typeKey = getTypeKey(type);
  const materialKeys = new Set(entries.map(({ materialKey }) => materialKey));
  const matchingKeys = new Set(
    [...materialKeys].filter((key) => key && getTypeKey(key) === typeKey),
  );
  return entries.filter(({ materialKey }) => matchingKeys.has(materialKey));
}

function getColorDistance(first: Rgba, second: Rgba): number {
  return Math.hypot(
    first.red - second.red,
    first.green - second.green,
    first.blue - second.blue,
    first.alpha - second.alpha,
  );
}

/** Keeps the spools in the colour family of the spool nearest to `hex`, nearest first. */
export function filterByNearestColor(entries: SpoolEntry[], hex: string): SpoolEntry[] {
  const tagColor = parseRgba(hex);
  const rankedEntries = entries
    .flatMap((entry) => {
      const [firstHex] = entry.filament.color.hexes;
      return firstHex ? { entry, distance: getColorDistance(tagColor, parseRgba(firstHex)) } : [];
    })
    .sort((first, second) => first.distance - second.distance)
    .map(({ entry }) => entry);
  const family = rankedEntries[0]?.colorFamilies[0];
  if (!family) return entries;
  return rankedEntries.filter(({ colorFamilies }) => colorFamilies.includes(family));
}
