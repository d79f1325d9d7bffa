import * as fc from 'fast-check';
import { getDistanceM } from '@/lib/geo/geo-point';
import { findAlternativeStation } from '@/lib/stations/find-alternative-station';
import { findNearestStations } from '@/lib/stations/find-nearest-stations';
import {
  buildStation,
  CITY_CENTER,
  getPointFromCenter,
  SAMPLE_STATIONS,
} from '@/test/support/build-station';

const findIds = (stations, query) =>
  findNearestStations(stations, CITY_CENTER, query).map(({ station }) => station.id);

test('equals a full sort for any stations and limit', () => {
  const placement = fc.record({
    distanceM: fc.integer({ min: 0, max: 3000 }),
    bearingDeg: fc.constantFrom(0, 45, 90, 180, 200),
    docks: fc.nat(4),
  });

  fc.assert(
    fc.property(
      fc.array(placement, { maxLength: 80, size: 'max' }),
      fc.integer({ min: 1, max: 40 }),
      (placements, limit) => {
        const stations = placements.map(({ distanceM, bearingDeg, docks }, index) =>
          buildStation({ id: String(index), docks, ...getPointFromCenter(distanceM, bearingDeg) }),
        );
        const expectedIds = [...stations]
          .sort(
            (a, b) =>
              getDistanceM(CITY_CENTER, a) - getDistanceM(CITY_CENTER, b) || b.docks - a.docks,
          )
          .slice(0, limit)
          .map(({ id }) => id);

        expect(findIds(stations, { limit, countKind: 'docks' })).toEqual(expectedIds);
      },
    ),
    { seed: 11 },
  );
});

test.each([
  ['docks', 'manyDocks'],
  ['bikes', 'manyBikes'],
])('a distance tie goes to the station with more %s', (countKind, expectedId) => {
  const stations = [
    buildStation({ id: 'manyBikes', mechanical: 20, docks: 1, ...getPointFromCenter(100) }),
    buildStation({ id: 'manyDocks', mechanical: 1, docks: 20, ...getPointFromCenter(100) }),
  ];

  expect(findIds(stations, { limit: 1, countKind })).toEqual([expectedId]);
});

test('omits stations below minCount', () => {
  expect(findIds(SAMPLE_STATIONS, { limit: 9, countKind: 'docks', minCount: 7 })).toEqual([
    '218',
    '79',
  ]);
});

test('omits stations beyond maxDistanceM', () => {
  expect(findIds(SAMPLE_STATIONS, { limit: 9, countKind: 'docks', maxDistanceM: 160 })).toEqual([
    '218',
    '79',
  ]);
});

test('the alternative to a full station is measured from that station', () => {
  const fullStation = SAMPLE_STATIONS.find(({ name }) => name === 'Girona, 68');

  expect(findAlternativeStation(SAMPLE_STATIONS, fullStation, 'docks').station.name).toBe(
    'Pau Claris, 114',
  );
});

test('a station that has the count needs no alternative', () => {
  expect(findAlternativeStation(SAMPLE_STATIONS, SAMPLE_STATIONS[0], 'docks')).toBeNull();
});
