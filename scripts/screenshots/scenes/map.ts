import { MINUTE_MS } from '@/lib/time';
import type { AppDriver } from '@/dev/driver/app-driver';
import type { Scene } from '../scene';

/** Selects the first station that is closed, has no bike, or is ordinary. */
function selectStation(app: AppDriver, kind: 'ordinary' | 'empty' | 'closed'): Promise<void> {
  return app.evaluateStores(({ stations, map }, expectedKind) => {
    const station = stations
      .getState()
      .stations.find(({ isRenting, isReturning, mechanical, ebike, docks }) => {
        if (expectedKind === 'closed') return !isRenting && !isReturning;
        if (expectedKind === 'empty') return isRenting && mechanical + ebike === 0;
        return mechanical > 2 && ebike > 2 && docks > 2;
      });
    if (!station) throw new Error(`The feed has no ${expectedKind} station`);
    map.selectStation(station);
  }, kind);
}

async function dropPin(app: AppDriver): Promise<void> {
  await app.longPress(await app.findEmptyMapPoint({ x: 110, y: 330 }));
}

export const scenes: Scene[] = [
  {
    name: 'modes',
    async run(app, capture) {
      await capture('bikes');
      await app.tap(app.t('stations.mode.ebikes'));
      await capture('ebikes');
      await app.tap(app.t('stations.mode.docks'));
      await app.evaluateStores(({ map, network }) =>
        map.requestFocus({ points: [network.getState().network.center], zoom: 13 }),
      );
    },
  },
  {
    name: 'station-sheet',
    async run(app, capture) {
      await selectStation(app, 'empty');
      await capture('station-sheet-empty');
      await selectStation(app, 'closed');
      await capture('station-sheet-closed');
      await app.evaluateStores(({ map, network }) =>
        map.selectStation({ id: 'removed', ...network.getState().network.center }),
      );
      await capture('station-sheet-unavailable');
      await selectStation(app, 'ordinary');
    },
  },
  {
    name: 'point-sheet',
    async run(app, capture) {
      await app.setPhoneState({ geocoderFault: 'failing' });
      await dropPin(app);
      await capture('address-failed');
      await app.setPhoneState({ geocoderFault: null });
      await app.tap(app.t('common.retry'));
    },
  },
  {
    name: 'offline',
    async run(app, capture) {
      await app.setPhoneState({ isConnected: false });
      await app.advanceClock(12 * MINUTE_MS);
      await capture('offline-map');
      await selectStation(app, 'ordinary');
      await capture('offline-station-sheet');
      await app.tap(app.t('common.close'));
      await app.tap(app.t('map.list'));
    },
  },
  {
    name: 'first-launch-offline',
    options: { phone: { isConnected: false } },
    async run(app, capture) {
      await capture('first-launch-offline-map');
      await app.tap(app.t('map.list'));
    },
  },
  { name: 'loading-map', options: { feedFault: 'slow' } },
  {
    name: 'loading-list',
    options: { feedFault: 'slow' },
    // app.tap would wait for the skeleton to settle, until the request has timed out.
    run: (app) => app.getControl(app.t('map.list')).tap(),
  },
  {
    name: 'list',
    async run(app, capture) {
      await app.tap(app.t('map.list'));
      await capture('list-all');
      await app.tap(app.t('stations.list.filter.docks'));
      await capture('list-filtered');
      await app.setPreviewSettings({ feedFault: 'zero-docks' });
      await app.advanceClock(MINUTE_MS);
    },
  },
  { name: 'no-map-key', options: { hasMap: false, phone: { os: 'android' } } },
  {
    name: 'storage-full',
    async run(app) {
      await app.setPhoneState({ storageFault: 'write' });
      await app.tap(app.t('stations.mode.docks'));
    },
  },
];
