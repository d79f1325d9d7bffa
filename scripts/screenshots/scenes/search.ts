import { NETWORKS } from '@/constants/networks';
import type { AppDriver } from '@/dev/driver/app-driver';
import { ADDRESS_DEBOUNCE_MS } from '@/lib/search/search-session';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import type { Scene } from '../scene';

const openSearch = (app: AppDriver): Promise<void> => app.tap(app.t('map.search'));

async function typeQuery(app: AppDriver, text: string): Promise<void> {
  await app.page.getByRole('searchbox').fill(text);
  await app.advanceClock(ADDRESS_DEBOUNCE_MS);
}

/** Saves two addresses, and fills Recent over four days. */
async function addPersonalData(app: AppDriver): Promise<void> {
  await app.evaluatePreview(
    ({ phone }, offsetMs) => phone.clock.shiftWallClock(offsetMs),
    -3 * DAY_MS,
  );
  await app.evaluateStores(({ savedAddresses, searchHistory }) => {
    savedAddresses.addAddress({ lat: 41.4, lon: 2.16 }, null, 'Home');
    savedAddresses.addAddress({ lat: 41.39, lon: 2.18 }, null, 'Work');
    searchHistory.addAddress({
      point: { lat: 41.387, lon: 2.17 },
      address: { title: 'Plaça de Catalunya', locality: 'Eixample, Barcelona' },
    });
  });
  await app.evaluatePreview(
    ({ phone }, offsetMs) => phone.clock.shiftWallClock(offsetMs),
    2 * DAY_MS,
  );
  await app.evaluateStores(({ stations, searchHistory }) => {
    searchHistory.addStation({ id: 'removed', name: 'Moll Oriental', lat: 41.37, lon: 2.18 });
    stations.getState().stations.slice(3, 4).forEach(searchHistory.addStation);
  });
  await app.evaluatePreview(({ phone }, offsetMs) => phone.clock.shiftWallClock(offsetMs), DAY_MS);
  await app.evaluateStores(({ searchHistory }) =>
    searchHistory.addAddress({
      point: { lat: 41.392, lon: 2.165 },
      address: { title: 'Passeig de Gràcia, 60', locality: 'Eixample, Barcelona' },
    }),
  );
}

export const scenes: Scene[] = [
  {
    name: 'clear-all',
    async run(app, capture) {
      await openSearch(app);
      await capture('first-use');
      await addPersonalData(app);
      await capture('recent');
      await app.drag(app.getControl(/^Moll Oriental/), { x: -110, y: 0 });
      await capture('swipe');
      await app.tap(app.t('search.recent.clearAll'));
    },
  },
  {
    name: 'offline',
    async run(app, capture) {
      await addPersonalData(app);
      await openSearch(app);
      const queriesByState = {
        results: 'valen',
        'many-results': 'ca',
        identifier: '#218',
        'lone-digit': '7',
        'one-letter': 'v',
        'saved-match': 'home',
        'no-match': 'qwerty',
      };
      for (const [state, query] of Object.entries(queriesByState)) {
        await typeQuery(app, query);
        await capture(state);
      }
      await app.setPhoneState({ geocoderFault: 'failing' });
      await typeQuery(app, 'mallorca 20');
      await capture('failed');
      await app.setPhoneState({ isConnected: false });
      await app.advanceClock(12 * MINUTE_MS);
      await typeQuery(app, 'balmes');
    },
  },
  {
    name: 'stations-unavailable',
    options: { feedFault: 'failing' },
    async run(app) {
      await openSearch(app);
      await typeQuery(app, 'balmes 72');
    },
  },
  {
    name: 'loading',
    options: { phone: { geocoderFault: 'slow' } },
    async run(app) {
      await openSearch(app);
      await app.setPreviewSettings({ feedFault: 'slow' });
      // A city change starts the first load now, so that the capture precedes its timeout.
      await app.evaluateStores(
        ({ network }, city) => void network.selectNetwork(city!),
        NETWORKS[1],
      );
      await app.page.getByRole('searchbox').fill('gran via 20');
    },
  },
  {
    name: 'permission-denied',
    options: { phone: { os: 'android', foreground: 'undetermined' } },
    async run(app, capture) {
      await openSearch(app);
      await typeQuery(app, 'mallorca 20');
      await capture('permission');
      await app.evaluatePreview(({ phone }) =>
        phone.state.setState(({ promptAnswers }) => ({
          promptAnswers: { ...promptAnswers, foreground: 'denied' },
        })),
      );
      await app.tap(app.t('search.addresses.permission.allow'));
    },
  },
  {
    name: 'save-address-label',
    async run(app, capture) {
      await app.tap(app.t('common.tabs.favorites'));
      await app.tap(app.t('favorites.tabs.addresses'));
      await app.tap(app.t('favorites.address.add'));
      await capture('save-address');
      await typeQuery(app, 'mallorca 200');
      await capture('save-address-results');
      await app.tap(/^Carrer de Mallorca/);
    },
  },
];
