import { findFamiliesByWord, type ColorFamily } from './colorFamily';
import type { FilamentEntry, SpoolEntry } from './entries';
import { splitSearchWords } from './searchText';

const ID_WORD = /^#?(\d+)$/;

/**
 * Keeps the entries that match every word of `query`, by text, colour family or id.
 * `#12` and `12` both match id 12; only `12` also matches numbers inside the text.
 */
function searchEntries<Entry extends FilamentEntry>(
  entries: Entry[],
  query: string,
  getId: (entry: Entry) => number,
): Entry[] {
  let matches = entries;
  for (const word of splitSearchWords(query)) {
    if (word === '#') continue;
    const idDigits = ID_WORD.exec(word)?.[1];
    const id = idDigits === undefined ? null : Number(idDigits);
    const searchesText = id === null || !word.startsWith('#');
    const families = findFamiliesByWord(word);
    const isSearchedFamily = (family: ColorFamily): boolean => families.includes(family);

    matches = matches.filter(
      (entry) =>
        (searchesText && entry.searchText.includes(word)) ||
        (id !== null && getId(entry) === id) ||
        (families.length > 0 && entry.colorFamilies.some(isSearchedFamily)),
    );
  }
  return matches;
}

export function searchSpools(entries: SpoolEntry[], query: string): SpoolEntry[] {
  return searchEntries(entries, query, (entry) => entry.spool.id);
}

export function searchFilaments<Entry extends FilamentEntry>(
  entries: Entry[],
  query: string,
): Entry[] {
  return searchEntries(entries, query, (entry) => entry.filament.id);
}
