import widgetConstants from '@/constants/widget.json';
import type { LocaleOptions } from '@/lib/i18n/localizer';
import type { Position } from '@/lib/position/location-provider';
import type { Settings } from '@/lib/settings/settings';
import { findNearestStations, type RankedStation } from '@/lib/stations/find-nearest-stations';
import { isOpenFor, type Station } from '@/lib/stations/station';

export const WIDGET_ROW_COUNTS = widgetConstants.rowCounts;
export type WidgetSize = keyof typeof WIDGET_ROW_COUNTS;

/** Beyond this distance the rider is in another city. */
const MAX_STATION_DISTANCE_M = 30_000;

export type WidgetMode = Settings['widgetMode'];

export type WidgetPosition = Pick<Position, 'lat' | 'lon' | 'accuracyM' | 'timestamp'>;

export interface WidgetStationData {
  /** Only the stations that a widget can show for the position and mode of the snapshot. */
  stations: readonly Station[];
  /** Epoch milliseconds from which the data age is measured. */
  updatedAt: number;
  hasMechanicalBikes: boolean;
  hasEbikes: boolean;
}

/**
 * Everything that widget content is built from. iOS stores it in the App Group as JSON, so an
 * incompatible change needs a new `iosSnapshotKey` in constants/widget.json.
 */
export interface WidgetSnapshot {
  networkId: string;
  locale: LocaleOptions;
  mode: WidgetMode;
  /** The rider's labels for favorite stations of the network. */
  labels: { stationId: string; label: string }[];
  position: WidgetPosition | null;
  /** Null until a fetch has succeeded for the network. */
  data: WidgetStationData | null;
  hasRefreshFailed: boolean;
}

/** Returns the nearest stations that are open for `mode`, as many as the largest widget shows. */
export function findWidgetStations(
  stations: readonly Station[],
  { position, mode }: Pick<WidgetSnapshot, 'position' | 'mode'>,
): RankedStation[] {
  if (!position) return [];
  return findNearestStations(stations, position, {
    limit: WIDGET_ROW_COUNTS.medium,
    countKind: mode,
    maxDistanceM: MAX_STATION_DISTANCE_M,
    filter: (station) => isOpenFor(station, mode),
  });
}

/** Reduces `snapshot.data` from a whole network to the stations that a widget can show. */
export function trimSnapshot(snapshot: WidgetSnapshot): WidgetSnapshot {
  if (!snapshot.data) return snapshot;
  const nearest = findWidgetStations(snapshot.data.stations, snapshot);
  const stations = nearest.map(({ station }) => station);
  return { ...snapshot, data: { ...snapshot.data, stations } };
}

/** Returns the latest of `positions`, without the fields that a widget does not need. */
export function findLatestPosition(
  positions: (WidgetPosition | null | undefined)[],
): WidgetPosition | null {
  const [latest] = positions
    .filter((position) => position !== null && position !== undefined)
    .sort((a, b) => b.timestamp - a.timestamp);
  if (!latest) return null;
  const { lat, lon, accuracyM, timestamp } = latest;
  return { lat, lon, accuracyM, timestamp };
}
