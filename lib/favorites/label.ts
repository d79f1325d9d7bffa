import { foldText } from '@/lib/fold-text';

/** In Unicode code points, so that a character outside the BMP counts once. */
export const MAX_LABEL_LENGTH = 40;

export type LabelError = 'empty' | 'tooLong' | 'duplicate';

/** Control characters, the zero-width space, the word joiner and directional overrides. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200b\u2060\u202a-\u202e]/gu;

/** Trims `text`, reduces each run of whitespace to one space and removes invisible characters. */
export function normalizeLabel(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

export function getLabelLength(text: string): number {
  return Array.from(normalizeLabel(text)).length;
}

/** Ignores case, accents and spacing, none of which a voice assistant transcribes reliably. */
export function areLabelsEqual(first: string, second: string): boolean {
  return foldText(normalizeLabel(first)) === foldText(normalizeLabel(second));
}

/** A station label is optional and need not be unique, so only its length is limited. */
export function validateStationLabel(text: string): LabelError | null {
  return getLabelLength(text) > MAX_LABEL_LENGTH ? 'tooLong' : null;
}

export function validateAddressLabel(
  text: string,
  usedLabels: readonly string[],
): LabelError | null {
  const length = getLabelLength(text);
  if (length === 0) return 'empty';
  if (length > MAX_LABEL_LENGTH) return 'tooLong';
  return usedLabels.some((label) => areLabelsEqual(label, text)) ? 'duplicate' : null;
}

/** Returns `label`, or "<label> 2", "<label> 3" and so on when `usedLabels` contains it. */
export function makeLabelUnique(label: string, usedLabels: readonly string[]): string {
  let candidate = label;
  for (let number = 2; validateAddressLabel(candidate, usedLabels) === 'duplicate'; number += 1) {
    const suffix = ` ${number}`;
    const prefix = Array.from(label).slice(0, MAX_LABEL_LENGTH - suffix.length);
    candidate = normalizeLabel(prefix.join('') + suffix);
  }
  return candidate;
}
