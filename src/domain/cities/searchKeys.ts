import {deburr} from 'lodash-es';

// The list's script and the search both use these, so that keys and queries agree.

/** Each expansion keeps its first letter, which `searchCities` relies on. */
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

/** Splits `text` into lower-case ASCII words, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return (
    deburr(text.normalize('NFD').toLowerCase())
      // The Azerbaijani schwa has no decomposition.
      .replace(/ə/g, 'a')
      .replace(/['‘’`]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/**
 * Joins `words` without spaces. The last word is never expanded, because it
 * may be incomplete: "st" also starts "Stockholm".
 */
export function createNameKey(words: string[]): string {
  return words
    .map((word, index) =>
      index < words.length - 1 ? (ABBREVIATIONS.get(word) ?? word) : word,
    )
    .join('');
}

/** Puts a space before each word, so that a substring test finds word prefixes. */
export function createAreaKey(words: string[]): string {
  return words.map(word => ` ${word}`).join('');
}
