import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { updateSettings } from '@/lib/settings/settings';
import type { Station } from '@/lib/stations/station';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { buildFavoriteStation } from '@/test/support/build-favorites';
import { buildStation, getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import { renderFavorites } from '@/test/support/favorites-queries';
import { getMapCamera } from '@/test/support/map-queries';
import { getButton, pressButton, settleApp } from '@/test/support/render-app';

const findStation = (id: string): Station => SAMPLE_STATIONS.find((station) => station.id === id)!;
const VALENCIA = findStation('218');
const FULL_STATION = findStation('25');
const CLOSED_STATION = findStation('31');
const MISSING_STATION = buildStation({ id: '900', name: 'Marina, 5', ...getPointFromCenter(600) });
const FAVORITE = buildFavoriteStation(VALENCIA, { label: 'Gym' });

it('offers Map instead of Edit while there is no favorite', async () => {
  const { view } = await renderFavorites();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();

  await pressButton('Find a station');

  expect(view.getPathname()).toBe('/');
});

it('shows the label, the real name, the distance, the counts and the data age', async () => {
  await renderFavorites({ favorites: [FAVORITE] });

  expect(
    getButton('Gym, València, 284, 120 m, 7 mechanical bikes, 4 e-bikes, 13 free docks'),
  ).toBeVisible();
  expect(screen.getByText('Updated just now')).toBeVisible();
});

it('tags a closed station', async () => {
  await renderFavorites({ favorites: [buildFavoriteStation(CLOSED_STATION)] });

  expect(screen.getByText('Closed')).toBeVisible();
});

it('names the nearest station with a nonzero count for the mode', async () => {
  const { stores } = await renderFavorites({ favorites: [buildFavoriteStation(FULL_STATION)] });
  expect(screen.queryByText(/^Nearest/)).toBeNull();

  act(() => updateSettings(stores.settings, { mapMode: 'docks' }));
  await settleApp();

  expect(screen.getByText(/^Nearest free dock: Pau Claris, 114/)).toBeVisible();
});

it('updates the counts on pull to refresh', async () => {
  const { phone } = await renderFavorites({ favorites: [FAVORITE] });
  phone.feed.updateStation(VALENCIA.id, { docks: 2 });

  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(getButton(/^Gym, .*2 free docks$/)).toBeVisible();
});

it('centers the map on a tapped favorite and opens its sheet', async () => {
  await renderFavorites({ favorites: [FAVORITE] });

  await pressButton(/^Gym/);

  expect(screen.getByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  expect(getMapCamera().center.lon).toBeCloseTo(VALENCIA.lon, 5);
});

describe('a favorite that is not in the feed', () => {
  const favorites = [buildFavoriteStation(MISSING_STATION)];

  it('keeps its name and distance, and says that it is unavailable', async () => {
    await renderFavorites({ favorites });

    expect(getButton('Marina, 5, 600 m, Unavailable')).toBeVisible();
  });

  it('recovers when the station returns', async () => {
    const { phone, advanceClock } = await renderFavorites({ favorites });

    phone.feed.setStations([...SAMPLE_STATIONS, MISSING_STATION]);
    phone.clock.shiftWallClock(DAY_MS);
    await advanceClock(MINUTE_MS);

    expect(getButton(/^Marina, 5, .*13 free docks$/)).toBeVisible();
  });

  it('can be removed from its sheet', async () => {
    const { stores } = await renderFavorites({ favorites });
    await pressButton(/^Marina, 5/);

    await pressButton('Remove from favorites');

    expect(stores.favoriteStations.getState().favorites).toEqual([]);
  });

  it('is not called unavailable before any feed has loaded', async () => {
    await renderFavorites({ favorites, isConnected: false });

    expect(getButton(/^Marina, 5, .*No counts yet$/)).toBeVisible();
    expect(screen.getByText('Connect to the internet to load the stations.')).toBeVisible();
  });
});

describe('storage faults', () => {
  it('shows an error instead of an empty list after a failed read, and retries', async () => {
    const { setPhoneState } = await renderFavorites({
      favorites: [FAVORITE],
      storageFault: 'read',
    });
    expect(screen.getByRole('heading', { name: 'Can’t open your saved data' })).toBeVisible();

    await setPhoneState({ storageFault: null });
    await pressButton('Retry');

    expect(getButton(/^Gym/)).toBeVisible();
  });

  it('says that a change has not been saved', async () => {
    const { setPhoneState } = await renderFavorites({ favorites: [FAVORITE] });
    await setPhoneState({ storageFault: 'write' });

    await pressButton('Edit');
    await pressButton('Remove Gym');

    expect(screen.getByText('Changes not saved yet')).toBeVisible();
  });
});
