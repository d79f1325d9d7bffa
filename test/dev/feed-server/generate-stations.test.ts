import { DEFAULT_NETWORK } from '@/constants/networks';
import { generateStations } from '@/dev/feed-server/generate-stations';
import { getDistanceM } from '@/lib/geo/geo-point';
import { getClosure, getCount } from '@/lib/stations/station';
import { OSLO } from '@/test/support/networks';

const OPTIONS = { count: 500, seed: 7, center: DEFAULT_NETWORK.center };
const stations = generateStations(OPTIONS);

test('the seed determines the stations', () => {
  expect(generateStations(OPTIONS)).toEqual(stations);
  expect(generateStations({ ...OPTIONS, seed: 8 })).not.toEqual(stations);
});

test.each([1, 500, 5000])('generates %i stations', (count) => {
  expect(generateStations({ ...OPTIONS, count })).toHaveLength(count);
});

test('every station is within 6 km of the center', () => {
  const distancesM = stations.map((station) => getDistanceM(OPTIONS.center, station));
  expect(Math.max(...distancesM)).toBeLessThan(6000);
});

test('every station of Barcelona is north-west of a line along the coast', () => {
  const port = { lat: 41.3758, lon: 2.1778 };
  const forum = { lat: 41.411, lon: 2.226 };
  const slope = (forum.lat - port.lat) / (forum.lon - port.lon);
  expect(stations.filter(({ lat, lon }) => lat < port.lat + slope * (lon - port.lon))).toEqual([]);
});

test('every kind of closure occurs', () => {
  expect(new Set(stations.map(getClosure))).toEqual(
    new Set([null, 'closed', 'notRenting', 'notReturning']),
  );
});

test.each(['bikes', 'docks'] as const)('some open stations have no %s', (kind) => {
  expect(stations.some((station) => !getClosure(station) && !getCount(station, kind))).toBe(true);
});

test('Oslo has no e-bikes', () => {
  const osloStations = generateStations({ ...OPTIONS, center: OSLO.center });
  expect(osloStations.filter(({ ebike }) => ebike > 0)).toEqual([]);
});
