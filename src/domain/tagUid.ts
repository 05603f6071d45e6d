/** Returns upper-case hex without separators (`04:a1` gives `04A1`), or `null` if `text` is not a UID. */
export function normalizeTagUid(text: string): string | null {
  const digits = text.replace(/[\s:-]/g, '').toUpperCase();
  return /^([0-9A-F]{2})+$/.test(digits) ? digits : null;
}
