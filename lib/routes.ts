import type { GeoPoint } from './geo/geo-point';

/** Returns the route of List sorted from `point`. `label` names the point in the title. */
export function buildListRoute(
  point: GeoPoint,
  label: string,
): { pathname: '/list'; params: Record<string, string> } {
  return { pathname: '/list', params: { lat: String(point.lat), lon: String(point.lon), label } };
}
