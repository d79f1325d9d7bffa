import { DEFAULT_NETWORK } from '@/constants/networks';
import type { AppDriver } from '@/dev/driver/app-driver';
import { offsetPoint, type GeoPoint } from '@/lib/geo/geo-point';
import { MINUTE_MS } from '@/lib/time';
import type { Scene } from '../scene';

const DESTINATION = offsetPoint(DEFAULT_NETWORK.center, 900, 20);
const REMOTE_POINT = offsetPoint(DEFAULT_NETWORK.center, 9000, 310);

function openPointSheet(app: AppDriver, point: GeoPoint = DESTINATION): Promise<void> {
  return app.evaluateStores(({ map }, selectedPoint) => map.selectPoint(selectedPoint), point);
}

async function startRoute(app: AppDriver): Promise<void> {
  await openPointSheet(app);
  await app.tap(app.t('arrival.start'));
}

function tapNotification(app: AppDriver): Promise<void> {
  return app.tap(app.page.getByTestId('notification').getByRole('button').first());
}

export const scenes: Scene[] = [
  {
    name: 'ride-route',
    async run(app, capture) {
      await startRoute(app);
      await capture('ride-watching');
      await openPointSheet(app, REMOTE_POINT);
      await capture('start-out-of-range');
      await app.tap(app.t('common.close'));
      await app.setPhoneState({ isAppActive: false });
      await app.rideTo(DESTINATION, 350);
      await capture('ride-notification');
      await tapNotification(app);
    },
  },
  {
    name: 'full-failure-opened',
    async run(app, capture) {
      await startRoute(app);
      await app.setPreviewSettings({ feedFault: 'zero-docks' });
      await app.rideTo(DESTINATION, 350);
      await capture('full-notification');
      await tapNotification(app);
      await capture('full-searching');
      await app.advanceClock(10 * MINUTE_MS);
      await capture('full-failure');
      await tapNotification(app);
    },
  },
  {
    name: 'degraded-offline',
    async run(app, capture) {
      await startRoute(app);
      await app.changeSystemSettings({ notifications: 'denied' });
      await capture('degraded-muted');
      await app.changeSystemSettings({ notifications: 'granted', isConnected: false });
      await app.advanceClock(6 * MINUTE_MS);
    },
  },
  {
    name: 'start-offline',
    options: { phone: { background: 'undetermined', notifications: 'undetermined' } },
    async run(app, capture) {
      await startRoute(app);
      await capture('start-disclosure');
      await app.tap(app.t('common.notNow'));
      await app.changeSystemSettings({ background: 'denied' });
      await capture('start-background-denied');
      await app.changeSystemSettings({ background: 'granted', notifications: 'denied' });
      await capture('start-notifications-denied');
      await app.changeSystemSettings({ notifications: 'granted', isConnected: false });
    },
  },
  {
    name: 'directions-default-app',
    options: {
      phone: { installedSchemes: ['comgooglemaps', 'google.navigation', 'geo', 'citymapper'] },
    },
    async run(app, capture) {
      await app.evaluateStores(({ map, stations }) =>
        map.selectStation(stations.getState().stations[0]!),
      );
      await app.tap(app.t('stations.sheet.directions'));
      await capture('directions-chooser');
      await app.page.keyboard.press('Escape');
      await app.evaluateStores(({ map }) => map.clearSelection());
      await app.tap(app.t('common.tabs.settings'));
      await app.tap(new RegExp(`^${app.t('directions.default.title')}`));
    },
  },
];
