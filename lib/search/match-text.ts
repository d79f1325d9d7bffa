import { foldText } from '@/lib/fold-text';
import { buildSearchKey, type SearchKey } from './search-key';
import type { Criterion, Pattern, SearchQuery } from './search-query';

/** Indexes into the text of a `SearchKey`; `end` is exclusive. */
interface Range {
  start: number;
  end: number;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

function isAllowedRange({ boundaries }: SearchKey, pattern: Pattern, range: Range): boolean {
  const startsWord = boundaries.includes(range.start);
  const spansWords = boundaries.some((index) => index > range.start && index < range.end);
  if (!startsWord) {
    const { wordEndLength } = pattern;
    if (wordEndLength !== undefined) return boundaries.includes(range.start + wordEndLength);
    return pattern.canStartMidWord && !spansWords;
  }
  if (spansWords && !pattern.canSpanWords) return false;
  return !pattern.isWholeWord || boundaries.includes(range.end);
}

function findTerm(key: SearchKey, patterns: Pattern[]): Range | null {
  for (const pattern of patterns) {
    let start = key.text.indexOf(pattern.text);
    while (start >= 0) {
      const range = { start, end: start + pattern.text.length };
      if (isAllowedRange(key, pattern, range)) return range;
      start = key.text.indexOf(pattern.text, start + 1);
    }
  }
  return null;
}

export function matchesCriterion(key: SearchKey, criterion: Criterion): boolean {
  for (const patterns of criterion) {
    if (!findTerm(key, patterns)) return false;
  }
  return true;
}

function findRanges(text: string, query: SearchQuery): Range[] {
  const key = buildSearchKey(text);
  const criterion = query.criteria.find((candidate) => matchesCriterion(key, candidate));
  return criterion?.flatMap((patterns) => findTerm(key, patterns) ?? []) ?? [];
}

export function matchesQuery(text: string, query: SearchQuery): boolean {
  return findRanges(text, query).length > 0;
}

/** Splits `text` into the runs that `query` matches and the runs between them. */
export function splitByMatch(text: string, query: SearchQuery): TextSegment[] {
  const ranges = findRanges(text, query);
  const segments: TextSegment[] = [];
  let keyIndex = 0;

  for (const character of text) {
    const nextKeyIndex = keyIndex + buildSearchKey(character).text.length;
    // Punctuation has no length in the key, so it matches only strictly inside a range.
    const isMatch = ranges.some(({ start, end }) => start < nextKeyIndex && keyIndex < end);
    const isCombiningMark = foldText(character) === '';
    const lastSegment = segments.at(-1);
    if (lastSegment && (lastSegment.isMatch === isMatch || isCombiningMark)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    keyIndex = nextKeyIndex;
  }
  return segments;
}
