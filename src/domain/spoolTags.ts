/**
 * A spool can hold tag UIDs in three fields: `lotNr`, the server's `tagUids` and `extra.card_uids`.
 * Every `uid` parameter is normalised (see `normalizeTagUid`).
 */
import { parseJson } from './jsonText';
import type { SpoolFields } from './recordFields';
import type { Spool } from './records';
import { normalizeTagUid } from './tagUid';

const UID_PREFIX = /^\s*card_uid:/i;
const COLON_SEPARATED_UID = /^\s*[0-9a-f]{2}(:[0-9a-f]{2}){3,}\s*$/i;
/** 7, 8 or 10 bytes with at least one letter. Shorter or all-digit values are common lot numbers. */
const UNAMBIGUOUS_UID = /^(?=.*[A-F])(.{14}|.{16}|.{20})$/;

function splitEntries(list: string | null): string[] {
  return list?.split(/[,;]/).filter((entry) => entry.trim() !== '') ?? [];
}

function parseEntry(entry: string): string | null {
  return normalizeTagUid(entry.replace(UID_PREFIX, ''));
}

function isUidEntry(entry: string): boolean {
  const uid = parseEntry(entry);
  if (uid === null) return false;
  if (UID_PREFIX.test(entry) || COLON_SEPARATED_UID.test(entry)) return true;
  // Hyphens and spaces are typical of lot numbers such as `2024-05-17-AB-0042`.
  return UNAMBIGUOUS_UID.test(uid) && uid.length === entry.trim().length;
}

function getCardUidList(spool: Spool): string | null {
  const value = parseJson(spool.extra.card_uids ?? 'null');
  return typeof value === 'string' ? value : null;
}

function containsUid(list: string | null, uid: string): boolean {
  return splitEntries(list).some((entry) => parseEntry(entry) === uid);
}

function removeUid(list: string | null, uid: string): string {
  return splitEntries(list)
    .filter((entry) => parseEntry(entry) !== uid)
    .join(',')
    .trim();
}

export function isUidInLotNr(spool: Spool, uid: string): boolean {
  return containsUid(spool.lotNr, uid);
}

export function isUidInServerTags(spool: Spool, uid: string): boolean {
  return spool.tagUids?.includes(uid) ?? false;
}

export function holdsUid(spool: Spool, uid: string): boolean {
  return (
    isUidInServerTags(spool, uid) ||
    isUidInLotNr(spool, uid) ||
    containsUid(getCardUidList(spool), uid)
  );
}

/** The spool's tags without duplicates. A lot number counts only if it can be nothing but a UID. */
export function listLinkedUids(spool: Spool): string[] {
  const entries = [
    ...splitEntries(spool.lotNr).filter(isUidEntry),
    ...(spool.tagUids ?? []),
    ...splitEntries(getCardUidList(spool)),
  ];
  return [...new Set(entries.flatMap((entry) => parseEntry(entry) ?? []))];
}

/** Every spool that holds `uid`, archived ones included. */
export function findUidHolders(spools: readonly Spool[], uid: string): Spool[] {
  // Tests the raw text first, so that only candidates pay for splitting and normalising.
  const candidatePattern = new RegExp([...uid].join('[\\s:-]*'), 'i');
  return spools.filter(
    (spool) =>
      (isUidInServerTags(spool, uid) ||
        candidatePattern.test(spool.lotNr ?? '') ||
        candidatePattern.test(spool.extra.card_uids ?? '')) &&
      holdsUid(spool, uid),
  );
}

/** The spools that a scanned tag opens: its active holders, or else its archived ones. */
export function matchSpoolsByUid(spools: readonly Spool[], uid: string): Spool[] {
  const holders = findUidHolders(spools, uid);
  const activeHolders = holders.filter((spool) => !spool.archived);
  return activeHolders.length > 0 ? activeHolders : holders;
}

/** The changes that remove `uid` from `lotNr` and `extra`, keeping their other entries. */
export function getUidRemovalChanges(spool: Spool, uid: string): Partial<SpoolFields> {
  const cardUidList = getCardUidList(spool);
  return {
    ...(isUidInLotNr(spool, uid) && { lotNr: removeUid(spool.lotNr, uid) || null }),
    // An emptied list is stored as "", because only recent Spoolman releases can remove a key.
    ...(containsUid(cardUidList, uid) && {
      extra: { ...spool.extra, card_uids: JSON.stringify(removeUid(cardUidList, uid)) },
    }),
  };
}
