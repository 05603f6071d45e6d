/** Each step depends only on freshly fetched records, so a failed call can be repeated as it is. */
import { hasErrorCode, InventoryError } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import type { Spool, SpoolDetails } from '../domain/records';
import {
  findUidHolders,
  getUidRemovalChanges,
  holdsUid,
  isUidInServerTags,
} from '../domain/spoolTags';
import {
  getTagLinkQuestion,
  shouldStoreUidInLotNr,
  type TagLinkAnswers,
  type TagLinkQuestion,
} from '../domain/tagLinkQuestions';
import { refetchSpool, type RecordIdentity } from './recordAccess';

export interface TagLinkRequest {
  spool: RecordIdentity;
  /** Normalised, as `NfcClient` reports it. */
  uid: string;
  /** All cached spools. They are searched for other holders of `uid`. */
  cachedSpools: readonly Spool[];
  answers?: TagLinkAnswers;
}

export type TagLinkOutcome =
  /** Nothing was changed. Ask the user, then call again with the answer added. */
  | { kind: 'question'; question: TagLinkQuestion }
  | { kind: 'linked'; spool: Spool }
  /** The server's tags, where printers look, did not take the UID: FilaMan holds two per spool. */
  | { kind: 'missingFromServerTags'; spool: Spool }
  /** No field took the UID. Other holders keep it. */
  | { kind: 'notStored'; spool: Spool };

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'notFound')) return null;
  throw error;
}

/** The spools that the server finds by `uid` in their lot number or tags. A spool can repeat. */
export async function searchUidHolders(
  repository: InventoryRepository,
  uid: string,
  supportsTags: boolean,
): Promise<SpoolDetails[]> {
  const listings = await Promise.all([
    repository.listSpools({ lotNrUid: uid }),
    supportsTags ? repository.listSpools({ tagUid: uid }) : [],
  ]);
  return listings.flat();
}

/** The server is asked too, because the cache can be stale and FilaMan moves a UID silently. */
async function fetchOtherHolders(
  repository: InventoryRepository,
  spool: Spool,
  { uid, cachedSpools }: TagLinkRequest,
): Promise<Spool[]> {
  const cachedHolders = findUidHolders(cachedSpools, uid).filter(({ id }) => id !== spool.id);
  const candidates = await Promise.all([
    searchUidHolders(repository, uid, spool.tagUids !== null),
    ...cachedHolders.map(({ id }) => repository.getSpool(id).catch(ignoreNotFound)),
  ]);
  const holdersById = new Map<number, Spool>();
  for (const details of candidates.flat()) {
    if (details && holdsUid(details.spool, uid)) holdersById.set(details.spool.id, details.spool);
  }
  holdersById.delete(spool.id);
  return [...holdersById.values()];
}

/** Links before unlinking where the server allows it, so that a dropped link loses no old one. */
async function addServerTag(
  repository: InventoryRepository,
  spool: Spool,
  uid: string,
  holders: Spool[],
): Promise<void> {
  try {
    await repository.linkTag(spool.id, uid);
  } catch (error) {
    const owner = holders.find((holder) => isUidInServerTags(holder, uid));
    if (!hasErrorCode(error, 'conflict') || !owner) throw error;
    await repository.unlinkTag(owner.id, uid);
    await repository.linkTag(spool.id, uid);
  }
}

/** Removes `uid` from all three fields. Rejects with `refused` if the server still lists it. */
export async function unlinkSpoolTag(
  repository: InventoryRepository,
  identity: RecordIdentity,
  uid: string,
): Promise<Spool> {
  const spool = await refetchSpool(repository, identity);
  const changes = getUidRemovalChanges(spool, uid);
  if (Object.keys(changes).length > 0) await repository.updateSpool(spool.id, changes);
  if (isUidInServerTags(spool, uid)) await repository.unlinkTag(spool.id, uid);

  const storedSpool = await refetchSpool(repository, identity);
  if (holdsUid(storedSpool, uid)) {
    throw new InventoryError('refused', `Spool ${spool.id} still holds UID ${uid} after unlinking`);
  }
  return storedSpool;
}

/** Rejects with `conflict`, with nothing changed, if the UID is linked to a filament. */
export async function linkSpoolTag(
  repository: InventoryRepository,
  request: TagLinkRequest,
): Promise<TagLinkOutcome> {
  const { uid, answers = {} } = request;
  const spool = await refetchSpool(repository, request.spool);
  const holders = await fetchOtherHolders(repository, spool, request);
  const question = getTagLinkQuestion(spool, uid, holders, answers);
  if (question) return { kind: 'question', question };

  const supportsTags = spool.tagUids !== null;
  if (supportsTags && !isUidInServerTags(spool, uid)) {
    await addServerTag(repository, spool, uid, holders);
  }
  if (shouldStoreUidInLotNr(spool, uid, answers)) {
    await repository.updateSpool(spool.id, { lotNr: uid });
  }

  const storedSpool = await refetchSpool(repository, spool);
  if (!holdsUid(storedSpool, uid)) return { kind: 'notStored', spool: storedSpool };
  for (const holder of holders) await unlinkSpoolTag(repository, holder, uid).catch(ignoreNotFound);

  const isComplete = !supportsTags || isUidInServerTags(storedSpool, uid);
  return { kind: isComplete ? 'linked' : 'missingFromServerTags', spool: storedSpool };
}
