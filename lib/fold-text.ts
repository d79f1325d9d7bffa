/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/** Removes case and accents, so that "Skøyen" equals "skoyen" and "Plaça" equals "PLACA". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[æœøßđłı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
