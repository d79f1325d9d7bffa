import { screen } from '@testing-library/react-native';
import { convertToLatLng, getDistanceM } from '@/lib/geo/geo-point';
import { MINUTE_MS } from '@/lib/time';
import {
  BEST_STATION,
  DESTINATION,
  getPointOnRoute,
  listBackgroundWork,
  NEXT_STATION,
} from '@/test/support/arrival-ride';
import { getMapCamera, listCircles, listPolylines, panMapTo } from '@/test/support/map-queries';
import { pressButton, pressTab } from '@/test/support/render-app';
import { renderRide } from '@/test/support/render-ride';

describe('on the way', () => {
  it('shows the radius, the distance left and the best dock', async () => {
    const { rideTo } = await renderRide();
    await rideTo(720);
    expect(listCircles()).toContainEqual(
      expect.objectContaining({ center: convertToLatLng(DESTINATION), radius: 400 }),
    );
    expect(screen.getByText('720 m to go · alert at 400 m')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Best dock right now, València, 284/ }),
    ).toBeOnTheScreen();
  });

  it('shows dock counts', async () => {
    await renderRide();
    expect(screen.getByRole('tab', { name: 'Docks' })).toBeSelected();
  });

  it('can show another mode', async () => {
    await renderRide();
    await pressTab('E-bikes');
    expect(screen.getByRole('tab', { name: 'E-bikes' })).toBeSelected();
  });

  it('returns to the stored mode when the route ends', async () => {
    await renderRide();
    await pressButton('Cancel monitored route');
    expect(screen.getByRole('tab', { name: 'Bikes' })).toBeSelected();
  });

  it('ends with Cancel', async () => {
    const { phone } = await renderRide();
    await pressButton('Cancel monitored route');
    expect(screen.queryByText('Watching docks at Work')).toBeNull();
    expect(listBackgroundWork(phone)).toEqual([]);
  });

  it('says that docks are full and that the checks continue', async () => {
    const { phone, rideTo } = await renderRide();
    phone.feed.setFault('zero-docks');
    await rideTo(390);
    expect(screen.getByText('Docks are full right now')).toBeOnTheScreen();
    expect(screen.getByText('Checking every minute')).toBeOnTheScreen();
  });

  it('warns when notifications were turned off', async () => {
    const { setPhoneState } = await renderRide();
    await setPhoneState({ isAppActive: false, notifications: 'denied' });
    await setPhoneState({ isAppActive: true });
    expect(screen.getByRole('button', { name: /^Notifications are off/ })).toBeOnTheScreen();
  });
});

describe('after the alert', () => {
  async function renderRoute() {
    const ride = await renderRide();
    await ride.rideTo(390);
    return ride;
  }

  it('draws the line from wherever the rider is', async () => {
    const { rideTo } = await renderRoute();
    await rideTo(200);
    expect(listPolylines()[0]?.coordinates[0]).toEqual(convertToLatLng(getPointOnRoute(200)));
  });

  it('keeps the count live', async () => {
    const { phone, advanceClock } = await renderRoute();
    phone.feed.updateStation(BEST_STATION.id, { docks: 2 });
    await advanceClock(MINUTE_MS);
    expect(
      screen.getByRole('button', { name: /^Dock here.*València, 284, 2 free docks/ }),
    ).toBeOnTheScreen();
  });

  it('moves the route when the station fills up', async () => {
    const { phone, advanceClock } = await renderRoute();
    phone.feed.updateStation(BEST_STATION.id, { docks: 0 });
    await advanceClock(MINUTE_MS);
    expect(listPolylines()[0]?.coordinates[1]).toEqual(convertToLatLng(NEXT_STATION));
  });

  it('opens cycling directions to the station', async () => {
    const { phone } = await renderRoute();
    await pressButton('Directions');
    expect(phone.state.getState().openedUrls.at(-1)).toMatch(
      new RegExp(`${BEST_STATION.lon.toFixed(6)}.*cycling$`),
    );
  });

  it('brings the route back into view when its card is tapped', async () => {
    await renderRoute();
    await panMapTo(getPointOnRoute(3000));
    await pressButton(/^Dock here/);
    expect(getDistanceM(getMapCamera().center, BEST_STATION)).toBeLessThan(400);
  });

  it('ends with Done', async () => {
    const { phone } = await renderRoute();
    await pressButton('Done');
    expect(listPolylines()).toEqual([]);
    expect(listBackgroundWork(phone)).toEqual([]);
  });

  it('keeps the station on screen for 5 minutes after the rider reaches it', async () => {
    const { setPhoneState, advanceClock } = await renderRoute();
    await setPhoneState({ riderPoint: BEST_STATION });
    await advanceClock(4 * MINUTE_MS);
    expect(screen.getByRole('button', { name: /^Dock here/ })).toBeOnTheScreen();
    await advanceClock(2 * MINUTE_MS);
    expect(screen.queryByRole('button', { name: /^Dock here/ })).toBeNull();
  });
});
