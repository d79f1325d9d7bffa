/** Articles, prepositions and conjunctions of Catalan, Spanish, French, Italian and English. */
const PARTICLES = new Set(
  'de del dels la les el els los las i y en amb du des le et sur aux di della dei of the and'.split(
    ' ',
  ),
);
/** Particles that lose their vowel before an apostrophe: "d'Urgell", "l'Olla". */
const ELIDED_PARTICLES = new Set(['d', 'l']);
/** 2 to 39. Larger numerals are indistinguishable from words such as "DI" and "MIL". */
const ROMAN_NUMERAL = /^(?=..)X{0,3}(?:IX|IV|V?I{0,3})$/;
/** The middle dot of "PARAL·LEL", which operators also type as a period, is part of the word. */
const WORD = /(?:L\.L|[\p{L}\p{M}\d·])+/gu;
const APOSTROPHE = /['’´`]/;
/** A particle that follows one of these starts a name of its own: "Pg. Colom (Les Rambles)". */
const NAME_START = /(?:^|[(|,]|\s[/-])\s*$/;
/** A lowercase note does not make the address mixed-case: "C/ BRUC, 103 (xamfrà)". */
const ADDRESS_WITH_NOTE = /^(.*\d)( \([a-z].*)$/;
/** Nor does an accented letter that was typed in lowercase: "PG. MARíTIM". */
const STRAY_LOWERCASE_ACCENT = /([A-Z])[à-ÿ](?=[A-Z])/g;

function convertWord(word: string, offset: number, name: string): string {
  if (/\d/.test(word) || ROMAN_NUMERAL.test(word)) return word;
  const lowercase = word.toLowerCase();
  const before = name.slice(0, offset);
  const after = name.slice(offset + word.length);
  if (lowercase === 's' && APOSTROPHE.test(before.slice(-1))) return lowercase;

  const isParticle = APOSTROPHE.test(after.charAt(0))
    ? ELIDED_PARTICLES.has(lowercase)
    : PARTICLES.has(lowercase) && /^[\s-]+\p{L}/u.test(after);
  if (isParticle && !NAME_START.test(before)) return lowercase;
  return word.charAt(0) + lowercase.slice(1);
}

function isAllCapitals(text: string): boolean {
  const capitals = text.replace(STRAY_LOWERCASE_ACCENT, '$1');
  return capitals === capitals.toUpperCase();
}

/** Converts an all-capitals name to title case and returns any other name unchanged. */
export function normalizeNameCase(name: string): string {
  const [, address = name, note = ''] = ADDRESS_WITH_NOTE.exec(name) ?? [];
  return isAllCapitals(address) ? address.replace(WORD, convertWord) + note : name;
}
