import { offsetPoint, type GeoPoint } from '@/lib/geo/geo-point';
import { isMonitoring, type ArrivalWatch } from './arrival-watch';

/** Returns the station that the route leads to: none before the alert, or once it has filled up. */
export function getRouteStationId(watch: ArrivalWatch): string | null {
  return watch.shortage ? null : watch.suggestedStationId;
}

/** Returns the points that Map has to fit: the rider, and either the route or the whole radius. */
export function listFramedPoints(
  watch: ArrivalWatch,
  routeStation: GeoPoint | undefined,
  rider: GeoPoint | null,
): GeoPoint[] {
  const targets = routeStation
    ? [routeStation, watch]
    : [0, 90, 180, 270].map((bearingDeg) => offsetPoint(watch, watch.radiusM, bearingDeg));
  return [...targets, ...(rider ? [rider] : [])].map(({ lat, lon }) => ({ lat, lon }));
}

export function getShownWatch({
  watch,
  isRouteRetained,
}: {
  watch: ArrivalWatch | null;
  isRouteRetained: boolean;
}): ArrivalWatch | null {
  if (!watch || watch.state === 'pending') return null;
  const hasRetainedRoute = isRouteRetained && getRouteStationId(watch) !== null;
  return isMonitoring(watch) || hasRetainedRoute ? watch : null;
}
