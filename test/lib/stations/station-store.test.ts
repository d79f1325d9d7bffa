import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { buildStation, SAMPLE_STATIONS } from '@/test/support/build-station';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  START_TIME,
  type TestPhoneOptions,
} from '@/test/support/test-phone';

async function launchStations(options: TestPhoneOptions = {}) {
  const phone = createTestPhone(options);
  const { stations } = await launchApp(phone);
  const countStatusRequests = () =>
    phone.feed.requestedUrls.filter((url) => url.endsWith('station_status.json')).length;

  async function setPhoneState(changes: TestPhoneOptions) {
    phone.state.setState(changes);
    await flushPromises();
  }
  return { phone, stations, countStatusRequests, setPhoneState };
}

describe('refreshing', () => {
  test('loads the stations of the feed at launch', async () => {
    const { stations } = await launchStations();
    expect(stations.getState().stations).toEqual(
      SAMPLE_STATIONS.map((station) => ({ ...station, fetchedAt: START_TIME / SECOND_MS })),
    );
  });

  test('shows new counts after 60 seconds', async () => {
    const { phone, stations } = await launchStations();
    phone.feed.updateStation('218', { docks: 2 });

    await phone.clock.advance(MINUTE_MS - 1);
    expect(stations.getState().stationsById.get('218')?.docks).toBe(13);
    await phone.clock.advance(1);
    expect(stations.getState().stationsById.get('218')?.docks).toBe(2);
  });

  test('requests nothing in the background and once on return', async () => {
    const { phone, countStatusRequests, setPhoneState } = await launchStations();
    await setPhoneState({ isAppActive: false });
    await phone.clock.advance(10 * MINUTE_MS);
    expect(countStatusRequests()).toBe(1);

    await setPhoneState({ isAppActive: true });
    await phone.clock.advance(SECOND_MS);
    expect(countStatusRequests()).toBe(2);
  });

  test('requests nothing by itself in a headless process', async () => {
    const { phone, setPhoneState } = await launchStations({ isAppActive: false });
    await setPhoneState({ isConnected: false });
    await setPhoneState({ isConnected: true });
    expect(phone.feed.requestedUrls).toEqual([]);
  });

  test('refreshes on request in a headless process', async () => {
    const { stations } = await launchStations({ isAppActive: false });
    expect(await stations.refresh({ isStatusOnly: true })).toBe(true);
    expect(stations.getState().stations).toHaveLength(SAMPLE_STATIONS.length);
  });

  test('concurrent refreshes share one request', async () => {
    const { stations, countStatusRequests } = await launchStations();
    expect(await Promise.all([stations.refresh(), stations.refresh()])).toEqual([true, true]);
    expect(countStatusRequests()).toBe(2);
  });

  test('does not join a request that was suspended with the process', async () => {
    const { phone, stations, countStatusRequests, setPhoneState } = await launchStations();
    phone.feed.setFault('slow');
    void stations.refresh();
    await flushPromises();
    await setPhoneState({ isAppActive: false });
    await phone.clock.advance(10 * MINUTE_MS);

    void stations.refresh();
    await flushPromises();
    expect(countStatusRequests()).toBe(3);
  });
});

describe('failures', () => {
  test.each(['failing', 'malformed', 'slow'] as const)(
    'a %s feed keeps the stations and recovers at the next interval',
    async (fault) => {
      const { phone, stations } = await launchStations();
      const loadedStations = stations.getState().stations;
      phone.feed.setFault(fault);
      await phone.clock.advance(MINUTE_MS + 10 * SECOND_MS);
      expect(stations.getState()).toMatchObject({
        stations: loadedStations,
        hasRefreshFailed: true,
      });

      phone.feed.setFault(null);
      await phone.clock.advance(50 * SECOND_MS);
      expect(stations.getState().hasRefreshFailed).toBe(false);
    },
  );

  test('a first launch offline fails without data and loads on reconnection', async () => {
    const { stations, setPhoneState } = await launchStations({ isConnected: false });
    expect(stations.getState()).toMatchObject({ updatedAt: null, hasRefreshFailed: true });

    await setPhoneState({ isConnected: true });
    expect(stations.getState()).toMatchObject({ updatedAt: START_TIME, hasRefreshFailed: false });
  });

  test('a flapping connection keeps one request and one interval', async () => {
    const { phone, countStatusRequests, setPhoneState } = await launchStations();
    phone.feed.setFault('slow');
    for (let flapCount = 0; flapCount < 10; flapCount += 1) {
      await setPhoneState({ isConnected: false });
      await setPhoneState({ isConnected: true });
    }
    expect(countStatusRequests()).toBe(2);

    phone.feed.setFault(null);
    await phone.clock.advance(2 * MINUTE_MS);
    expect(countStatusRequests()).toBe(4);
  });

  test('a request from before a reconnection is repeated as soon as it fails', async () => {
    const { phone, stations, countStatusRequests, setPhoneState } = await launchStations();
    phone.feed.setFault('slow');
    void stations.refresh();
    await flushPromises();
    await setPhoneState({ isConnected: false });
    await setPhoneState({ isConnected: true });

    await phone.clock.advance(10 * SECOND_MS);
    expect(countStatusRequests()).toBe(3);
  });
});

