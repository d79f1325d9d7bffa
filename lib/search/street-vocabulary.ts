/** Maps a folded word to its abbreviations in station names, the most common first. */
type Abbreviations = Record<string, string[]>;

const STREET_TYPE_ABBREVIATIONS: Abbreviations = {
  avenida: ['av', 'avda'],
  avenue: ['ave', 'av'],
  avinguda: ['av', 'avda'],
  boulevard: ['bd', 'blvd', 'boul'],
  calle: ['c'],
  carrer: ['c'],
  carretera: ['ctra'],
  drive: ['dr'],
  parkway: ['pkwy'],
  paseo: ['pg', 'po'],
  passatge: ['ptge'],
  passeig: ['pg'],
  placa: ['pl'],
  place: ['pl'],
  plaza: ['pl', 'pza'],
  rambla: ['rbla'],
  road: ['rd'],
  ronda: ['rda'],
  rue: [],
  square: ['sq'],
  street: ['st'],
  travessera: ['trav'],
};

const ABBREVIATIONS = Object.entries({
  ...STREET_TYPE_ABBREVIATIONS,
  doctor: ['dr'],
  east: ['e'],
  north: ['n'],
  saint: ['st'],
  sainte: ['ste'],
  sant: ['st'],
  santa: ['sta'],
  south: ['s'],
  west: ['w'],
});

const STREET_TYPES = new Set(Object.entries(STREET_TYPE_ABBREVIATIONS).flat(2));

const PARTICLES = new Set('and at d de del dels des du el et i l la le les of the y'.split(' '));

/** Shorter prefixes, such as "car" or "pla", start too many unrelated names. */
const MIN_PREFIX_LENGTH = 4;

/** Returns the other ways to write `word`: "pg" for "passeig" or "passe", "passeig" for "pg". */
export function listAlternativeSpellings(word: string): string[] {
  const spellings = ABBREVIATIONS.flatMap(([fullWord, abbreviations]) => {
    if (abbreviations.includes(word)) return [fullWord, ...abbreviations];
    return word.length >= MIN_PREFIX_LENGTH && fullWord.startsWith(word) ? abbreviations : [];
  });
  return [...new Set(spellings)].filter((spelling) => spelling !== word);
}

/** Returns the usual abbreviation of `word`, or `word` when it has none. */
export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.find(([fullWord]) => fullWord === word)?.[1][0] ?? word;
}

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

/** True for the articles, prepositions and conjunctions that station names tend to omit. */
export function isParticle(word: string): boolean {
  return PARTICLES.has(word);
}
