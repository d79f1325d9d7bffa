import { screen } from '@testing-library/react-native';
import { formatCoordinates } from '@/lib/geo/geo-point';
import { buildSavedAddress } from '@/test/support/build-favorites';
import { getPointFromCenter } from '@/test/support/build-station';
import { openAddressesTab, openFavorites, renderFavorites } from '@/test/support/favorites-queries';
import { getButton, pressButton } from '@/test/support/render-app';

/** 80 m beyond València, 284. */
const HOME = buildSavedAddress('Home', getPointFromCenter(200, 40));
/** 390 m beyond Girona, 68, which has no free dock, and outside the rider's alert radius. */
const WORK = buildSavedAddress('Work', getPointFromCenter(700, 180));

async function renderAddresses(options: Parameters<typeof renderFavorites>[0]) {
  const app = await renderFavorites(options);
  await openAddressesTab();
  return app;
}

it('shows the nearest station with its counts', async () => {
  await renderAddresses({ addresses: [HOME] });

  expect(
    getButton('Nearest station, València, 284, 80 m, 7 mechanical bikes, 4 e-bikes, 13 free docks'),
  ).toBeVisible();
});

it('adds the nearest free dock when the nearest station is full', async () => {
  await renderAddresses({ addresses: [WORK] });

  expect(getButton(/^Nearest station, Girona, 68/)).toBeVisible();
  expect(getButton(/^Nearest free dock, Pau Claris, 114/)).toBeVisible();
});

it('shows coordinates until the address text is known', async () => {
  const { setPhoneState } = await renderAddresses({
    addresses: [buildSavedAddress('Home', { formatted: '' })],
    isConnected: false,
  });
  expect(getButton(`Home, ${formatCoordinates(getPointFromCenter(0))}`)).toBeVisible();

  await setPhoneState({ isConnected: true });

  expect(getButton('Home, Passeig de Gràcia, 140')).toBeVisible();
});

it('leads to List at the address', async () => {
  await renderAddresses({ addresses: [HOME] });

  await pressButton(/^Nearest station/);

  expect(screen.getByRole('heading', { name: 'Near Home' })).toBeVisible();
});

it('opens Point Sheet at a tapped address', async () => {
  const { stores } = await renderAddresses({ addresses: [HOME] });

  await pressButton('Home, Home Street, 1');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(stores.map.getState().selection).toMatchObject({ point: getPointFromCenter(200, 40) });
});

it.each([
  ['the empty state', []],
  ['the list', [HOME]],
])('opens Search to add an address from %s', async (_, addresses) => {
  const { view } = await renderAddresses({ addresses });

  await pressButton('Add an address');

  expect(view.getPathnameWithParams()).toBe('/search?intent=save-address');
});

describe('the bell', () => {
  const START_LABEL = 'Start monitored route to Work';

  it('starts a monitored route that is named after the label', async () => {
    const { phone } = await renderAddresses({ addresses: [WORK] });

    await pressButton(START_LABEL);

    expect(screen.getByText('Watching docks at Work')).toBeVisible();
    expect(phone.state.getState().openedUrls).toHaveLength(1);
  });

  it('cancels the route that leads to its address', async () => {
    const { stores } = await renderAddresses({ addresses: [HOME, WORK] });
    await pressButton(START_LABEL);
    await openFavorites();

    await pressButton('Cancel monitored route to Work');

    expect(stores.arrival.getState().watch?.state).toBe('cancelled');
  });

  it('is disabled offline', async () => {
    await renderAddresses({ addresses: [WORK], isConnected: false });

    expect(getButton(START_LABEL)).toBeDisabled();
    expect(screen.getByText(/A monitored route needs live dock counts/)).toBeVisible();
  });

  it('is disabled without notification permission, beside a link to Settings', async () => {
    await renderAddresses({ addresses: [WORK], notifications: 'denied' });

    expect(getButton(START_LABEL)).toBeDisabled();
    expect(getButton('Open Settings')).toBeVisible();
  });
});
