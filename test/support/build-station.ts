import { DEFAULT_NETWORK } from '@/constants/networks';
import { offsetPoint } from '@/lib/geo/geo-point';
import type { Station } from '@/lib/stations/station';

/** Where the stand-in rider starts. */
export const CITY_CENTER = DEFAULT_NETWORK.center;

export function getPointFromCenter(distanceM: number, bearingDeg = 0) {
  return offsetPoint(CITY_CENTER, distanceM, bearingDeg);
}

export function buildStation(overrides: Partial<Station> = {}): Station {
  const id = overrides.id ?? '1';
  return {
    id,
    publicCode: id,
    name: `Station ${id}`,
    ...CITY_CENTER,
    capacity: 24,
    mechanical: 7,
    ebike: 4,
    docks: 13,
    isRenting: true,
    isReturning: true,
    lastReported: null,
    fetchedAt: 0,
    ...overrides,
  };
}

/** The default feed of a test phone, nearest to `CITY_CENTER` first. */
export const SAMPLE_STATIONS = [
  buildStation({ id: '218', name: 'València, 284', ...getPointFromCenter(120, 40) }),
  buildStation({
    id: '79',
    name: 'Balmes, 72',
    ...getPointFromCenter(150, 250),
    mechanical: 1,
    ebike: 0,
    docks: 25,
  }),
  buildStation({
    id: '15',
    name: 'Pau Claris, 114',
    ...getPointFromCenter(190, 130),
    mechanical: 23,
    ebike: 6,
    docks: 1,
  }),
  buildStation({
    id: '76',
    name: 'Provença, 241',
    ...getPointFromCenter(230, 330),
    mechanical: 0,
    ebike: 3,
    docks: 6,
  }),
  buildStation({
    id: '25',
    name: 'Girona, 68',
    ...getPointFromCenter(310, 180),
    mechanical: 9,
    ebike: 1,
    docks: 0,
  }),
  buildStation({
    id: '31',
    name: 'Rambla Catalunya, 31',
    ...getPointFromCenter(340, 0),
    mechanical: 0,
    ebike: 0,
    docks: 0,
    isRenting: false,
    isReturning: false,
  }),
];
