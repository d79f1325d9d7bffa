import { METERS_PER_LATITUDE_DEGREE, offsetPoint, type GeoPoint } from '@/lib/geo/geo-point';
import type { Viewport } from '@/lib/map/map-store';
import { getTurnDeg } from '@/lib/position/angles';

/** About 700 m across a phone, which shows a dozen stations in a city center. */
export const STREET_ZOOM = 16;
export const DISTRICT_ZOOM = 13;

const TILE_SIZE_DP = 256;
/** Room for a marker and the map controls around fitted points. */
const FIT_MARGIN_DP = 48;
const MIN_FIT_SIZE_DP = 80;
const MIN_ROTATION_DEG = 1;
/** Altitude per meter of visible height, for the 30° vertical field of view of Apple Maps. */
const ALTITUDE_RATIO = 1 / (2 * Math.tan(Math.PI / 12));

export interface Camera {
  /** The point at the center of the whole map view. */
  center: GeoPoint;
  zoom: number;
  headingDeg: number;
}

/** The size of the map view and the parts of it that other views cover, in dp. */
export interface MapFrame {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

export function getMetersPerDp(lat: number, zoom: number): number {
  const parallelLengthM = 360 * METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
  return parallelLengthM / (TILE_SIZE_DP * 2 ** zoom);
}

/** Apple Maps has no zoom level; its camera takes an altitude. */
export function getAltitudeM(lat: number, zoom: number, heightDp: number): number {
  return getMetersPerDp(lat, zoom) * heightDp * ALTITUDE_RATIO;
}

export function getZoomAtAltitude(lat: number, altitudeM: number, heightDp: number): number {
  return Math.log2(getAltitudeM(lat, 0, heightDp) / altitudeM);
}

export function isRotated(headingDeg: number): boolean {
  return Math.abs(getTurnDeg(0, headingDeg)) >= MIN_ROTATION_DEG;
}

/** Shifts `camera` so that its center appears midway between the insets of `frame`. */
export function centerBetweenInsets(camera: Camera, frame: MapFrame): Camera {
  const offsetDp = (frame.topInset - frame.bottomInset) / 2;
  const offsetM = offsetDp * getMetersPerDp(camera.center.lat, camera.zoom);
  return { ...camera, center: offsetPoint(camera.center, offsetM, camera.headingDeg) };
}

/** Returns the north-up camera that fits `points` into the uncovered size of `frame`. */
export function fitPoints(points: GeoPoint[], frame: MapFrame): Camera {
  const lats = points.map((point) => point.lat);
  const lons = points.map((point) => point.lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };

  const getUsableDp = (sizeDp: number): number =>
    Math.max(MIN_FIT_SIZE_DP, sizeDp - 2 * FIT_MARGIN_DP);
  const widthAtZoomZeroDp = ((east - west) / 360) * TILE_SIZE_DP;
  const heightAtZoomZeroDp =
    ((north - south) * METERS_PER_LATITUDE_DEGREE) / getMetersPerDp(center.lat, 0);
  const scale = Math.min(
    getUsableDp(frame.width) / widthAtZoomZeroDp,
    getUsableDp(frame.height - frame.topInset - frame.bottomInset) / heightAtZoomZeroDp,
  );
  return { center, zoom: Math.min(Math.log2(scale), STREET_ZOOM + 1), headingDeg: 0 };
}

/** The bounds of a rotated map cover every heading, so that turning loads no new markers. */
export function getViewport({ center, zoom, headingDeg }: Camera, frame: MapFrame): Viewport {
  const diagonalDp = Math.hypot(frame.width, frame.height);
  const [widthDp, heightDp] = isRotated(headingDeg)
    ? [diagonalDp, diagonalDp]
    : [frame.width, frame.height];
  const metersPerDp = getMetersPerDp(center.lat, zoom);
  const latRadius = offsetPoint(center, (heightDp / 2) * metersPerDp, 0).lat - center.lat;
  const lonRadius = offsetPoint(center, (widthDp / 2) * metersPerDp, 90).lon - center.lon;
  const { lat, lon } = center;
  return {
    center,
    zoom,
    bounds: [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius],
  };
}

/** Tests whether every edge of `next` is within 5% of the width of `previous`. */
export function isSimilarViewport(previous: Viewport, next: Viewport): boolean {
  const [west, , east] = previous.bounds;
  const toleranceDeg = (east - west) * 0.05;
  return next.bounds.every(
    (edge, index) => Math.abs(edge - previous.bounds[index]!) < toleranceDeg,
  );
}
