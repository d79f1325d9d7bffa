// Feed records are checked with plain functions: a schema library is four times slower on Hermes.

export type JsonObject = Record<string, unknown>;

/** September 2001. Earlier timestamps are placeholders such as 86400 or year 0001. */
const MIN_EPOCH_SECONDS = 1e9;
/** As seconds this is the year 5138, so larger values are milliseconds. */
const MIN_EPOCH_MILLISECONDS = 1e11;
const RFC_3339 = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.\d+)?(Z|[+-]\d\d:\d\d)$/i;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns a number or a string as a string, and null for an empty string or any other type. */
export function readId(value: unknown): string | null {
  if (typeof value === 'string') return value === '' ? null : value;
  return typeof value === 'number' ? String(value) : null;
}

/** Returns NaN unless `value` is a number or a numeric string. */
export function readNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}

/** Returns a non-negative integer; 0 for a missing, negative or non-numeric value. */
export function readCount(value: unknown): number {
  const count = typeof value === 'number' ? value : readNumber(value);
  return count >= 1 && count < 1e9 ? count | 0 : 0;
}

/** A missing flag is true. */
export function readFlag(value: unknown): boolean {
  if (typeof value !== 'string') return value !== false && value !== 0;
  return value !== '0' && value.toLowerCase() !== 'false';
}

/** Returns whole epoch seconds, or null for a missing value or a placeholder. */
export function readTimestamp(value: unknown): number | null {
  const match = typeof value === 'string' ? RFC_3339.exec(value) : null;
  let seconds: number;
  if (match) {
    // Date.parse is specified only for fractions of exactly three digits, so none is passed.
    seconds = Date.parse(`${match[1]}T${match[2]}${match[3]!.toUpperCase()}`) / 1000;
  } else {
    const epoch = readNumber(value);
    seconds = Math.floor(epoch >= MIN_EPOCH_MILLISECONDS ? epoch / 1000 : epoch);
  }
  return seconds >= MIN_EPOCH_SECONDS && seconds < MIN_EPOCH_MILLISECONDS ? seconds : null;
}

/** Reads a string or a GBFS 3.0 `[{ text, language }]` array, with whitespace normalized. */
export function readText(value: unknown): string {
  if (!Array.isArray(value)) return readId(value)?.trim().replace(/\s+/g, ' ') ?? '';
  for (const translation of value) {
    const text = isJsonObject(translation) ? readText(readId(translation.text)) : '';
    if (text !== '') return text;
  }
  return '';
}
