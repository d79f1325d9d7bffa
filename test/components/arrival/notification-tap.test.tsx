import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { MINUTE_MS } from '@/lib/time';
import { BEST_STATION, getLastNotification } from '@/test/support/arrival-ride';
import { listPolylines } from '@/test/support/map-queries';
import { renderApp, settleApp } from '@/test/support/render-app';
import { renderRide, START_LABEL } from '@/test/support/render-ride';

async function tapWhileKilled(action: 'open' | 'directions') {
  const { phone, view, rideTo } = await renderRide();
  await rideTo(390);
  view.unmount();
  phone.killProcess();
  phone.state.setState({ openedUrls: [] });
  phone.arrival.notifier.tapNotification(getLastNotification(phone).id, action);
  return phone;
}

it.each(['/settings', '/list'] as const)('leaves %s for Map', async (route) => {
  const { view, rideTo, tapNotification } = await renderRide();
  act(() => router.navigate(route));
  await settleApp();
  await rideTo(390);
  await tapNotification();
  expect(view.getPathname()).toBe('/');
});

it('shows the route after a cold start', async () => {
  const phone = await tapWhileKilled('open');
  const { view } = await renderApp({ phone, initialUrl: '/favorites' });
  await settleApp();
  expect(view.getPathname()).toBe('/');
  expect(listPolylines()).toHaveLength(1);
});

it('opens the navigation app once for the Directions action, across restarts', async () => {
  const phone = await tapWhileKilled('directions');
  (await renderApp({ phone })).view.unmount();
  await renderApp({ phone });
  expect(phone.state.getState().openedUrls).toEqual([
    expect.stringContaining(BEST_STATION.lon.toFixed(6)),
  ]);
});

it('shows the route of an alert whose monitoring has ended', async () => {
  const { setPhoneState, rideTo, advanceClock, tapNotification } = await renderRide();
  await setPhoneState({ isAppActive: false });
  await rideTo(390);
  await advanceClock(11 * MINUTE_MS);
  expect(listPolylines()).toEqual([]);
  await tapNotification();
  expect(listPolylines()).toHaveLength(1);
});

it('opens Point Sheet on the destination after a failure', async () => {
  const { phone, rideTo, advanceClock, tapNotification } = await renderRide();
  phone.feed.setFault('zero-docks');
  await rideTo(390);
  await advanceClock(10 * MINUTE_MS);
  await tapNotification();
  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: START_LABEL })).toBeEnabled();
});
