import { DEFAULT_NETWORK } from '@/constants/networks';
import type { AppDriver } from '@/dev/driver/app-driver';
import { generateNetworkStations } from '@/dev/feed-server/feed-sources';
import { getClosure, type Station } from '@/lib/stations/station';
import { MINUTE_MS } from '@/lib/time';
import {
  buildFavoriteStation,
  buildSavedAddress,
  encodeEntries,
  FAVORITE_STATIONS_KEY,
  SAVED_ADDRESSES_KEY,
} from '@/test/support/build-favorites';
import { getPointFromCenter } from '@/test/support/build-station';
import { offsetPoint } from '@/lib/geo/geo-point';
import type { Scene } from '../scene';

const STATIONS = generateNetworkStations(DEFAULT_NETWORK);
const findStation = (predicate: (station: Station) => boolean): Station =>
  STATIONS.find(predicate)!;

const STOCKED_STATION = findStation(
  ({ mechanical, ebike, docks }) => mechanical * ebike * docks > 0,
);
const FULL_STATION = findStation(({ docks, isReturning }) => docks === 0 && isReturning);
const EMPTY_STATION = findStation(
  ({ mechanical, ebike, isRenting }) => mechanical + ebike === 0 && isRenting,
);
const CLOSED_STATION = findStation((station) => getClosure(station) === 'closed');
const REMOVED_STATION = { id: 'removed', name: 'Pg. Marítim, 23', ...getPointFromCenter(900, 120) };

const storageItems = {
  [FAVORITE_STATIONS_KEY]: encodeEntries([
    buildFavoriteStation(STOCKED_STATION, { label: 'Morning dock' }),
    buildFavoriteStation(FULL_STATION),
    buildFavoriteStation(EMPTY_STATION, { label: 'Gym' }),
    buildFavoriteStation(CLOSED_STATION),
    buildFavoriteStation(REMOVED_STATION, { label: 'Beach' }),
  ]),
  [SAVED_ADDRESSES_KEY]: encodeEntries([
    buildSavedAddress('Home', {
      ...offsetPoint(STOCKED_STATION, 80, 200),
      formatted: 'Carrer de Verdi, 32',
    }),
    buildSavedAddress('Work', {
      ...offsetPoint(FULL_STATION, 60, 20),
      formatted: 'Gran Via de les Corts Catalanes, 1062',
    }),
    buildSavedAddress('Piscina Municipal de Montjuïc', {
      ...getPointFromCenter(300, 180),
      formatted: 'Avinguda de Miramar, 31',
    }),
  ]),
};

const openFavorites = (app: AppDriver): Promise<void> => app.tap(app.t('common.tabs.favorites'));
const openAddresses = (app: AppDriver): Promise<void> => app.tap(app.t('favorites.tabs.addresses'));
const typeLabel = (app: AppDriver, text: string): Promise<void> =>
  app.page.getByRole('textbox').fill(text);

export const scenes: Scene[] = [
  {
    name: 'addresses-empty',
    async run(app, capture) {
      await openFavorites(app);
      await capture('stations-empty');
      await openAddresses(app);
    },
  },
  {
    name: 'stations-undo',
    options: { storageItems },
    async run(app, capture) {
      await capture('map-pins');
      await openFavorites(app);
      await capture('stations');
      await app.tap(app.t('favorites.edit'));
      await capture('stations-edit');
      await app.tap(app.t('favorites.editor.rename', { name: 'Gym' }));
      await capture('station-rename');
      await app.tap(app.t('common.close'));
      await app.tap(app.t('favorites.editor.remove', { name: 'Gym' }));
      await app.tap(app.t('common.done'));
    },
  },
  {
    name: 'address-discard',
    options: { storageItems },
    async run(app, capture) {
      await openFavorites(app);
      await openAddresses(app);
      await capture('addresses');
      await app.tap(app.t('favorites.edit'));
      await capture('addresses-edit');
      await app.tap(app.t('favorites.editor.rename', { name: 'Work' }));
      await typeLabel(app, 'home');
      await app.tap(app.t('favorites.label.save'));
      await capture('address-label-clash');
      await app.tap(app.t('common.close'));
    },
  },
  {
    name: 'address-saved',
    async run(app, capture) {
      await app.evaluateStores(({ map }, point) => map.selectPoint(point), getPointFromCenter(200));
      await app.tap(app.t('favorites.address.save'));
      await capture('address-label');
      await app.tap(app.t('favorites.label.suggestions.home'));
      await app.tap(app.t('favorites.label.save'));
    },
  },
  {
    name: 'addresses-monitored',
    options: { storageItems },
    async run(app) {
      await app.evaluateStores(({ arrival, savedAddresses }) =>
        arrival.startWatch(savedAddresses.findByLabel('Work')!, { opensNavigation: false }),
      );
      await openFavorites(app);
      await openAddresses(app);
    },
  },
  {
    name: 'addresses-offline',
    options: { storageItems },
    async run(app, capture) {
      await openFavorites(app);
      await app.setPhoneState({ isConnected: false });
      await app.advanceClock(12 * MINUTE_MS);
      await capture('stations-offline');
      await openAddresses(app);
    },
  },
  {
    name: 'addresses-no-data',
    options: { storageItems, phone: { isConnected: false } },
    async run(app, capture) {
      await openFavorites(app);
      await capture('stations-no-data');
      await openAddresses(app);
    },
  },
  {
    name: 'write-failed',
    options: { storageItems, phone: { storageFault: 'read' } },
    async run(app, capture) {
      await openFavorites(app);
      await capture('read-failed');
      await app.setPhoneState({ storageFault: 'write' });
      await app.evaluateStores(({ favoriteStations }) =>
        favoriteStations.moveFavorite('removed', 0),
      );
    },
  },
];
