import { getBearingDeg, getDistanceM, offsetPoint } from '@/lib/geo/geo-point';
import { estimateTravelMinutes } from '@/lib/geo/estimate-travel-minutes';

const BARCELONA = { lat: 41.3874, lon: 2.1686 };
const MADRID = { lat: 40.4168, lon: -3.7038 };

test('measures the great-circle distance between two cities', () => {
  expect(getDistanceM(BARCELONA, MADRID) / 1000).toBeCloseTo(505.1, 0);
});

test('measures across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.2, 0);
});

test.each([0, 45, 180, 300])('an offset along %i° has that bearing and distance', (bearingDeg) => {
  const point = offsetPoint(BARCELONA, 500, bearingDeg);

  expect(getBearingDeg(BARCELONA, point)).toBeCloseTo(bearingDeg, 1);
  expect(getDistanceM(BARCELONA, point)).toBeCloseTo(500, 0);
});

test.each([
  [10, 'walk', 1],
  [120, 'walk', 2],
  [950, 'ride', 5],
  [4000, 'walk', null],
])('estimates %i m by %s as %s minutes', (distanceM, means, expected) => {
  expect(estimateTravelMinutes(distanceM, means)).toBe(expected);
});
