import type { WidgetSnapshot, WidgetStationData } from '@/lib/widgets/widget-snapshot';
import { CITY_CENTER, SAMPLE_STATIONS } from './build-station';

export const SNAPSHOT_TIME = new Date(2027, 0, 11, 9, 40).getTime();

export function buildWidgetSnapshot(
  overrides: Partial<WidgetSnapshot> = {},
  dataOverrides: Partial<WidgetStationData> = {},
): WidgetSnapshot {
  return {
    networkId: 'barcelona',
    locale: { language: 'en', usesImperialUnits: false, uses24HourClock: true },
    mode: 'bikes',
    labels: [],
    position: { ...CITY_CENTER, accuracyM: 12, timestamp: SNAPSHOT_TIME },
    data: {
      stations: SAMPLE_STATIONS,
      updatedAt: SNAPSHOT_TIME,
      hasMechanicalBikes: true,
      hasEbikes: true,
      ...dataOverrides,
    },
    hasRefreshFailed: false,
    ...overrides,
  };
}
