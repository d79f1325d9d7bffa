import { DEFAULT_NETWORK } from '@/constants/networks';
import type { Station } from '@/lib/stations/station';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { getPointFromCenter } from '@/test/support/build-station';
import { MADRID } from '@/test/support/networks';
import { flushPromises, type TestPhone } from '@/test/support/test-phone';
import {
  FIRST,
  getFavorites,
  getStationIds,
  launchWithFavorites,
  restartApp,
  SECOND,
  THIRD,
} from './favorite-station-setup';

describe('adding', () => {
  it('starts without favorites', async () => {
    const { store } = await launchWithFavorites();

    expect(store.getState()).toMatchObject({ favorites: [], isLoaded: true });
  });

  it('appends at once', async () => {
    const { app } = await launchWithFavorites(SECOND, FIRST);

    expect(getStationIds(app)).toEqual([SECOND.id, FIRST.id]);
  });

  it('ignores a station that already is a favorite', async () => {
    const { app } = await launchWithFavorites(FIRST, SECOND, FIRST);

    expect(getStationIds(app)).toEqual([FIRST.id, SECOND.id]);
  });

  it('stores the outcome of the last of rapid toggles', async () => {
    const { phone, store } = await launchWithFavorites();

    for (let toggleCount = 0; toggleCount < 25; toggleCount += 1) {
      if (toggleCount % 2 === 0) store.addFavorite(FIRST);
      else store.removeFavorite(FIRST.id);
      // Lets each write advance by one step, so that toggles land in every phase of a write.
      await Promise.resolve();
    }

    expect(getStationIds(await restartApp(phone))).toEqual([FIRST.id]);
  });
});

describe('renaming', () => {
  it('stores the trimmed label', async () => {
    const { phone, store } = await launchWithFavorites(FIRST);

    store.renameFavorite(FIRST.id, '  Gym ');

    expect(getFavorites(await restartApp(phone))[0]?.label).toBe('Gym');
  });

  it('clears the label with blank text', async () => {
    const { app, store } = await launchWithFavorites(FIRST);
    store.renameFavorite(FIRST.id, 'Gym');

    store.renameFavorite(FIRST.id, ' ');

    expect(getFavorites(app)[0]?.label).toBeNull();
  });

  it('rejects a label of 41 characters', async () => {
    const { app, store } = await launchWithFavorites(FIRST);

    expect(store.renameFavorite(FIRST.id, 'a'.repeat(41))).toBe('tooLong');
    expect(getFavorites(app)[0]?.label).toBeNull();
  });
});

describe('ordering', () => {
  it('keeps the order after a restart', async () => {
    const { phone, store } = await launchWithFavorites(FIRST, SECOND, THIRD);

    store.moveFavorite(THIRD.id, 0);

    expect(getStationIds(await restartApp(phone))).toEqual([THIRD.id, FIRST.id, SECOND.id]);
  });

  it.each([
    [-1, [SECOND.id, FIRST.id, THIRD.id]],
    [9, [FIRST.id, THIRD.id, SECOND.id]],
  ])('limits the index %d to the list', async (toIndex, expectedIds) => {
    const { app, store } = await launchWithFavorites(FIRST, SECOND, THIRD);

    store.moveFavorite(SECOND.id, toIndex);

    expect(getStationIds(app)).toEqual(expectedIds);
  });
});

describe('undoing a removal', () => {
  it('restores the label and the order', async () => {
    const { app, store } = await launchWithFavorites(FIRST, SECOND, THIRD);
    store.renameFavorite(SECOND.id, 'Gym');
    const expectedFavorites = getFavorites(app);

    const undoRemoval = store.removeFavorite(SECOND.id);
    undoRemoval();

    expect(getFavorites(app)).toEqual(expectedFavorites);
  });

  it('restores the label and the order of a station that was starred again', async () => {
    const { app, store } = await launchWithFavorites(FIRST, SECOND);
    store.renameFavorite(FIRST.id, 'Gym');
    const expectedFavorites = getFavorites(app);
    const undoRemoval = store.removeFavorite(FIRST.id);
    store.addFavorite(FIRST);

    undoRemoval();

    expect(getFavorites(app)).toEqual(expectedFavorites);
  });

  it('restores the favorite to its own city after a change of city', async () => {
    const { app, store } = await launchWithFavorites(FIRST);
    const undoRemoval = store.removeFavorite(FIRST.id);
    app.network.selectNetwork(MADRID);

    undoRemoval();

    expect(getStationIds(app)).toEqual([]);
    app.network.selectNetwork(DEFAULT_NETWORK);
    expect(getStationIds(app)).toEqual([FIRST.id]);
  });
});

describe('cities', () => {
  it('shows only the favorites of the selected city', async () => {
    const { phone, app, store } = await launchWithFavorites(FIRST);

    app.network.selectNetwork(MADRID);
    store.addFavorite(SECOND);

    expect(getStationIds(await restartApp(phone))).toEqual([SECOND.id]);
  });

  it('keeps the same station id in two cities apart', async () => {
    const { phone, app, store } = await launchWithFavorites(FIRST);
    const expectedFavorites = getFavorites(app);
    phone.feed.updateStation(FIRST.id, { name: 'Puerta del Sol', ...MADRID.center });
    app.network.selectNetwork(MADRID);
    store.addFavorite(FIRST);
    await flushPromises();

    store.renameFavorite(FIRST.id, 'Hotel');
    store.removeFavorite(FIRST.id);
    app.network.selectNetwork(DEFAULT_NETWORK);

    expect(getFavorites(app)).toEqual(expectedFavorites);
  });
});

describe('last known values', () => {
  async function publishStations(phone: TestPhone, stations: Station[]) {
    phone.feed.setStations(stations);
    phone.clock.shiftWallClock(DAY_MS);
    await phone.clock.advance(MINUTE_MS);
  }

  it('follow a station that is renamed and moved', async () => {
    const { phone, app } = await launchWithFavorites(FIRST);
    const changes = { name: 'València, 290', ...getPointFromCenter(160) };

    await publishStations(phone, [{ ...FIRST, ...changes }, SECOND]);

    expect(getFavorites(app)).toMatchObject([changes]);
  });

  it('remain when the station leaves the feed', async () => {
    const { phone, app } = await launchWithFavorites(FIRST);

    await publishStations(phone, [SECOND]);

    expect(app.stations.getState().stationsById.has(FIRST.id)).toBe(false);
    expect(getFavorites(app)).toMatchObject([{ name: FIRST.name, lat: FIRST.lat }]);
  });

  it('cause no update when a refresh changes only counts', async () => {
    const { phone, app, store } = await launchWithFavorites(FIRST);
    const expectedState = store.getState();

    phone.feed.updateStation(FIRST.id, { docks: 2 });
    await app.stations.refresh();

    expect(store.getState()).toBe(expectedState);
  });
});
