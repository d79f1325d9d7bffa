import { screen } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '@/dev/stand-ins/stand-in-system';
import { convertToLatLng } from '@/lib/geo/geo-point';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  BEST_STATION,
  getLastNotification,
  getPointOnRoute,
  listNoticeKinds,
} from '@/test/support/arrival-ride';
import { CITY_CENTER } from '@/test/support/build-station';
import { listMarkers, listPolylines, longPressMap } from '@/test/support/map-queries';
import { createPresetPhone, pressButton, renderApp } from '@/test/support/render-app';
import { renderPointSheet, renderRide, START_LABEL } from '@/test/support/render-ride';
import { launchApp } from '@/test/support/test-phone';

it('acceptance 8: entering the radius notifies with the station, and the tap shows the route', async () => {
  const { phone, setPhoneState, rideTo, tapNotification } = await renderRide();
  expect(phone.state.getState().openedUrls).toEqual([expect.stringMatching(/cycling$/)]);
  await setPhoneState({ isAppActive: false });
  await rideTo(410);
  expect(listNoticeKinds(phone)).toEqual([]);

  await rideTo(390);
  expect(getLastNotification(phone).title).toBe('Dock at València, 284');

  await tapNotification();
  expect(listPolylines()).toMatchObject([
    { coordinates: [getPointOnRoute(390), BEST_STATION].map(convertToLatLng) },
  ]);
  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

it('acceptance 9: with every station full, the watch fails after 10 minutes', async () => {
  const { phone, stores, setPhoneState, rideTo, advanceClock } = await renderRide();
  phone.feed.setFault('zero-docks');
  await setPhoneState({ isAppActive: false });
  await rideTo(390);
  await advanceClock(10 * MINUTE_MS - SECOND_MS);
  expect(stores.arrival.getState().watch?.state).toBe('armed');

  await advanceClock(SECOND_MS);
  expect(listNoticeKinds(phone)).toEqual(['docksFull', 'noDockFailure']);
  expect(getLastNotification(phone).title).toBe('No free dock nearby');
  expect(stores.arrival.getState().watch?.state).toBe('failed');
});

it('acceptance 10: offline with a cache, Map shows markers and a banner, and Start is disabled', async () => {
  const phone = createPresetPhone();
  await launchApp(phone);
  phone.state.setState({ isConnected: false });
  await renderApp({ phone });
  expect(listMarkers(/València, 284/)).toHaveLength(1);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await longPressMap(CITY_CENTER);
  expect(screen.getByRole('button', { name: START_LABEL })).toBeDisabled();
  expect(screen.getByText(/A monitored route needs live dock counts/)).toBeOnTheScreen();
});

it('acceptance 11: with notifications denied, Start is disabled with a link to settings', async () => {
  const { phone } = await renderPointSheet({ notifications: 'denied' });
  expect(screen.getByRole('button', { name: START_LABEL })).toBeDisabled();
  await pressButton('Open Settings');
  expect(phone.state.getState().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});
