import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import { foldText } from '@/lib/fold-text';
import { formatCoordinates, getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import type { NetworkStore } from '@/lib/networks/network-store';
import type { Services } from '@/lib/services';
import { SECOND_MS } from '@/lib/time';
import { composeAddress, getLandmarkName } from './compose-address';
import type { AddressParts } from './geocoder';
import { createRequestCache } from './request-cache';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const CACHE_CAPACITY = 100;
/** Each result costs one reverse geocoding request, and Apple limits their rate. */
const MAX_RESULT_COUNT = 3;
/** Covers the suburbs of the widest network: San Jose is 68 km from San Francisco. */
const MAX_CENTER_DISTANCE_M = 80_000;

export interface Address {
  /** For example "Passeig de Gràcia, 60". */
  title: string;
  /** For example "Eixample, Barcelona". */
  locality: string | null;
}

export interface AddressMatch {
  point: GeoPoint;
  address: Address;
}

export interface AddressLookup {
  /** Reverse geocodes through a cache. Resolves null without a match; rejects on failure. */
  findAddress(point: GeoPoint): Promise<Address | null>;
  /** Returns matches in and around the selected city, most central first. Rejects on failure. */
  searchAddresses(query: string): Promise<AddressMatch[]>;
}

interface Dependencies {
  services: Pick<Services, 'geocoder' | 'clock'>;
  network: Pick<NetworkStore, 'getState'>;
  diagnostics: DiagnosticsRecorder;
}

export function createAddressLookup({
  services: { geocoder, clock },
  network,
  diagnostics,
}: Dependencies): AddressLookup {
  const pointCache = createRequestCache<GeoPoint[]>(CACHE_CAPACITY);
  const partsCache = createRequestCache<AddressParts | null>(CACHE_CAPACITY);

  async function awaitReply<T>(request: Promise<T>): Promise<T> {
    try {
      return await new Promise<T>((resolve, reject) => {
        const cancelTimer = clock.startTimer(REQUEST_TIMEOUT_MS, () =>
          reject(new Error(`Geocoder did not reply within ${REQUEST_TIMEOUT_MS} ms`)),
        );
        request.then(resolve, reject).finally(cancelTimer);
      });
    } catch (error) {
      diagnostics.recordError('geocoding', error);
      throw error;
    }
  }

  const findPoints = (query: string): Promise<GeoPoint[]> =>
    pointCache.getOrRequest(foldText(query), () => awaitReply(geocoder.geocode(query)));

  const findParts = (point: GeoPoint): Promise<AddressParts | null> =>
    partsCache.getOrRequest(formatCoordinates(point), () =>
      awaitReply(geocoder.reverseGeocode(point)),
    );

  async function findLocalPoints(query: string): Promise<GeoPoint[]> {
    const { city, center } = network.getState().network;
    // A geocoder that recognizes only the appended city returns the position of that city.
    const cityPositions = (await findPoints(city)).map(formatCoordinates);
    const isLocal = (point: GeoPoint): boolean =>
      getDistanceM(center, point) <= MAX_CENTER_DISTANCE_M &&
      !cityPositions.includes(formatCoordinates(point));

    const cityPoints = (await findPoints(`${query}, ${city}`)).filter(isLocal);
    // An address that names a suburb may match only without the city.
    const points = cityPoints.length > 0 ? cityPoints : (await findPoints(query)).filter(isLocal);
    return points.sort((a, b) => getDistanceM(center, a) - getDistanceM(center, b));
  }

  async function labelPoint(point: GeoPoint, query: string): Promise<AddressMatch> {
    // The position is usable without a label, so the query stands in for a missing one.
    const parts = await findParts(point).catch(() => null);
    const landmark = parts && getLandmarkName(parts);
    const prefersLandmark = !!landmark && foldText(landmark).includes(foldText(query));
    const address = parts && composeAddress(parts, prefersLandmark);
    return { point, address: address ?? { title: query, locality: null } };
  }

  return {
    async findAddress(point) {
      const parts = await findParts(point);
      return parts && composeAddress(parts);
    },
    async searchAddresses(query) {
      const matches: AddressMatch[] = [];
      for (const point of (await findLocalPoints(query)).slice(0, MAX_RESULT_COUNT)) {
        const match = await labelPoint(point, query);
        if (!matches.some(({ address }) => isSameAddress(address, match.address))) {
          matches.push(match);
        }
      }
      return matches;
    },
  };
}

function isSameAddress(a: Address, b: Address): boolean {
  return a.title === b.title && a.locality === b.locality;
}
