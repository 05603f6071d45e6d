import type { InventoryRepository } from '../domain/inventoryRepository';
import {
  deleteLocation,
  type DeleteLocationOutcome,
  moveSpools,
  type MoveSpoolsOutcome,
  renameLocation,
} from './locations';

export type MoveAndDeleteOutcome =
  DeleteLocationOutcome | Extract<MoveSpoolsOutcome, { kind: 'incomplete' }> | { kind: 'notFound' };

/** Moves every spool of `name`, archived ones included, to `target` and then deletes `name`. */
export async function moveAndDeleteLocation(
  repository: InventoryRepository,
  name: string,
  target: string | null,
): Promise<MoveAndDeleteOutcome> {
  if (target === null) {
    if (!(await repository.listLocations()).includes(name)) return { kind: 'notFound' };
    const spools = (await repository.listSpools({ location: name })).map(({ spool }) => spool);
    const outcome = await moveSpools(repository, spools, null);
    if (outcome.kind === 'incomplete') return outcome;
  } else {
    // A rename moves any number of spools with one request. If it declines `target`, the spools
    // stay and `deleteLocation` reports them.
    const outcome = await renameLocation(repository, name, target, { allowsMerge: true });
    if (outcome.kind === 'notFound') return outcome;
  }
  return deleteLocation(repository, name);
}
