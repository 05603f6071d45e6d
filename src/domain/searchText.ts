const NON_ASCII = /[^\u0000-\u007f]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', æ: 'ae', œ: 'oe' };
const REPLACED_LETTERS = /[ßøłæœ]/g;

/** Lower case without accents: the form in which text is searched and sorted. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (!NON_ASCII.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function splitSearchWords(query: string): string[] {
  return foldText(query)
    .replace(/#\s+/g, '#')
    .split(/\s+/)
    .filter((word) => word !== '');
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function sortByName<Item>(items: Iterable<Item>, getName: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, sortKey: foldText(getName(item)) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
