import { buildIdentifierKey, splitWords } from './search-key';
import {
  abbreviateWord,
  isParticle,
  isStreetType,
  listAlternativeSpellings,
} from './street-vocabulary';

export const MIN_QUERY_LENGTH = 2;
/** Longer input is truncated. It fits a full postal address or a UUID. */
export const MAX_QUERY_LENGTH = 100;

/** A shorter term does not span words, so "cal" does not find "C/ Almogàvers". */
const MIN_SPANNING_LENGTH = 5;
/** In a query of several words, a shorter term has to start a word. */
const MIN_INFIX_LENGTH = 3;

/** "No. 218", "n.º 218", "n° 218" and "núm. 218", as rows show a station number. */
const NUMBER_PREFIX_PATTERN = /^n(\.?[oº°]|[uú]m)\.?\s*(?=\d)/i;
/** The suffix of "1st" and "42nd", which New York's station names omit. */
const ORDINAL_SUFFIX_PATTERN = /(\d)(st|nd|rd|th)\b/gi;

/** A string to find in a `SearchKey`, and where it may occur. */
export interface Pattern {
  text: string;
  canStartMidWord: boolean;
  canSpanWords: boolean;
  isWholeWord: boolean;
  /** Lets `text` start mid-word where that many of its characters end the word. */
  wordEndLength?: number;
}

/** Matches a key that contains, for every term, any one of the term's patterns. */
export type Criterion = Pattern[][];

export interface SearchQuery {
  identifier: string;
  /** From the closest kind of match to the loosest. None is empty. */
  criteria: Criterion[];
}

const isNumber = (word: string): boolean => /^\d/.test(word);

/** Truncates `input` to `MAX_QUERY_LENGTH` and collapses its whitespace. */
export function normalizeQuery(input: string): string {
  return input.slice(0, MAX_QUERY_LENGTH).replace(/\s+/g, ' ').trim();
}

/** Returns null for input shorter than `MIN_QUERY_LENGTH` or without a letter or digit. */
export function parseQuery(input: string): SearchQuery | null {
  const text = normalizeQuery(input);
  const identifier = buildIdentifierKey(text.replace(NUMBER_PREFIX_PATTERN, ''));
  if (text.length < MIN_QUERY_LENGTH || identifier === '') return null;
  return { identifier, criteria: buildCriteria(text) };
}

function buildCriteria(text: string): Criterion[] {
  const typedWords = splitWords(text);
  // "#7" is an identifier only: one character would match most names.
  if (typedWords.join('').length < MIN_QUERY_LENGTH) return [];

  const words = splitWords(text.replace(ORDINAL_SUFFIX_PATTERN, '$1')).filter(
    (word) => !isParticle(word),
  );
  // A trailing number may be incomplete, so "carrer napols 8" finds "C/ Nàpols, 82".
  const partialNumber = /\d$/.test(text) ? words.at(-1) : undefined;
  const phrases = [buildPhrasePattern(typedWords)];
  // "5th avenue" is the phrase "5 Ave", which ranks before "46 Ave & 5 St".
  const abbreviatedPhrase = buildPhrasePattern(words.map(abbreviateWord));
  if (words.length > 1 && abbreviatedPhrase.text !== typedWords.join('')) {
    phrases.push({ ...abbreviatedPhrase, isWholeWord: partialNumber === undefined });
  }

  const criteria = [[phrases]];
  if (words.some((word) => word.length >= MIN_QUERY_LENGTH || isNumber(word))) {
    criteria.push(buildWordCriterion(words, partialNumber));
  }
  // Many station names omit "carrer", "rue" or "avenue".
  const nameWords = words.filter((word) => !isStreetType(word));
  if (nameWords.length < words.length && nameWords.join('').length >= MIN_INFIX_LENGTH) {
    criteria.push(buildWordCriterion(nameWords, partialNumber));
  }
  // "nt Antoni" finds "Sant Antoni", but "5 ave" is not a part of "25 Ave".
  const [firstWord = ''] = typedWords;
  if (typedWords.length > 1 && !isNumber(firstWord)) {
    criteria.push([[{ ...buildPhrasePattern(typedWords), wordEndLength: firstWord.length }]]);
  }
  return criteria;
}

/** Orders the terms by their number of spellings, so that most names fail on the cheapest. */
function buildWordCriterion(words: string[], partialNumber: string | undefined): Criterion {
  return words
    .map((word) => buildWordPatterns(word, word === partialNumber))
    .sort((a, b) => a.length - b.length);
}

function buildPhrasePattern(words: string[]): Pattern {
  const text = words.join('');
  const isOneWord = words.length === 1;
  const canSpanWords = !isOneWord || text.length >= MIN_SPANNING_LENGTH;
  return { text, canStartMidWord: isOneWord, canSpanWords, isWholeWord: false };
}

function buildWordPatterns(word: string, isPartial: boolean): Pattern[] {
  const typedPattern = {
    text: word,
    canStartMidWord: !isNumber(word) && word.length >= MIN_INFIX_LENGTH,
    canSpanWords: !isNumber(word) && word.length >= MIN_SPANNING_LENGTH,
    isWholeWord: isNumber(word) && !isPartial,
  };
  const alternativePatterns = listAlternativeSpellings(word).map((text) => ({
    text,
    canStartMidWord: false,
    canSpanWords: false,
    isWholeWord: true,
  }));
  return [typedPattern, ...alternativePatterns];
}
