import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SECOND_MS } from '@/lib/time';
import { getPointOnRoute } from '@/test/support/arrival-ride';
import { longPressMap } from '@/test/support/map-queries';
import { pressButton } from '@/test/support/render-app';
import { renderPointSheet, renderRide, START_LABEL } from '@/test/support/render-ride';

const getStartButton = () => screen.getByRole('button', { name: START_LABEL });

it('enables Start on return from system settings', async () => {
  const { setPhoneState } = await renderPointSheet({ background: 'denied' });
  expect(getStartButton()).toBeDisabled();
  expect(screen.getByText(/Always allow location/)).toBeOnTheScreen();
  await setPhoneState({ isAppActive: false, background: 'granted' });
  await setPhoneState({ isAppActive: true });
  expect(getStartButton()).toBeEnabled();
});

it('explains background location before the system asks for it', async () => {
  const { phone } = await renderPointSheet({ background: 'undetermined' });
  await pressButton(START_LABEL);
  expect(
    screen.getByText(Platform.OS === 'ios' ? /Always Allow/ : /Allow all the time/),
  ).toBeOnTheScreen();
  expect(phone.location.shownPrompts).toEqual([]);

  await pressButton('Continue');
  expect(screen.getByText('Watching docks at Work')).toBeOnTheScreen();
});

it('leaves Start enabled after Not now', async () => {
  await renderPointSheet({ background: 'undetermined' });
  await pressButton(START_LABEL);
  await pressButton('Not now');
  expect(getStartButton()).toBeEnabled();
});

it('tells the rider when the phone refuses to start the route', async () => {
  const { phone, advanceClock } = await renderPointSheet();
  phone.arrival.tasks.setState({ refusedGeofenceStartCount: Infinity });
  await pressButton(START_LABEL);
  await advanceClock(2 * SECOND_MS);
  expect(screen.getByText(/couldn’t start the monitored route/)).toBeOnTheScreen();
});

it('names the nearest station when none is within 1500 m', async () => {
  await renderPointSheet();
  await longPressMap(getPointOnRoute(2000));
  expect(
    screen.getByText('No station within 1.5 km. The nearest is Girona, 68, 2 km from here.'),
  ).toBeOnTheScreen();
});

it('says that Start replaces the running route', async () => {
  await renderRide();
  await longPressMap(getPointOnRoute(500));
  expect(screen.getByText('This replaces your route to Work.')).toBeOnTheScreen();
});
