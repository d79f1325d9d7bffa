import { foldText } from '@/lib/fold-text';

/** Text without case, accents, punctuation or spaces: "Nàpols, 82" becomes "napols82". */
export interface SearchKey {
  text: string;
  /** The index in `text` at which each word starts, followed by the length of `text`. */
  boundaries: number[];
}

/** A run of letters or a run of digits, so "w4" and "W 4" have the same words. */
const WORD_PATTERN = /\p{L}+|\p{N}+/gu;

export function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

export function buildSearchKey(source: string): SearchKey {
  let text = '';
  const boundaries = [0];
  for (const word of splitWords(source)) {
    text += word;
    boundaries.push(text.length);
  }
  return { text, boundaries };
}

/** Makes "#7", "07" and "7" equal. Returns an empty string for text without letters or digits. */
export function buildIdentifierKey(identifier: string): string {
  return splitWords(identifier)
    .join('')
    .replace(/^0+(?=\d)/, '');
}
