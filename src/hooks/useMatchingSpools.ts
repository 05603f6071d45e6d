import { useMemo } from 'react';
import type { SpoolEntry } from '../domain/entries';
import { sortSpools } from '../domain/spoolSort';
import { useInventoryState, useSetting } from './appContext';

/** Returns the spools that a stable `isMatch` accepts, archived too, in the user's sort order. */
export function useMatchingSpools(isMatch: (entry: SpoolEntry) => boolean): SpoolEntry[] {
  const spools = useInventoryState((state) => state.inventory.spools);
  const sortOrder = useSetting('spoolSort');
  return useMemo(
    () => sortSpools([...spools.values()].filter(isMatch), sortOrder),
    [spools, isMatch, sortOrder],
  );
}