describe('data age', () => {
  test('turns stale just after 5 minutes although no refresh succeeds', async () => {
    const { phone, stations } = await launchStations();
    phone.feed.setFault('failing');

    await phone.clock.advance(5 * MINUTE_MS);
    expect(stations.getState()).toMatchObject({ ageMinutes: 5, isStale: false });
    await phone.clock.advance(1);
    expect(stations.getState()).toMatchObject({ ageMinutes: 5, isStale: true });
  });

  test('grows while a frozen feed keeps answering', async () => {
    const { phone, stations } = await launchStations();
    phone.feed.setFault('frozen');
    await phone.clock.advance(7 * MINUTE_MS);
    expect(stations.getState()).toMatchObject({
      ageMinutes: 7,
      isStale: true,
      hasRefreshFailed: false,
    });
  });

  test('is current on return to the foreground, before the request completes', async () => {
    const { phone, stations, setPhoneState } = await launchStations();
    await setPhoneState({ isAppActive: false });
    await phone.clock.advance(12 * MINUTE_MS);

    phone.state.setState({ isAppActive: true });
    expect(stations.getState()).toMatchObject({ ageMinutes: 12, isStale: true });
  });

  test('is current after load in the background', async () => {
    const { phone, stations, setPhoneState } = await launchStations();
    await setPhoneState({ isAppActive: false });
    await phone.clock.advance(12 * MINUTE_MS);

    await stations.load();
    expect(stations.getState().ageMinutes).toBe(12);
  });

  test('keeps growing after the clock is set back', async () => {
    const { phone, stations } = await launchStations();
    phone.feed.setFault('failing');
    await phone.clock.advance(3 * MINUTE_MS);

    phone.clock.shiftWallClock(-DAY_MS);
    await phone.clock.advance(4 * MINUTE_MS);
    expect(stations.getState()).toMatchObject({ ageMinutes: 6, isStale: true });
  });

  test('recovers at the next interval after the clock is set forward', async () => {
    const { phone, stations } = await launchStations();
    phone.clock.shiftWallClock(3 * HOUR_MS);
    await phone.clock.advance(MINUTE_MS);
    expect(stations.getState()).toMatchObject({ ageMinutes: 0, isStale: false });
  });
});

describe('bike types', () => {
  test.each([
    [{ ebike: 0 }, true, false],
    [{ mechanical: 0 }, false, true],
    [{ mechanical: 0, ebike: 0 }, true, true],
  ])('a network with %j has mechanical %s and e-bikes %s', async (counts, ...expected) => {
    const { stations } = await launchStations({ stations: [buildStation(counts)] });
    const { hasMechanicalBikes, hasEbikes } = stations.getState();
    expect([hasMechanicalBikes, hasEbikes]).toEqual(expected);
  });

  test.each([
    [1, true],
    [24, false],
  ])('after a restart and %i h without an e-bike, hasEbikes is %s', async (gapHours, expected) => {
    const { phone } = await launchStations({ stations: [buildStation()] });
    phone.feed.updateStation('1', { ebike: 0 });
    phone.clock.shiftWallClock(gapHours * HOUR_MS);

    const { stations } = await launchApp(phone);
    expect(stations.getState().hasEbikes).toBe(expected);
  });
});
