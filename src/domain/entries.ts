/** Records joined with their relations and with the keys that search, filters and sorting use. */
import { getColorFamilies, type ColorFamily } from './colorFamily';
import type { Filament, FilamentDetails, Spool, Vendor } from './records';
import { foldText } from './searchText';
import { getSpoolStatus, type SpoolStatus } from './spoolStatus';
import { getInitialWeight } from './spoolWeights';

export interface FilamentEntry extends FilamentDetails {
  /** See `normalizeMaterial`. */
  materialKey: string | null;
  colorFamilies: ColorFamily[];
  /** Folded name. Falls back to the material, as the displayed name does. */
  nameKey: string;
  /** Folded text of every searchable field. */
  searchText: string;
}

export interface SpoolEntry extends FilamentEntry {
  spool: Spool;
}

/** Makes `pla` and `PLA ` one material. */
export function normalizeMaterial(material: string | null): string | null {
  return material?.trim().replace(/\s+/g, ' ').toUpperCase() || null;
}

export function createFilamentEntry(filament: Filament, vendor: Vendor | null): FilamentEntry {
  return {
    filament,
    vendor,
    materialKey: normalizeMaterial(filament.material),
    colorFamilies: getColorFamilies(filament.color),
    nameKey: foldText(filament.name ?? filament.material ?? '').trim(),
    searchText: foldText([filament.name, filament.material, vendor?.name].join(' ')),
  };
}

export function createSpoolEntry(spool: Spool, filamentEntry: FilamentEntry): SpoolEntry {
  const spoolText = foldText(`${spool.location ?? ''} ${spool.lotNr ?? ''} ${spool.comment ?? ''}`);
  // Listed field by field: this runs once per spool at start, and spreading is slower on Hermes.
  return {
    spool,
    filament: filamentEntry.filament,
    vendor: filamentEntry.vendor,
    materialKey: filamentEntry.materialKey,
    colorFamilies: filamentEntry.colorFamilies,
    nameKey: filamentEntry.nameKey,
    searchText: `${filamentEntry.searchText} ${spoolText}`,
  };
}

export function getEntryStatus(
  { spool, filament }: SpoolEntry,
  lowThresholdG: number,
): SpoolStatus {
  return getSpoolStatus(spool.remainingWeightG, getInitialWeight(spool, filament), lowThresholdG);
}
