import type { WidgetSnapshot, WidgetStationData } from '@/lib/widgets/widget-snapshot';
import { CITY_CENTER, SAMPLE_STATIONS } from './build-station';
import { START_TIME } from './test-phone';

export function buildWidgetSnapshot(
  overrides: Partial<WidgetSnapshot> = {},
  dataOverrides: Partial<WidgetStationData> = {},
): WidgetSnapshot {
  return {
    networkId: 'barcelona',
    locale: { language: 'en', usesImperialUnits: false, uses24HourClock: true },
    mode: 'bikes',
    labels: [],
    position: { ...CITY_CENTER, accuracyM: 12, timestamp: START_TIME },
    data: {
      stations: SAMPLE_STATIONS,
      updatedAt: START_TIME,
      hasMechanicalBikes: true,
      hasEbikes: true,
      ...dataOverrides,
    },
    hasRefreshFailed: false,
    ...overrides,
  };
}
