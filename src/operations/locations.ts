import { hasErrorCode, InventoryError } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import { type LocationNameError, validateLocationName } from '../domain/locationName';
import type { Spool } from '../domain/records';
import type { RecordIdentity } from './recordAccess';
import { moveSpool } from './spools';
import { captureError, confirmWrite } from './writeConfirmation';

interface InvalidName {
  kind: 'invalidName';
  reason: LocationNameError;
}

/** After an unknown outcome, `isApplied` decides from the current list of locations. */
async function confirmLocationWrite(
  repository: InventoryRepository,
  write: Promise<void>,
  isApplied: (locations: string[]) => boolean,
): Promise<void> {
  await confirmWrite(write, async () =>
    isApplied(await repository.listLocations()) ? undefined : null,
  );
}

/** Prefers the exact name. FilaMan treats names that differ only in case as one location. */
function findLocation(locations: string[], name: string): string | undefined {
  if (locations.includes(name)) return name;
  return locations.find((location) => location.toLowerCase() === name.toLowerCase());
}

export type AddLocationOutcome =
  | InvalidName
  /** `spoolsRequired`: the server cannot store an empty location; continue with `moveSpools`. */
  | { kind: 'added' | 'exists' | 'spoolsRequired'; name: string };

export async function addLocation(
  repository: InventoryRepository,
  typedName: string,
): Promise<AddLocationOutcome> {
  const reason = validateLocationName(typedName);
  if (reason !== null) return { kind: 'invalidName', reason };

  const name = typedName.trim();
  const existingName = findLocation(await repository.listLocations(), name);
  if (existingName !== undefined) return { kind: 'exists', name: existingName };
  try {
    const isListed = (locations: string[]): boolean => locations.includes(name);
    await confirmLocationWrite(repository, repository.addLocation(name), isListed);
    return { kind: 'added', name };
  } catch (error) {
    if (hasErrorCode(error, 'unsupported')) return { kind: 'spoolsRequired', name };
    throw error;
  }
}

export type RenameLocationOutcome =
  | InvalidName
  | { kind: 'unchanged' }
  /** The server no longer lists the old name, and nothing was sent. */
  | { kind: 'notFound' }
  /** `name` exists and nothing was sent. Resend with `allowsMerge` once the user confirms. */
  | { kind: 'mergeRequired'; name: string }
  /** FilaMan keeps listing the old, now empty location after a merge. */
  | { kind: 'renamed'; name: string; isOldNameListed: boolean };

interface RenameOptions {
  allowsMerge?: boolean;
  /** An earlier attempt had an unknown outcome, which explains a missing old name. */
  isResend?: boolean;
}

export async function renameLocation(
  repository: InventoryRepository,
  oldName: string,
  typedName: string,
  { allowsMerge = false, isResend = false }: RenameOptions = {},
): Promise<RenameLocationOutcome> {
  const reason = validateLocationName(typedName);
  if (reason !== null) return { kind: 'invalidName', reason };

  if (typedName.trim() === oldName) return { kind: 'unchanged' };

  const locations = await repository.listLocations();
  const otherLocations = locations.filter((location) => location !== oldName);
  const existingName = findLocation(otherLocations, typedName.trim());
  const name = existingName ?? typedName.trim();
  const isRenamed = (names: string[]): boolean => names.includes(name) && !names.includes(oldName);
  if (isResend && isRenamed(locations)) return { kind: 'renamed', name, isOldNameListed: false };
  // Spoolman answers the rename of an unknown location with 200.
  if (!locations.includes(oldName)) return { kind: 'notFound' };
  if (existingName !== undefined && !allowsMerge) return { kind: 'mergeRequired', name };

  await confirmLocationWrite(repository, repository.renameLocation(oldName, name), isRenamed);
  const isOldNameListed = (await repository.listLocations()).includes(oldName);
  return { kind: 'renamed', name, isOldNameListed };
}

export type DeleteLocationOutcome =
  /** `keptByServer`: the location is empty, but this server cannot delete locations. */
  | { kind: 'deleted' | 'keptByServer' }
  /** `spools` includes archived ones. */
  | { kind: 'inUse'; spools: Spool[] };

export async function deleteLocation(
  repository: InventoryRepository,
  name: string,
): Promise<DeleteLocationOutcome> {
  const spools = (await repository.listSpools({ location: name })).map(({ spool }) => spool);
  if (spools.length > 0) return { kind: 'inUse', spools };
  try {
    const isDeleted = (locations: string[]): boolean => !locations.includes(name);
    await confirmLocationWrite(repository, repository.deleteLocation(name), isDeleted);
    return { kind: 'deleted' };
  } catch (error) {
    if (hasErrorCode(error, 'unsupported')) return { kind: 'keptByServer' };
    throw error;
  }
}

export type MoveSpoolsOutcome =
  | { kind: 'moved'; movedIds: number[] }
  /** `error` is the last one, or `null` if the server accepted a location without keeping it. */
  | { kind: 'incomplete'; movedIds: number[]; unmovedIds: number[]; error: InventoryError | null };

/** Continues past a spool that no longer exists, and stops at any other error. */
export async function moveSpools(
  repository: InventoryRepository,
  spools: RecordIdentity[],
  location: string | null,
): Promise<MoveSpoolsOutcome> {
  const movedIds = new Set<number>();
  let error: InventoryError | null = null;
  for (const spool of spools) {
    const result = await captureError(moveSpool(repository, spool, location));
    if (result instanceof InventoryError) {
      error = result;
      if (result.code !== 'notFound') break;
    } else if (result.unstoredFields.length === 0) {
      movedIds.add(spool.id);
    }
  }
  const unmovedIds = spools.map(({ id }) => id).filter((id) => !movedIds.has(id));
  if (unmovedIds.length === 0) return { kind: 'moved', movedIds: [...movedIds] };
  return { kind: 'incomplete', movedIds: [...movedIds], unmovedIds, error };
}
