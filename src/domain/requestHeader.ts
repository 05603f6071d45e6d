/** Both functions ignore surrounding whitespace; callers store the trimmed text. */

export type HeaderError = 'empty' | 'lineBreak' | 'invalidCharacter';

/** A token as defined by RFC 9110. */
const NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
/** Android's HTTP client rejects every character outside printable ASCII and tab. */
const VALUE_PATTERN = /^[\t\x20-\x7e]+$/;

function validateHeaderText(text: string, pattern: RegExp): HeaderError | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return 'empty';
  if (/[\r\n]/.test(trimmedText)) return 'lineBreak';
  return pattern.test(trimmedText) ? null : 'invalidCharacter';
}

export function validateHeaderName(name: string): HeaderError | null {
  return validateHeaderText(name, NAME_PATTERN);
}

export function validateHeaderValue(value: string): HeaderError | null {
  return validateHeaderText(value, VALUE_PATTERN);
}
