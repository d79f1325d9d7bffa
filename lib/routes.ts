import * as v from 'valibot';
import { latitudeSchema, longitudeSchema } from './geo/coordinate-schemas';
import type { GeoPoint } from './geo/geo-point';

const listParamsSchema = v.object({
  lat: v.pipe(v.string(), v.nonEmpty(), v.toNumber(), latitudeSchema),
  lon: v.pipe(v.string(), v.nonEmpty(), v.toNumber(), longitudeSchema),
  label: v.string(),
});

/** Returns the route of List sorted from `point`. `label` names the point in the title. */
export function buildListRoute(
  point: GeoPoint,
  label: string,
): { pathname: '/list'; params: Record<string, string> } {
  // useLocalSearchParams decodes each value once more than the router encodes it.
  const params = {
    lat: String(point.lat),
    lon: String(point.lon),
    label: encodeURIComponent(label),
  };
  return { pathname: '/list', params };
}

/** Returns the point of a route from `buildListRoute`, or null when List has no chosen point. */
export function parseListParams(params: unknown): (GeoPoint & { label: string }) | null {
  const result = v.safeParse(listParamsSchema, params);
  return result.success ? result.output : null;
}
