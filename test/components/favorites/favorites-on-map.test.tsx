import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFavoriteStation, buildSavedAddress } from '@/test/support/build-favorites';
import { getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import { renderFavorites, saveLabel } from '@/test/support/favorites-queries';
import { listMarkers, longPressMap, pressMarker } from '@/test/support/map-queries';
import { getButton, pressButton, settleApp } from '@/test/support/render-app';

describe('the star in Station Sheet', () => {
  it('toggles with a haptic', async () => {
    const { phone } = await renderFavorites({ initialUrl: '/' });
    await pressMarker(/^València, 284/);
    phone.state.setState({ playedHaptics: [] });

    await pressButton('Add to favorites');

    expect(getButton('Remove from favorites')).toBeOnTheScreen();
    expect(phone.state.getState().playedHaptics).toEqual(['impact']);
  });

  it('counts two taps that arrive before a render as on and off', async () => {
    await renderFavorites({ initialUrl: '/' });
    await pressMarker(/^València, 284/);
    const star = getButton('Add to favorites');

    act(() => {
      fireEvent.press(star);
      fireEvent.press(star);
    });
    await settleApp();

    expect(getButton('Add to favorites')).toBeOnTheScreen();
  });

  it('offers Undo, which restores the label', async () => {
    const favorites = [buildFavoriteStation(SAMPLE_STATIONS[0]!, { label: 'Gym' })];
    await renderFavorites({ favorites, initialUrl: '/' });
    await pressMarker(/^Gym/);
    await pressButton('Remove from favorites');

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  });
});

describe('a saved address on the map', () => {
  beforeEach(() =>
    renderFavorites({
      addresses: [buildSavedAddress('Home', getPointFromCenter(100))],
      initialUrl: '/',
    }),
  );

  it('is recognized by a long press beside it', async () => {
    await longPressMap(getPointFromCenter(105));

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save address' })).toBeNull();
  });

  it('is renamed from the sheet of its pin', async () => {
    await pressMarker('Saved address, Home');

    await pressButton('Edit');
    await saveLabel('Flat');

    expect(listMarkers(/^Saved address/)).toMatchObject([
      { accessibilityLabel: 'Saved address, Flat' },
    ]);
  });

  it('is removed from the sheet of its pin', async () => {
    await pressMarker('Saved address, Home');

    await pressButton('Remove');

    expect(listMarkers(/^Saved address/)).toEqual([]);
    expect(getButton('Save address')).toBeOnTheScreen();
  });
});
