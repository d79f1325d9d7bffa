import { NETWORKS, type Network } from '@/constants/networks';
import type { StandIn, StandInContext } from '@/dev/stand-ins/stand-in';
import { foldText } from '@/lib/fold-text';
import {
  formatCoordinates,
  getBearingDeg,
  getDistanceM,
  offsetPoint,
  type GeoPoint,
} from '@/lib/geo/geo-point';
import type { AddressParts, Geocoder } from '@/lib/geocoding/geocoder';
import { FAKE_CITIES } from './fake-geocoder-cities';

/** The latency of each request while `geocoderFault` is "slow". */
const SLOW_GEOCODER_DELAY_MS = 3000;

const CITY_RADIUS_M = 40_000;
const STREET_SPACING_M = 160;
const HOUSE_SPACING_M = 8;
const HOUSE_COUNT = 600;
/** The street number due north and south of the city center. */
const CENTRAL_HOUSE_NUMBER = 140;

export interface FakeGeocoder extends StandIn<Geocoder> {
  /** The queries of forward requests, oldest first. */
  geocodedQueries: string[];
  /** The points of reverse requests, oldest first. */
  reverseGeocodedPoints: GeoPoint[];
  /** Sets the reply to exactly `query`. The app appends ", <city>" to the rider's text. */
  setPoints(query: string, points: GeoPoint[]): void;
  /** Sets the reply at exactly `point`. Omitted parts are null; null means no match. */
  setAddressParts(point: GeoPoint, parts: Partial<AddressParts> | null): void;
}

export const EMPTY_ADDRESS_PARTS: AddressParts = {
  name: null,
  street: null,
  streetNumber: null,
  district: null,
  city: null,
  isoCountryCode: null,
};

/** Generates an address for every point of every bundled city, and finds that address again. */
export function createFakeGeocoder({ state, clock }: StandInContext): FakeGeocoder {
  const geocodedQueries: string[] = [];
  const reverseGeocodedPoints: GeoPoint[] = [];
  const pointsByQuery = new Map<string, GeoPoint[]>();
  const partsByPosition = new Map<string, AddressParts | null>();

  async function simulateRequest(): Promise<void> {
    const { os, foreground, isAppActive, isConnected, geocoderFault } = state.getState();
    if (os === 'android' && !isAppActive) throw new Error('Geocoder is not running');
    if (os === 'android' && foreground !== 'granted') {
      throw new Error('Not authorized to use location services');
    }
    if (!isConnected || geocoderFault === 'failing') {
      throw new Error(os === 'ios' ? 'Geocoding rate limit exceeded' : 'Service not Available');
    }
    if (geocoderFault === 'slow') {
      await new Promise<void>((resolve) => clock.startTimer(SLOW_GEOCODER_DELAY_MS, resolve));
    }
  }

  async function geocode(query: string): Promise<GeoPoint[]> {
    geocodedQueries.push(query);
    await simulateRequest();
    const points = pointsByQuery.get(query) ?? generatePoints(query);
    return state.getState().os === 'android' ? points.slice(0, 1) : points;
  }

  async function reverseGeocode(point: GeoPoint): Promise<AddressParts | null> {
    reverseGeocodedPoints.push(point);
    await simulateRequest();
    const parts = partsByPosition.get(formatCoordinates(point));
    return parts === undefined ? generateParts(point, state.getState().os) : parts;
  }

  return {
    geocodedQueries,
    reverseGeocodedPoints,
    setPoints: (query, points) => void pointsByQuery.set(query, points),
    setAddressParts: (point, parts) =>
      void partsByPosition.set(
        formatCoordinates(point),
        parts && { ...EMPTY_ADDRESS_PARTS, ...parts },
      ),
    connect: (process) => ({
      geocode: (query) => process.runNativeCall(() => geocode(query)),
      reverseGeocode: (point) => process.runNativeCall(() => reverseGeocode(point)),
    }),
  };
}

const splitWords = (text: string): string[] => foldText(text).match(/[a-z0-9]+/g) ?? [];
const wrapIndex = (index: number, length: number): number => ((index % length) + length) % length;

/** Has no region bias: without a trailing city, `query` matches the streets of every city. */
function generatePoints(query: string): GeoPoint[] {
  const namedNetwork = NETWORKS.find(({ city }) => query === city || query.endsWith(`, ${city}`));
  if (!namedNetwork) return NETWORKS.flatMap((network) => findStreetPoints(network, query));
  const points = findStreetPoints(namedNetwork, query.slice(0, -namedNetwork.city.length));
  // A partial match falls back to the position of the city.
  return points.length > 0 ? points : [offsetPoint(namedNetwork.center, 500, 135)];
}

function findStreetPoints({ id, center }: Network, text: string): GeoPoint[] {
  const words = splitWords(text);
  const numberWord = words.find((word) => /^\d{1,4}$/.test(word));
  const nameWords = words.filter((word) => word !== numberWord);
  if (nameWords.length === 0) return [];
  const houseIndex = wrapIndex(Number(numberWord ?? CENTRAL_HOUSE_NUMBER) - 1, HOUSE_COUNT);
  const eastM = (houseIndex + 1 - CENTRAL_HOUSE_NUMBER) * HOUSE_SPACING_M;

  return (FAKE_CITIES[id]?.streets ?? []).flatMap((street, index) => {
    const streetWords = splitWords(street);
    const isMatch = nameWords.every((word) => streetWords.some((part) => part.startsWith(word)));
    return isMatch
      ? [offsetPoint(offsetPoint(center, index * STREET_SPACING_M, 0), eastM, 90)]
      : [];
  });
}

function generateParts(point: GeoPoint, os: 'ios' | 'android'): AddressParts | null {
  const network = NETWORKS.find(({ center }) => getDistanceM(center, point) <= CITY_RADIUS_M);
  const city = network && FAKE_CITIES[network.id];
  if (!network || !city) return null;

  const distanceM = getDistanceM(network.center, point);
  const bearingRad = (getBearingDeg(network.center, point) * Math.PI) / 180;
  const streetIndex = Math.round((distanceM * Math.cos(bearingRad)) / STREET_SPACING_M);
  const houseOffset = Math.round((distanceM * Math.sin(bearingRad)) / HOUSE_SPACING_M);
  const street = city.streets[wrapIndex(streetIndex, city.streets.length)] ?? null;
  const streetNumber = String(wrapIndex(CENTRAL_HOUSE_NUMBER - 1 + houseOffset, HOUSE_COUNT) + 1);
  return {
    name: os === 'android' ? streetNumber : `${street} ${streetNumber}`,
    street,
    streetNumber,
    district: city.district,
    city: network.city,
    isoCountryCode: city.isoCountryCode,
  };
}
