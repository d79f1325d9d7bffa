import { readCount, readFlag, readId, readText, readTimestamp } from '@/lib/gbfs/feed-values';

test.each([
  [213688169, '213688169'],
  [0, '0'],
  ['a1', 'a1'],
  ['', null],
  [null, null],
  [{}, null],
])('reads the id %j as %j', (value, expected) => {
  expect(readId(value)).toBe(expected);
});

test.each([true, 1, 'true', '1', undefined, null])('reads the flag %j as true', (value) => {
  expect(readFlag(value)).toBe(true);
});

test.each([false, 0, 'false', 'False', '0'])('reads the flag %j as false', (value) => {
  expect(readFlag(value)).toBe(false);
});

test.each([
  [7, 7],
  ['7', 7],
  [2.9, 2],
  [null, 0],
  [undefined, 0],
  [-1, 0],
  ['many', 0],
  ['Infinity', 0],
])('reads the count %j as %j', (value, expected) => {
  expect(readCount(value)).toBe(expected);
});

test.each([
  1700000000,
  1700000000.9,
  '1700000000',
  1700000000999,
  '2023-11-14T22:13:20Z',
  '2023-11-14t22:13:20z',
  '2023-11-14T22:13:20.9Z',
  '2023-11-14T23:13:20.123456789+01:00',
])('reads the timestamp %j as whole epoch seconds', (value) => {
  expect(readTimestamp(value)).toBe(1700000000);
});

test.each([undefined, null, '', 0, 86400, '0001-01-01T00:00:00Z', '2023-19-99T00:00:00Z', 1e300])(
  'reads the timestamp %j as unknown',
  (value) => {
    expect(readTimestamp(value)).toBeNull();
  },
);

test('trims text and collapses its whitespace', () => {
  expect(readText(' Fort York \u00a0Blvd\n')).toBe('Fort York Blvd');
});

test('reads the first translation that has text', () => {
  const translations = [{ text: ' ', language: 'en' }, null, { text: 'Gare', language: 'fr' }];
  expect(readText(translations)).toBe('Gare');
});
