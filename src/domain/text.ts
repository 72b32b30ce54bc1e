import {countGraphemes} from 'unicode-segmenter/grapheme';

/** Zero-width spaces, direction marks and joiners, which render as nothing on their own. */
const INVISIBLE_TEXT = /^(?:\s|[\u200B-\u200F]|\u2060)*$/;

/** Composes accents, trims, and collapses each run of white space to one space. */
export function normalizeText(text: string): string {
  return INVISIBLE_TEXT.test(text)
    ? ''
    : text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts the grapheme clusters of the normalized `text`, so an emoji counts as one. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}
