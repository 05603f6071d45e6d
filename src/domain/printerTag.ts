/** A spool that is loaded into a printer has `[printer:<label>]` in its comment. */
import { MAX_COMMENT_LENGTH } from './limits';

const TAG = String.raw`\[printer:([^[\]]*)\]`;
const TAG_PATTERN = new RegExp(TAG, 'i');
/** Includes the one whitespace character that separates the tag from the text. */
const SEPARATED_TAG_PATTERN = new RegExp(String.raw`^${TAG}\s?|\s${TAG}(?=\s|$)|${TAG}`, 'gi');

export function getPrinterLabel(comment: string | null): string | null {
  return TAG_PATTERN.exec(comment ?? '')?.[1]?.trim() || null;
}

/** Returns the comment without the tag, or `null` if no text is left. */
export function getCommentText(comment: string | null): string | null {
  const text = comment?.replace(SEPARATED_TAG_PATTERN, '') ?? '';
  return text.trim() === '' ? null : text;
}

/** Returns `comment` with the tag of `label`, or without a tag if `label` is `null`. */
export function setPrinterLabel(comment: string | null, label: string | null): string | null {
  const text = getCommentText(comment);
  if (label === null) return text;
  const tag = `[printer:${label.trim()}]`;
  return text === null ? tag : `${text} ${tag}`;
}

/** Returns `text` followed by the tag that `comment` has. */
export function setCommentText(comment: string | null, text: string | null): string | null {
  return setPrinterLabel(text, getPrinterLabel(comment));
}

function isTooLong(comment: string | null): boolean {
  return (comment?.length ?? 0) > MAX_COMMENT_LENGTH;
}

export type PrinterLabelError = 'empty' | 'brackets' | 'tooLong';

/** `comment` is the spool's stored comment, whose length limit includes the tag. */
export function validatePrinterLabel(
  label: string,
  comment: string | null,
): PrinterLabelError | null {
  if (label.trim() === '') return 'empty';
  if (/[[\]]/.test(label)) return 'brackets';
  return isTooLong(setPrinterLabel(comment, label)) ? 'tooLong' : null;
}

export type CommentTextError = 'containsTag' | 'tooLong';

/** `comment` is the spool's stored comment, whose tag is appended to `text` on saving. */
export function validateCommentText(text: string, comment: string | null): CommentTextError | null {
  if (TAG_PATTERN.test(text)) return 'containsTag';
  return isTooLong(setCommentText(comment, text)) ? 'tooLong' : null;
}
