import type { GeoPoint } from '@/lib/geo/geo-point';
import type { LocaleOptions } from '@/lib/i18n/localizer';
import { findNearestStations, type RankedStation } from '@/lib/stations/find-nearest-stations';
import { isOpenFor, type Station } from '@/lib/stations/station';

export const WIDGET_ROW_COUNTS = { small: 3, medium: 5 } as const;
export type WidgetSize = keyof typeof WIDGET_ROW_COUNTS;

export type WidgetMode = 'bikes' | 'docks';

export interface WidgetPosition extends GeoPoint {
  accuracyM: number | null;
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface WidgetStationData {
  /** Only the stations that a widget can show for the position and mode of the snapshot. */
  stations: Station[];
  /** Epoch milliseconds from which the data age is measured. */
  updatedAt: number;
  hasMechanicalBikes: boolean;
  hasEbikes: boolean;
}

/**
 * Everything that widget content is built from. On iOS it is stored in the App Group as JSON,
 * so it holds no more personal data than the widget displays.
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

/** Returns the stations that are open for `mode`, as many as the largest widget shows. */
export function findWidgetStations(
  stations: readonly Station[],
  position: GeoPoint | null,
  mode: WidgetMode,
): RankedStation[] {
  if (!position) return [];
  return findNearestStations(stations, position, {
    limit: WIDGET_ROW_COUNTS.medium,
    countKind: mode,
    filter: (station) => isOpenFor(station, mode),
  });
}
