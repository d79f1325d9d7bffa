import * as fc from 'fast-check';
import { splitByMatch } from '@/lib/search/match-text';
import { parseQuery } from '@/lib/search/search-query';

function bracketMatches(name: string, query: string) {
  return splitByMatch(name, parseQuery(query)!)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

test.each([
  ['valen', '[Valèn]cia, 284'],
  ['parallel', 'Av. [Paral·lel], 54'],
  ['napols 82', 'C/ [Nàpols, 82]'],
  ['82 napols', 'C/ [Nàpols], [82]'],
  ['5th avenue', 'E 48 St & [5 Ave]'],
  ['coeur', 'Sacré-[Cœur] Nord'],
  ['vale', '[Vale\u0300]ncia'],
  ['gym', '🏋️ [Gym]'],
  ['#218', 'Balmes, 72'],
])('"%s" highlights %s', (query, expected) => {
  expect(bracketMatches(expected.replace(/[[\]]/g, ''), query)).toBe(expected);
});

test('the segments of arbitrary text concatenate to that text', () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 20 });
  fc.assert(
    fc.property(anyText, anyText, (prefix, suffix) => {
      const name = `${prefix} bruc${suffix}`;
      const segments = splitByMatch(name, parseQuery(`bruc${suffix}`)!);
      expect(segments.map(({ text }) => text).join('')).toBe(name);
    }),
    { seed: 6, numRuns: 300 },
  );
});
