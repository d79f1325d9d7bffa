import { screen } from '@testing-library/react-native';
import { DEFAULT_NETWORK } from '@/constants/networks';
import { buildStation } from '@/test/support/build-station';
import { PARIS, UNCOVERED_POINT } from '@/test/support/networks';
import { pressButton, renderApp } from '@/test/support/render-app';

async function reopenInParis() {
  const { phone, view } = await renderApp();
  view.unmount();
  phone.killProcess();
  phone.state.setState({ riderPoint: PARIS.center });
  return renderApp({ phone });
}

test('a first launch in Paris selects it without a banner', async () => {
  const { stores } = await renderApp({
    riderPoint: PARIS.center,
    stations: [buildStation(PARIS.center)],
  });

  expect(stores.network.getState().network).toBe(PARIS);
  expect(screen.queryByText(/^Showing|^Riding in/)).toBeNull();
});

test('without a position, Map names the city and leads to the list', async () => {
  const { view } = await renderApp({ foreground: 'denied', background: 'denied' });
  expect(screen.getByText('Showing Barcelona')).toBeOnTheScreen();

  await pressButton('Change city');
  expect(view.getPathname()).toBe('/cities');
});

test('far from every network, Map names the city and offers to change it', async () => {
  await renderApp({ riderPoint: UNCOVERED_POINT });

  expect(screen.getByText('Showing Barcelona')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change city' })).toBeOnTheScreen();
});

test('accepting the offer in another city switches to it', async () => {
  const { stores } = await reopenInParis();
  await pressButton('Switch to Paris');

  expect(stores.network.getState().network).toBe(PARIS);
  expect(screen.queryByText('Riding in Paris?')).toBeNull();
});

test('dismissing the offer keeps the city', async () => {
  const { stores } = await reopenInParis();
  await pressButton('Close');

  expect(stores.network.getState().network).toBe(DEFAULT_NETWORK);
  expect(screen.queryByText('Riding in Paris?')).toBeNull();
});

test('the default city is not named while the first position is expected', async () => {
  await renderApp({ riderPoint: null });
  expect(screen.queryByText('Showing Barcelona')).toBeNull();
});

test('the default city is named while location services are off', async () => {
  await renderApp({ areServicesEnabled: false });
  expect(screen.getByText('Showing Barcelona')).toBeOnTheScreen();
});

test('the default city is named once the first position is overdue', async () => {
  const { advanceClock } = await renderApp({ riderPoint: null });
  await advanceClock(30_000);
  expect(screen.getByText('Showing Barcelona')).toBeOnTheScreen();
});
