import type { RecordKind } from '../../src/domain/records';

/** What a target can store. Tests derive their expected results from these. */
export interface Capabilities {
  tags: boolean;
  /** Linking a UID that another spool holds rejects with `conflict`. FilaMan moves the UID. */
  tagConflicts: boolean;
  extraFieldDefinitions: boolean;
  extraRemoval: Record<RecordKind, boolean>;
  multiColor: boolean;
  alpha: boolean;
  /** Locations without spools can be added, and unused locations deleted. */
  emptyLocations: boolean;
  /** Deleting a spool removes it. FilaMan archives it. */
  spoolDeletion: boolean;
  /** Consuming more than the remaining weight keeps the excess in the used weight. */
  overuse: boolean;
  /** A filament can lack name, material and vendor. FilaMan substitutes defaults. */
  optionalFilamentIdentity: boolean;
  /** Deleting a vendor in use detaches its filaments. FilaMan refuses. */
  vendorDetachment: boolean;
}

/** The version that FilaMan's Spoolman plugin always reports. */
const FILAMAN_VERSION = '1.0.0';

export function getCapabilities(serverVersion: string): Capabilities {
  const isFilaMan = serverVersion === FILAMAN_VERSION;
  const [major = 0, minor = 0] = serverVersion.split('.').map(Number);
  const isSpoolmanSince = (firstMinor: number): boolean =>
    !isFilaMan && (major > 0 || minor >= firstMinor);
  return {
    tags: isFilaMan || isSpoolmanSince(27),
    tagConflicts: isSpoolmanSince(27),
    extraFieldDefinitions: !isFilaMan,
    extraRemoval: {
      // From 0.22 to 0.25 a spool's map is merged, and `null` is not yet accepted.
      spool: !isFilaMan && (isSpoolmanSince(26) || !isSpoolmanSince(22)),
      filament: !isFilaMan,
      vendor: !isFilaMan,
    },
    multiColor: isFilaMan || isSpoolmanSince(19),
    alpha: !isFilaMan,
    emptyLocations: isSpoolmanSince(21),
    spoolDeletion: !isFilaMan,
    overuse: !isFilaMan,
    optionalFilamentIdentity: !isFilaMan,
    vendorDetachment: !isFilaMan,
  };
}
