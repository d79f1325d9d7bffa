import { createLocalizer } from '@/lib/i18n/localizer';

const buildLocalizer = (options = {}) =>
  createLocalizer({ language: 'en', usesImperialUnits: false, uses24HourClock: true, ...options });
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  [0, '10 m'],
  [124, '120 m'],
  [994, '990 m'],
  [996, '1 km'],
  [2440, '2.4 km'],
  [12_600, '13 km'],
])('formats %i m as %s', (distanceM, expected) => {
  expect(normalizeSpaces(buildLocalizer().formatDistance(distanceM))).toBe(expected);
});

test.each([
  [120, '390 ft'],
  [2414, '1.5 mi'],
])('formats %i m as %s in imperial units', (distanceM, expected) => {
  expect(
    normalizeSpaces(buildLocalizer({ usesImperialUnits: true }).formatDistance(distanceM)),
  ).toBe(expected);
});

test('every step of the alert radius reads differently in imperial units', () => {
  const { formatRadius } = buildLocalizer({ usesImperialUnits: true });
  const radiiM = Array.from({ length: 17 }, (_, index) => 200 + 50 * index);

  expect(new Set(radiiM.map(formatRadius)).size).toBe(radiiM.length);
});

test('uses the decimal separator of the language', () => {
  expect(normalizeSpaces(buildLocalizer({ language: 'fr' }).formatDistance(2440))).toBe('2,4 km');
});

test.each([
  ['en', 0, 'just now'],
  ['en', 12, '12 min ago'],
  ['en', 190, '3 hours ago'],
  ['ca', 190, 'fa 3 hores'],
])('formats an age in %s of %i minutes as %s', (language, ageMinutes, expected) => {
  expect(buildLocalizer({ language }).formatAge(ageMinutes)).toBe(expected);
});

test('follows the 12-hour clock setting', () => {
  const timestamp = new Date(2027, 0, 11, 21, 5).getTime();

  expect(buildLocalizer({ uses24HourClock: false }).formatClockTime(timestamp)).toBe('9:05 PM');
});

test('counts relative days by calendar day', () => {
  const lateEvening = new Date(2027, 0, 10, 23, 50).getTime();
  const earlyMorning = new Date(2027, 0, 11, 0, 10).getTime();

  expect(buildLocalizer().formatRelativeDay(lateEvening, earlyMorning)).toBe('yesterday');
});

test.each(['<b>A & B</b>', '$t(common.back)', '{{distance}}', "$& $' $1"])(
  'interpolates %s as plain text',
  (name) => {
    const text = buildLocalizer().t('stations.alternative', { heading: 'H', name, distance: 'D' });

    expect(text).toBe(`H: ${name} · D`);
  },
);
