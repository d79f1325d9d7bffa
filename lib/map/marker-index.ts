import Supercluster from 'supercluster';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { getCount, type MapMode, type Station } from '@/lib/stations/station';
import type { Viewport } from './map-store';

export const MAX_MARKER_COUNT = 150;

const MIN_CLUSTER_ZOOM = 2;
export const MAX_CLUSTER_ZOOM = 14;
const CLUSTER_RADIUS_DP = 68;
/** The fraction of the viewport added on each side, so that a short pan reveals no gap. */
const VIEWPORT_MARGIN = 0.2;

export interface Cluster extends GeoPoint {
  id: number;
  stationIds: readonly string[];
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

export interface VisibleMarkers {
  stationIds: string[];
  clusters: Cluster[];
}

export interface MarkerIndex {
  /** Returns at most `MAX_MARKER_COUNT` markers, plus the favorites, which are never clustered. */
  getMarkers(viewport: Viewport): VisibleMarkers;
  /** True when the arguments differ from the indexed ones in counts at most. */
  isCurrent(stations: readonly Station[], favoriteIds: readonly string[]): boolean;
}

type Members = { stationIds: string[] };

/** Indexes station positions. Counts are not part of it, so a status refresh needs no rebuild. */
export function createMarkerIndex(
  stations: readonly Station[],
  favoriteIds: readonly string[],
): MarkerIndex {
  const favoriteIdSet = new Set(favoriteIds);
  const favorites = stations.filter((station) => favoriteIdSet.has(station.id));
  const index = new Supercluster<Members, Members>({
    extent: 256,
    radius: CLUSTER_RADIUS_DP,
    minZoom: MIN_CLUSTER_ZOOM,
    maxZoom: MAX_CLUSTER_ZOOM,
    // Supercluster clones properties shallowly, so the array must be replaced, not mutated.
    reduce: (cluster, member) => {
      cluster.stationIds = cluster.stationIds.concat(member.stationIds);
    },
  }).load(
    stations
      .filter((station) => !favoriteIdSet.has(station.id))
      .map(({ id, lat, lon }) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: { stationIds: [id] },
      })),
  );

  function getMarkers(viewport: Viewport): VisibleMarkers {
    const bounds = expandBounds(viewport.bounds);
    let zoom = Math.min(Math.round(viewport.zoom), MAX_CLUSTER_ZOOM + 1);
    let features = index.getClusters(bounds, zoom);
    while (features.length > MAX_MARKER_COUNT && zoom > MIN_CLUSTER_ZOOM) {
      zoom -= 1;
      features = index.getClusters(bounds, zoom);
    }

    const stationIds = favorites.filter((station) => isInside(bounds, station)).map(({ id }) => id);
    const clusters: Cluster[] = [];
    for (const { properties, geometry } of features.slice(0, MAX_MARKER_COUNT)) {
      if (!('cluster_id' in properties)) {
        stationIds.push(...properties.stationIds);
        continue;
      }
      const [lon, lat] = geometry.coordinates as [number, number];
      const id = properties.cluster_id;
      const expansionZoom = index.getClusterExpansionZoom(id);
      clusters.push({ id, lat, lon, stationIds: properties.stationIds, expansionZoom });
    }
    return { stationIds, clusters };
  }

  return {
    getMarkers,
    isCurrent: (nextStations, nextFavoriteIds) =>
      nextFavoriteIds.length === favoriteIdSet.size &&
      nextFavoriteIds.every((id) => favoriteIdSet.has(id)) &&
      haveSamePositions(stations, nextStations),
  };
}

export function sumClusterCount(
  stationIds: readonly string[],
  stationsById: ReadonlyMap<string, Station>,
  mode: MapMode,
): number {
  let total = 0;
  for (const stationId of stationIds) {
    const station = stationsById.get(stationId);
    if (station) total += getCount(station, mode);
  }
  return total;
}

function haveSamePositions(previous: readonly Station[], next: readonly Station[]): boolean {
  if (previous === next) return true;
  if (previous.length !== next.length) return false;
  return previous.every(({ id, lat, lon }, index) => {
    const other = next[index];
    return other?.id === id && other.lat === lat && other.lon === lon;
  });
}

function expandBounds([west, south, east, north]: Viewport['bounds']): Viewport['bounds'] {
  const lonMargin = (east - west) * VIEWPORT_MARGIN;
  const latMargin = (north - south) * VIEWPORT_MARGIN;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

function isInside([west, south, east, north]: Viewport['bounds'], { lat, lon }: GeoPoint): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
