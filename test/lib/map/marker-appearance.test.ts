import { getMarkerAppearance } from '@/lib/map/marker-appearance';
import { buildStation } from '@/test/support/build-station';

test.each([
  [0, 'empty'],
  [1, 'outlined'],
  [2, 'outlined'],
  [3, 'filled'],
])('a count of %i is %s', (docks, expectedStyle) => {
  expect(getMarkerAppearance(buildStation({ docks }), 'docks', true).style).toBe(expectedStyle);
});

test.each([
  ['docks', 'closed'],
  ['bikes', 'filled'],
])('a station that refuses returns in %s mode is %s', (mode, expectedStyle) => {
  const station = buildStation({ isReturning: false, docks: 0 });

  expect(getMarkerAppearance(station, mode, true).style).toBe(expectedStyle);
});

test('Bikes mode counts and flags a station with e-bikes alone', () => {
  const appearance = getMarkerAppearance(buildStation({ mechanical: 0, ebike: 3 }), 'bikes', true);

  expect(appearance).toMatchObject({ count: 3, isAllElectric: true });
});

test('no station is flagged as electric in an all-electric network', () => {
  const appearance = getMarkerAppearance(buildStation({ mechanical: 0, ebike: 3 }), 'bikes', false);

  expect(appearance.isAllElectric).toBe(false);
});
