import type { EdgePadding, LatLng, Point, Region } from 'react-native-maps';

export interface CameraPose {
  center: LatLng;
  /** Web Mercator zoom level for 256 dp tiles. */
  zoom: number;
  heading: number;
}

/** What determines where a coordinate is drawn. The camera centers on the padded area. */
export interface MapProjection extends CameraPose {
  width: number;
  height: number;
  padding: EdgePadding;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
const TILE_SIZE = 256;
const ZOOM_RANGE = { min: 3, max: 20 };
const EQUATOR_LENGTH_M = 40_075_016.686;
/** Visible ground height per meter of altitude, for a vertical field of view of 30 degrees. */
const GROUND_HEIGHT_PER_ALTITUDE = 2 * Math.tan(15 * RADIANS_PER_DEGREE);

/** Returns Web Mercator coordinates in dp at zoom 0. */
function convertToWorld({ latitude, longitude }: LatLng): Point {
  const mercatorY = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  return {
    x: TILE_SIZE * (0.5 + longitude / 360),
    y: TILE_SIZE * (0.5 - mercatorY / (2 * Math.PI)),
  };
}

function convertFromWorld({ x, y }: Point): LatLng {
  const mercatorY = (0.5 - y / TILE_SIZE) * 2 * Math.PI;
  return {
    latitude: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    longitude: (x / TILE_SIZE - 0.5) * 360,
  };
}

function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getFocalPoint({ width, height, padding }: MapProjection): Point {
  return {
    x: (padding.left + width - padding.right) / 2,
    y: (padding.top + height - padding.bottom) / 2,
  };
}

export function projectCoordinate(projection: MapProjection, coordinate: LatLng): Point {
  const scale = 2 ** projection.zoom;
  const target = convertToWorld(coordinate);
  const center = convertToWorld(projection.center);
  const offset = rotatePoint(
    { x: (target.x - center.x) * scale, y: (target.y - center.y) * scale },
    -projection.heading,
  );
  const focalPoint = getFocalPoint(projection);
  return { x: focalPoint.x + offset.x, y: focalPoint.y + offset.y };
}

export function unprojectPoint(projection: MapProjection, point: Point): LatLng {
  const scale = 2 ** projection.zoom;
  const focalPoint = getFocalPoint(projection);
  const offset = rotatePoint(
    { x: point.x - focalPoint.x, y: point.y - focalPoint.y },
    projection.heading,
  );
  const center = convertToWorld(projection.center);
  return convertFromWorld({ x: center.x + offset.x / scale, y: center.y + offset.y / scale });
}

export function getMetersPerDp(latitude: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE)) / (TILE_SIZE * 2 ** zoom);
}

/** Returns the bounding box of the padded area, which grows when the map is rotated. */
export function getVisibleRegion(projection: MapProjection): Region {
  const { width, height, padding } = projection;
  const corners = [padding.left, width - padding.right].flatMap((x) =>
    [padding.top, height - padding.bottom].map((y) => unprojectPoint(projection, { x, y })),
  );
  const latitudes = corners.map((corner) => corner.latitude);
  const longitudes = corners.map((corner) => corner.longitude);
  return {
    ...projection.center,
    latitudeDelta: Math.max(...latitudes) - Math.min(...latitudes),
    longitudeDelta: Math.max(...longitudes) - Math.min(...longitudes),
  };
}

/** Apple Maps describes its scale as a camera altitude in meters. */
export function getAltitude({ center, zoom, height }: MapProjection): number {
  return (getMetersPerDp(center.latitude, zoom) * height) / GROUND_HEIGHT_PER_ALTITUDE;
}

export function convertAltitudeToZoom(projection: MapProjection, altitude: number): number {
  return projection.zoom + Math.log2(getAltitude(projection) / altitude);
}

export function interpolatePose(from: CameraPose, to: CameraPose, progress: number): CameraPose {
  const interpolate = (start: number, end: number): number => start + (end - start) * progress;
  const headingDelta = ((to.heading - from.heading + 540) % 360) - 180;
  return {
    center: {
      latitude: interpolate(from.center.latitude, to.center.latitude),
      longitude: interpolate(from.center.longitude, to.center.longitude),
    },
    zoom: interpolate(from.zoom, to.zoom),
    heading: from.heading + headingDelta * progress,
  };
}

export function normalizePose({ center, zoom, heading }: CameraPose): CameraPose {
  return {
    center,
    zoom: Math.min(Math.max(zoom, ZOOM_RANGE.min), ZOOM_RANGE.max),
    heading: ((heading % 360) + 360) % 360,
  };
}
