import type { FavoriteStationStore } from '@/lib/favorites/favorite-station-store';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import type { LocaleStore } from '@/lib/i18n/locale-store';
import type { NetworkStore } from '@/lib/networks/network-store';
import type { Services } from '@/lib/services';
import type { SettingsStore } from '@/lib/settings/settings';
import type { StationStore } from '@/lib/stations/station-store';
import { createWidgetPositionSource, type WidgetPositionDependencies } from './widget-position';
import { trimSnapshot, type WidgetSnapshot } from './widget-snapshot';

/** Shorter movements are published with the next refresh, or when the rider leaves the app. */
const MIN_PUBLISHED_MOVEMENT_M = 200;

interface Dependencies extends WidgetPositionDependencies {
  services: Pick<Services, 'clock' | 'location' | 'widgetHost'>;
  settings: SettingsStore;
  locale: LocaleStore;
  network: NetworkStore;
  stations: StationStore;
  favoriteStations: FavoriteStationStore;
}

/** No method rejects, and each works in a headless process. */
export interface WidgetController {
  /** Uses stored data only. */
  loadSnapshot(): Promise<WidgetSnapshot>;
  /** Locates the rider and fetches the station status first. */
  refreshSnapshot(): Promise<WidgetSnapshot>;
}

/** Keeps the home-screen widgets in step with the stores. */
export function createWidgetController(dependencies: Dependencies): WidgetController {
  const { services, records, device, permissions, diagnostics, position } = dependencies;
  const { settings, locale, network, stations, favoriteStations } = dependencies;
  const positionSource = createWidgetPositionSource(dependencies);
  let publishQueue = Promise.resolve();
  let isPublishPending = false;
  let publishedJson: string | null = null;
  let publishedPoint: GeoPoint | null = null;

  async function loadSnapshot(): Promise<WidgetSnapshot> {
    await Promise.all([records.loadRecords(), stations.load()]);
    const latestPosition = await positionSource.resolvePosition();
    const { language, usesImperialUnits, uses24HourClock } = locale.getState();
    const state = stations.getState();
    const { updatedAt, hasMechanicalBikes, hasEbikes, hasRefreshFailed } = state;
    const { favorites } = favoriteStations.getState();
    return trimSnapshot({
      networkId: network.getState().network.id,
      locale: { language, usesImperialUnits, uses24HourClock },
      mode: settings.getState().value.widgetMode,
      labels: favorites.flatMap(({ stationId, label }) => (label ? [{ stationId, label }] : [])),
      position: latestPosition,
      data:
        updatedAt === null
          ? null
          : { stations: state.stations, updatedAt, hasMechanicalBikes, hasEbikes },
      hasRefreshFailed,
    });
  }

  async function refreshSnapshot(): Promise<WidgetSnapshot> {
    await Promise.all([positionSource.requestFix(), stations.refresh()]);
    return loadSnapshot();
  }

  async function publishSnapshot(): Promise<void> {
    isPublishPending = false;
    const snapshot = await loadSnapshot();
    const json = JSON.stringify(snapshot);
    // After a read error the stores hold defaults, which must not replace the rider's choices.
    if (json === publishedJson || records.getState().failure === 'read') return;
    await services.widgetHost.publishSnapshot(snapshot);
    publishedJson = json;
    publishedPoint = snapshot.position;
  }

  /** Publishes once for all the changes that precede the start of the publication. */
  function schedulePublish(): void {
    if (isPublishPending) return;
    isPublishPending = true;
    publishQueue = publishQueue
      .then(publishSnapshot)
      .catch((error) => diagnostics.recordError('widget', error));
  }

  /** A headless process publishes only after a refresh: iOS limits background reloads. */
  function publishIfActive(): void {
    if (device.getState().isActive) schedulePublish();
  }

  stations.subscribe((state, previous) => {
    if (previous.isRefreshing && !state.isRefreshing) schedulePublish();
  });
  device.subscribe((state, previous) => {
    if (state.isActive !== previous.isActive) schedulePublish();
  });
  position.subscribe(({ stablePoint }, previous) => {
    if (!stablePoint || stablePoint === previous.stablePoint) return;
    const movementM = publishedPoint ? getDistanceM(publishedPoint, stablePoint) : Infinity;
    if (movementM >= MIN_PUBLISHED_MOVEMENT_M) publishIfActive();
  });
  for (const store of [settings, locale, network, favoriteStations, permissions]) {
    store.subscribe(publishIfActive);
  }

  return { loadSnapshot, refreshSnapshot };
}
