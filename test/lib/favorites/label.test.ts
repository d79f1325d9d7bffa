import * as fc from 'fast-check';
import {
  areLabelsEqual,
  makeLabelUnique,
  normalizeLabel,
  validateAddressLabel,
  validateStationLabel,
} from '@/lib/favorites/label';

describe('normalizeLabel', () => {
  it.each([
    ['trims', '  Home\u00a0', 'Home'],
    ['reduces whitespace', 'My\n\tgym', 'My gym'],
    ['removes invisible characters', '\u202eHo\u200bme\u0000', 'Home'],
    ['composes accents', 'Cafe\u0301', 'Café'],
    ['keeps the joiners of an emoji', '👩‍🎓', '👩‍🎓'],
  ])('%s', (_, text, expected) => {
    expect(normalizeLabel(text)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(normalizeLabel(normalizeLabel(text))).toBe(normalizeLabel(text));
      }),
      { seed: 5 },
    );
  });
});

describe('areLabelsEqual', () => {
  it.each([
    ['École', 'ECOLE'],
    ['Skøyen', 'skoyen'],
    ['Дом', 'ДОМ'],
    ['My gym', ' my  gym '],
  ])('equates %j and %j', (first, second) => {
    expect(areLabelsEqual(first, second)).toBe(true);
  });

  it.each([
    ['Home', 'Home 2'],
    ['家', '学校'],
    ['🏠', '🏢'],
  ])('distinguishes %j and %j', (first, second) => {
    expect(areLabelsEqual(first, second)).toBe(false);
  });
});

describe('validateAddressLabel', () => {
  it.each(['家', 'بيت', 'a'.repeat(40), '🚲'.repeat(40), ` ${'a'.repeat(40)} `])(
    'accepts %j',
    (text) => {
      expect(validateAddressLabel(text, ['Home'])).toBeNull();
    },
  );

  it.each([
    ['', 'empty'],
    [' \u200b ', 'empty'],
    ['a'.repeat(41), 'tooLong'],
    ['HÔME', 'duplicate'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(validateAddressLabel(text, ['Home'])).toBe(expectedError);
  });
});

describe('validateStationLabel', () => {
  it('accepts an empty label', () => {
    expect(validateStationLabel('')).toBeNull();
  });

  it('rejects 41 characters', () => {
    expect(validateStationLabel('a'.repeat(41))).toBe('tooLong');
  });
});

describe('makeLabelUnique', () => {
  it('returns an unused label unchanged', () => {
    expect(makeLabelUnique('Home', ['Work'])).toBe('Home');
  });

  it('appends the first unused number', () => {
    expect(makeLabelUnique('Home', ['home', 'Home 2'])).toBe('Home 3');
  });

  it('truncates a label so that the number fits', () => {
    const label = 'a'.repeat(40);

    expect(makeLabelUnique(label, [label])).toBe(`${'a'.repeat(38)} 2`);
  });
});
