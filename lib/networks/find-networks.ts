import { NETWORKS, type Network } from '@/constants/networks';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import { buildSearchKey } from '@/lib/search/search-key';

const COVERAGE_RADIUS_M = 50_000;

export function findNetworkById(networkId: string | null): Network | undefined {
  return NETWORKS.find(({ id }) => id === networkId);
}

export function sortNetworksByDistance(origin: GeoPoint): Network[] {
  const getCenterDistanceM = ({ center }: Network): number => getDistanceM(origin, center);
  return [...NETWORKS].sort((a, b) => getCenterDistanceM(a) - getCenterDistanceM(b));
}

/** Returns the nearest network whose center is within 50 km of `point`. */
export function findCoveringNetwork(point: GeoPoint): Network | null {
  const [nearest] = sortNetworksByDistance(point);
  return nearest && getDistanceM(point, nearest.center) <= COVERAGE_RADIUS_M ? nearest : null;
}

/** Matches the network's name and the city's name in any app language, ignoring case and accents. */
export function matchesNetwork({ city, cityTranslations, name }: Network, query: string): boolean {
  const queryKey = buildSearchKey(query).text;
  const names = [city, name, ...Object.values(cityTranslations ?? {})];
  return names.some((text = '') => buildSearchKey(text).text.includes(queryKey));
}
