import { findAddressStations } from '@/lib/favorites/find-address-stations';
import type { Station } from '@/lib/stations/station';
import { buildStation, CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';

const NO_BIKES = { mechanical: 0, ebike: 0 };
const CLOSED = { ...NO_BIKES, docks: 0, isRenting: false, isReturning: false };

/** Builds stations "1", "2" and so on, 100 m apart, and returns the result as [reason, id]. */
function findReasonsAndIds(...overrides: Partial<Station>[]) {
  const stations = overrides.map((fields, index) =>
    buildStation({ id: `${index + 1}`, ...getPointFromCenter(100 * (index + 1)), ...fields }),
  );
  return findAddressStations(stations, CITY_CENTER).map(({ reason, station }) => [
    reason,
    station.id,
  ]);
}

it('returns only the nearest station when it has a bike and a dock', () => {
  expect(findReasonsAndIds({}, {})).toEqual([['open', '1']]);
});

it('skips a closed station', () => {
  expect(findReasonsAndIds(CLOSED, {})).toEqual([['open', '2']]);
});

it('adds the nearest station with a bike', () => {
  expect(findReasonsAndIds(NO_BIKES, NO_BIKES, { mechanical: 0, ebike: 1 })).toEqual([
    ['open', '1'],
    ['bikes', '3'],
  ]);
});

it('adds the nearest station with a free dock', () => {
  expect(findReasonsAndIds({ docks: 0 }, {})).toEqual([
    ['open', '1'],
    ['docks', '2'],
  ]);
});

it('adds nothing when no station has what the nearest one lacks', () => {
  expect(findReasonsAndIds({ docks: 0 }, { docks: 0 })).toEqual([['open', '1']]);
});

it('returns nothing when every station is closed', () => {
  expect(findReasonsAndIds(CLOSED)).toEqual([]);
});
