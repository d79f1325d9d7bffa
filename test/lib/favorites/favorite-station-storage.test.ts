import { createAppStores } from '@/lib/create-app-stores';
import { MINUTE_MS } from '@/lib/time';
import {
  buildFavoriteStation,
  encodeEntries,
  FAVORITE_STATIONS_KEY,
} from '@/test/support/build-favorites';
import { createTestPhone, flushPromises, launchApp } from '@/test/support/test-phone';
import {
  FIRST,
  getFavorites,
  getStationIds,
  launchWithFavorites,
  restartApp,
  SECOND,
  THIRD,
} from './favorite-station-setup';

function createPhoneWithText(text: string) {
  const phone = createTestPhone();
  phone.storage.items.set(FAVORITE_STATIONS_KEY, text);
  return phone;
}

const createPhoneWithEntries = (...entries: unknown[]) =>
  createPhoneWithText(encodeEntries(entries));

describe('a toggle before hydration', () => {
  const STORED_FAVORITE = buildFavoriteStation(FIRST, { label: 'Gym' });

  it('is added to the stored favorites', async () => {
    const phone = createPhoneWithEntries(STORED_FAVORITE);

    createAppStores(phone.startProcess()).favoriteStations.addFavorite(SECOND);

    expect(getStationIds(await restartApp(phone))).toEqual([FIRST.id, SECOND.id]);
  });

  it('keeps the label of a stored favorite that is added again', async () => {
    const phone = createPhoneWithEntries(STORED_FAVORITE);

    createAppStores(phone.startProcess()).favoriteStations.addFavorite(FIRST);

    expect(getFavorites(await restartApp(phone))).toEqual([STORED_FAVORITE]);
  });

  it('keeps a stored favorite that is toggled on and off', async () => {
    const phone = createPhoneWithEntries(STORED_FAVORITE);
    const { favoriteStations } = createAppStores(phone.startProcess());

    favoriteStations.addFavorite(FIRST);
    favoriteStations.removeFavorite(FIRST.id);

    expect(getFavorites(await restartApp(phone))).toEqual([STORED_FAVORITE]);
  });

  it('keeps the label of a stored favorite when that toggle is undone', async () => {
    const phone = createPhoneWithEntries(STORED_FAVORITE);
    const { favoriteStations } = createAppStores(phone.startProcess());
    favoriteStations.addFavorite(FIRST);

    const undoRemoval = favoriteStations.removeFavorite(FIRST.id);
    undoRemoval();

    expect(getFavorites(await restartApp(phone))).toEqual([STORED_FAVORITE]);
  });
});

describe('storage faults', () => {
  it('keeps a favorite whose write failed, and reports the failure', async () => {
    const { phone, app, store } = await launchWithFavorites();
    phone.state.setState({ storageFault: 'write' });

    store.addFavorite(FIRST);
    await flushPromises();

    expect(getStationIds(app)).toEqual([FIRST.id]);
    expect(app.records.getState().failure).toBe('write');
  });

  it('stores that favorite once writing works again', async () => {
    const { phone, store } = await launchWithFavorites();
    phone.state.setState({ storageFault: 'write' });
    store.addFavorite(FIRST);
    await flushPromises();

    phone.state.setState({ storageFault: null });
    await phone.clock.advance(MINUTE_MS);

    expect(getStationIds(await restartApp(phone))).toEqual([FIRST.id]);
  });

  it('merges a favorite added during a failed read with the stored ones', async () => {
    const phone = createPhoneWithEntries(buildFavoriteStation(FIRST));
    phone.state.setState({ storageFault: 'read' });
    (await launchApp(phone)).favoriteStations.addFavorite(SECOND);
    await flushPromises();

    phone.state.setState({ storageFault: null });
    await phone.clock.advance(MINUTE_MS);

    expect(getStationIds(await restartApp(phone))).toEqual([FIRST.id, SECOND.id]);
  });

  it('drops only a corrupt entry among valid ones', async () => {
    const corruptEntry = { ...buildFavoriteStation(SECOND), lat: 'north' };
    const phone = createPhoneWithEntries(
      buildFavoriteStation(FIRST),
      corruptEntry,
      buildFavoriteStation(THIRD),
    );

    expect(getStationIds(await launchApp(phone))).toEqual([FIRST.id, THIRD.id]);
  });

  it('backs up a value from a newer format version as unreadable', async () => {
    const newerText = encodeEntries([buildFavoriteStation(FIRST)], 2);
    const phone = createPhoneWithText(newerText);

    (await launchApp(phone)).favoriteStations.addFavorite(SECOND);

    expect(getStationIds(await restartApp(phone))).toEqual([SECOND.id]);
    expect(phone.storage.items.get(`${FAVORITE_STATIONS_KEY}.backup.1`)).toBe(newerText);
  });
});
