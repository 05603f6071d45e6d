import type { Spool } from './records';
import { isUidInLotNr } from './spoolTags';

export interface LotNrQuestion {
  kind: 'replaceLotNr';
  lotNr: string;
  /** True on servers with tags, where the link does not need the lot number. */
  canKeep: boolean;
}

export interface MoveTagQuestion {
  kind: 'moveTag';
  holders: Spool[];
}

export type TagLinkQuestion = LotNrQuestion | MoveTagQuestion;

/** Each answer names what the user saw, so it does not cover a value that has changed since. */
export interface TagLinkAnswers {
  /** The lot number that may be replaced. */
  replacedLotNr?: string;
  keepsLotNr?: boolean;
  /** The spools from which the UID may be removed. */
  movedFromIds?: readonly number[];
}

export function shouldStoreUidInLotNr(spool: Spool, uid: string, answers: TagLinkAnswers): boolean {
  const isLotNrKept = answers.keepsLotNr && spool.tagUids !== null;
  return !isLotNrKept && !isUidInLotNr(spool, uid);
}

/**
 * The next question to ask before `uid` is linked to `spool`, or `null` if none is open.
 * `holders` are the spools that hold `uid` (see `findUidHolders`).
 */
export function getTagLinkQuestion(
  spool: Spool,
  uid: string,
  holders: readonly Spool[],
  answers: TagLinkAnswers = {},
): TagLinkQuestion | null {
  const otherHolders = holders.filter(({ id }) => id !== spool.id);
  if (otherHolders.some(({ id }) => !answers.movedFromIds?.includes(id))) {
    return { kind: 'moveTag', holders: otherHolders };
  }
  const { lotNr } = spool;
  if (!lotNr?.trim() || lotNr === answers.replacedLotNr) return null;
  if (!shouldStoreUidInLotNr(spool, uid, answers)) return null;
  return { kind: 'replaceLotNr', lotNr, canKeep: spool.tagUids !== null };
}

/** Returns `answers` with consent to `question`: move the tag, or replace the lot number. */
export function confirmTagLinkQuestion(
  answers: TagLinkAnswers,
  question: TagLinkQuestion,
): TagLinkAnswers {
  return question.kind === 'moveTag'
    ? { ...answers, movedFromIds: question.holders.map(({ id }) => id) }
    : { ...answers, replacedLotNr: question.lotNr };
}
