import { useMemo } from 'react';
import { listFilamentItems, type FilamentItem } from '../../../domain/catalogLists';
import type { FilamentEntry, SpoolEntry } from '../../../domain/entries';
import { listActiveSpools } from '../../../domain/stockSummary';
import { useInventoryState } from '../../../hooks/appContext';

interface VendorStock {
  activeSpools: SpoolEntry[];
  /** Empty until the first sync completes, because their totals would be partial. */
  filamentItems: FilamentItem[];
}

export function useVendorStock(vendorId: number): VendorStock {
  const { spools, filaments } = useInventoryState((state) => state.inventory);
  const isComplete = useInventoryState((state) => state.syncedAt !== null);

  return useMemo(() => {
    const isOfVendor = (entry: FilamentEntry): boolean => entry.filament.vendorId === vendorId;
    const activeSpools = listActiveSpools(spools.values()).filter(isOfVendor);
    const entries = isComplete ? [...filaments.values()].filter(isOfVendor) : [];
    return { activeSpools, filamentItems: listFilamentItems(entries, activeSpools) };
  }, [spools, filaments, isComplete, vendorId]);
}
