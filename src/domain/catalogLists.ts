/** The rows of the catalog. Counts, weights and colours cover active spools only. */
import { getCatalogStock, listColors, type CatalogStock } from './catalogStock';
import type { FilamentEntry, SpoolEntry } from './entries';
import { searchFilaments } from './entrySearch';
import { listLocationNames, type Inventory } from './inventory';
import type { FilamentColor, Vendor } from './records';
import { foldText, sortByName, splitSearchWords } from './searchText';
import { groupByKey, sortByText } from './sorting';
import { groupStock, listActiveSpools } from './stockSummary';

export const CATALOG_KINDS = ['filament', 'vendor', 'location'] as const;

export type CatalogKind = (typeof CATALOG_KINDS)[number];

export interface FilamentItem extends FilamentEntry {
  kind: 'filament';
  stock: CatalogStock;
}

interface GroupItem {
  /** Folded name. */
  searchText: string;
  stock: CatalogStock;
  colors: FilamentColor[];
}

export interface VendorItem extends GroupItem {
  kind: 'vendor';
  vendor: Vendor;
  filamentCount: number;
}

export interface LocationItem extends GroupItem {
  kind: 'location';
  name: string;
  /** Heaviest first. */
  materialKeys: string[];
}

export type CatalogItem = FilamentItem | VendorItem | LocationItem;

export interface CatalogList {
  /** Sorted by name. */
  items: CatalogItem[];
  /** Returns the items that match every word of `query`. */
  searchItems(query: string): CatalogItem[];
}

function summarizeGroup(name: string, spools: SpoolEntry[]): GroupItem {
  return { searchText: foldText(name), stock: getCatalogStock(spools), colors: listColors(spools) };
}

/** Equal names go by id. */
export function listFilamentItems(
  filaments: Iterable<FilamentEntry>,
  activeSpools: SpoolEntry[],
): FilamentItem[] {
  const spoolsByFilament = groupByKey(activeSpools, (entry) => entry.filament.id);
  return sortByText(
    filaments,
    (entry) => entry.nameKey,
    (entry) => entry.filament.id,
  ).map((entry) => ({
    // Listed field by field: spreading is several times slower without a JIT compiler.
    filament: entry.filament,
    vendor: entry.vendor,
    materialKey: entry.materialKey,
    colorFamilies: entry.colorFamilies,
    nameKey: entry.nameKey,
    searchText: entry.searchText,
    kind: 'filament',
    stock: getCatalogStock(spoolsByFilament.get(entry.filament.id) ?? []),
  }));
}

function listVendorItems(inventory: Inventory, activeSpools: SpoolEntry[]): VendorItem[] {
  const getVendorId = (entry: FilamentEntry): number | null => entry.filament.vendorId;
  const spoolsByVendor = groupByKey(activeSpools, getVendorId);
  const filamentsByVendor = groupByKey([...inventory.filaments.values()], getVendorId);
  return sortByName(inventory.vendors.values(), (vendor) => vendor.name).map((vendor) => ({
    kind: 'vendor',
    vendor,
    filamentCount: filamentsByVendor.get(vendor.id)?.length ?? 0,
    ...summarizeGroup(vendor.name, spoolsByVendor.get(vendor.id) ?? []),
  }));
}

function listLocationItems(inventory: Inventory, activeSpools: SpoolEntry[]): LocationItem[] {
  const spoolsByLocation = groupByKey(activeSpools, (entry) => entry.spool.location);
  return listLocationNames(inventory).map((name) => {
    const spools = spoolsByLocation.get(name) ?? [];
    return {
      kind: 'location',
      name,
      materialKeys: groupStock(spools, (entry) => entry.materialKey).flatMap(
        ({ key }) => key ?? [],
      ),
      ...summarizeGroup(name, spools),
    };
  });
}

function searchByName(items: CatalogItem[], query: string): CatalogItem[] {
  const words = splitSearchWords(query);
  return items.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

export function buildCatalogList(inventory: Inventory, kind: CatalogKind): CatalogList {
  const activeSpools = listActiveSpools(inventory.spools.values());
  if (kind === 'filament') {
    const items = listFilamentItems(inventory.filaments.values(), activeSpools);
    return { items, searchItems: (query) => searchFilaments(items, query) };
  }
  const listItems = kind === 'vendor' ? listVendorItems : listLocationItems;
  const items = listItems(inventory, activeSpools);
  return { items, searchItems: (query) => searchByName(items, query) };
}
