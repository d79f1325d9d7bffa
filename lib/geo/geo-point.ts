export interface GeoPoint {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance in meters. */
export function getDistanceM(from: GeoPoint, to: GeoPoint): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine > 1 ? 1 : haversine));
}

/** Returns the initial bearing in degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: GeoPoint, to: GeoPoint): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the point `distanceM` from `origin` along `bearingDeg`. Accurate at city scale. */
export function offsetPoint(origin: GeoPoint, distanceM: number, bearingDeg: number): GeoPoint {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const distanceDeg = distanceM / METERS_PER_LATITUDE_DEGREE;
  return {
    lat: origin.lat + distanceDeg * Math.cos(bearing),
    lon: origin.lon + (distanceDeg * Math.sin(bearing)) / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}

/** Converts to the coordinate shape of the native map and location libraries. */
export function convertToLatLng({ lat, lon }: GeoPoint): { latitude: number; longitude: number } {
  return { latitude: lat, longitude: lon };
}

export function convertToGeoPoint(coordinate: { latitude: number; longitude: number }): GeoPoint {
  return { lat: coordinate.latitude, lon: coordinate.longitude };
}

/** Formats to five decimals, about one meter. */
export function formatCoordinates({ lat, lon }: GeoPoint): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
