import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  BEST_STATION,
  buildPosition,
  getLastNotification,
  getPointOnRoute,
  listBackgroundWork,
  listNoticeKinds,
  NEXT_STATION,
  startRide,
  UPDATE_INTERVAL_MS,
} from '@/test/support/arrival-ride';
import { flushPromises, type TestPhone } from '@/test/support/test-phone';

const takeRequestedFiles = (phone: TestPhone) =>
  phone.feed.requestedUrls.splice(0).map((url) => url.split('/').at(-1));

describe('status requests', () => {
  it.each([
    [2500, 0],
    [2300, 3],
  ])('over 3 minutes at %i m number %i', async (distanceM, requestCount) => {
    const { phone } = await startRide();
    takeRequestedFiles(phone);
    phone.state.setState({ riderPoint: getPointOnRoute(distanceM) });
    await phone.clock.advance(3 * MINUTE_MS);
    expect(takeRequestedFiles(phone)).toHaveLength(requestCount);
  });

  it('are the only requests on entry', async () => {
    const { phone, rideTo } = await startRide();
    takeRequestedFiles(phone);
    await rideTo(390);
    expect(takeRequestedFiles(phone)).toEqual(['station_status.json']);
  });

  it('are the only requests on entry although vehicle types are missing', async () => {
    const { phone, openApp, rideTo } = await startRide();
    const { fetchText } = phone.feed.transport;
    jest.spyOn(phone.feed.transport, 'fetchText').mockImplementation(async (url, signal) => {
      const response = await fetchText(url, signal);
      return url.endsWith('vehicle_types.json') ? { status: 503, body: '' } : response;
    });
    phone.storage.items.delete('feed-metadata');
    await openApp();
    takeRequestedFiles(phone);
    await rideTo(390);
    expect(takeRequestedFiles(phone)).toEqual(['station_status.json']);
  });

  it('repeat every minute while docks are full', async () => {
    const { phone, rideTo } = await startRide();
    phone.feed.setFault('zero-docks');
    await rideTo(390);
    takeRequestedFiles(phone);
    await phone.clock.advance(HOUR_MS);
    expect(takeRequestedFiles(phone)).toHaveLength(10);
  });
});

describe('entry', () => {
  it('uses the counts of the moment', async () => {
    const { phone, rideTo, getWatch } = await startRide();
    await rideTo(450);
    phone.feed.updateStation(BEST_STATION.id, { docks: 0 });
    await rideTo(390);
    expect(getWatch()?.suggestedStationId).toBe(NEXT_STATION.id);
  });

  it('falls back to cached counts after 5 s, although timers are frozen', async () => {
    const { phone, rideTo } = await startRide();
    await phone.clock.advance(2 * MINUTE_MS);
    phone.feed.setFault('slow');
    await rideTo(390);
    expect(listNoticeKinds(phone)).toEqual([]);
    await phone.clock.advance(5 * SECOND_MS);
    expect(getLastNotification(phone).body).toMatch(/Updated 2 min ago\.$/);
  });

  it('alerts as soon as a reply arrives after the timeout', async () => {
    const { phone, rideTo } = await startRide();
    await phone.clock.advance(6 * MINUTE_MS);
    phone.feed.setFault('slow');
    await rideTo(390);
    await phone.clock.advance(7 * SECOND_MS);
    phone.feed.setFault(null);
    await flushPromises();
    expect(listNoticeKinds(phone)).toEqual(['docksUnknown', 'suggestion']);
  });

  it('does not wait for a request that hangs since before the app left the foreground', async () => {
    const { phone, stores, rideTo } = await startRide();
    jest.spyOn(phone.feed.transport, 'fetchText').mockReturnValueOnce(new Promise(() => {}));
    void stores.stations.refresh();
    await phone.clock.advance(20 * SECOND_MS);
    phone.feed.updateStation(BEST_STATION.id, { docks: 0 });
    await rideTo(390);
    expect(getLastNotification(phone).data.stationId).toBe(NEXT_STATION.id);
  });

  it('alerts when a dock frees up during the retries', async () => {
    const { phone, rideTo } = await startRide();
    phone.feed.setFault('zero-docks');
    await rideTo(390);
    await phone.clock.advance(4 * MINUTE_MS);
    phone.feed.setFault(null);
    await phone.clock.advance(HOUR_MS);
    expect(listNoticeKinds(phone)).toEqual(['docksFull', 'suggestion']);
  });

  it('says that docks could not be checked when the feed never answered', async () => {
    const { phone, rideTo } = await startRide();
    await phone.clock.advance(6 * MINUTE_MS);
    phone.feed.setFault('failing');
    await rideTo(390);
    await phone.clock.advance(HOUR_MS);
    expect(listNoticeKinds(phone)).toEqual(['docksUnknown', 'feedFailure']);
  });

  it('is found in a batch of positions that ends outside the radius', async () => {
    const { phone } = await startRide();
    const now = phone.clock.getNow();
    const positions = [buildPosition(450, now), buildPosition(390, now - 10 * SECOND_MS)];
    await phone.arrival.tasks.emitEvent({ type: 'positions', positions });
    expect(listNoticeKinds(phone)).toEqual(['suggestion']);
  });

  it('alerts once for overlapping events', async () => {
    const { phone, getWatch } = await startRide();
    phone.state.setState({ riderPoint: getPointOnRoute(390) });
    const { emitEvent } = phone.arrival.tasks;
    const enter = { type: 'geofence', geofenceId: getWatch()!.id, transition: 'enter' } as const;
    const positions = [buildPosition(390, phone.clock.getNow())];
    await Promise.all([
      emitEvent(enter),
      emitEvent({ type: 'positions', positions }),
      emitEvent(enter),
    ]);
    expect(listNoticeKinds(phone)).toEqual(['suggestion']);
  });

  it.each(['enter', 'exit'] as const)(
    'is not caused by a geofence %s far from the radius',
    async (transition) => {
      const { phone, getWatch } = await startRide();
      await phone.arrival.tasks.emitEvent({
        type: 'geofence',
        geofenceId: getWatch()!.id,
        transition,
      });
      expect(getWatch()?.enteredAt).toBeNull();
    },
  );
});

describe('during a fetch', () => {
  async function enterWithSlowFeed() {
    const ride = await startRide();
    ride.phone.feed.setFault('slow');
    await ride.rideTo(390);
    ride.phone.state.setState({ isAppActive: true });
    return ride;
  }

  it('Cancel takes effect at once and no alert follows', async () => {
    const { phone, stores } = await enterWithSlowFeed();
    await stores.arrival.cancelWatch();
    expect(listBackgroundWork(phone)).toEqual([]);
    phone.feed.setFault(null);
    await phone.clock.advance(HOUR_MS);
    expect(listNoticeKinds(phone)).toEqual([]);
  });

  it('a new watch does not receive the result of the old one', async () => {
    const { phone, startWatch, getWatch } = await enterWithSlowFeed();
    await startWatch({ ...getPointOnRoute(-300), label: 'Home' });
    phone.feed.setFault(null);
    await phone.clock.advance(MINUTE_MS);
    expect(getWatch()).toMatchObject({ label: 'Home', state: 'armed' });
    expect(listNoticeKinds(phone)).toEqual([]);
  });
});

describe('after the alert', () => {
  it('a replacement is the only notification left in the tray', async () => {
    const { phone, rideTo } = await startRide();
    await rideTo(390);
    phone.feed.updateStation(BEST_STATION.id, { docks: 0 });
    await phone.clock.advance(MINUTE_MS);
    expect(phone.arrival.notifier.getState().tray).toMatchObject([
      { title: 'New plan: dock at Provença, 241' },
    ]);
  });

  it('reaching the station stops all background work', async () => {
    const { phone, rideTo } = await startRide();
    await rideTo(390);
    expect(listBackgroundWork(phone)).toEqual(['updates', 'geofence']);
    phone.state.setState({ riderPoint: BEST_STATION });
    await phone.clock.advance(UPDATE_INTERVAL_MS);
    expect(listBackgroundWork(phone)).toEqual([]);
  });
});

it('expires after 3 hours with one quiet notice', async () => {
  const { phone } = await startRide();
  await phone.clock.advance(4 * HOUR_MS);
  expect(phone.arrival.notifier.getState().history).toMatchObject([
    { data: { kind: 'expired', isQuiet: true } },
  ]);
  expect(listBackgroundWork(phone)).toEqual([]);
});

it('ends and tells the rider when location permission is revoked', async () => {
  const { phone, getWatch } = await startRide();
  phone.state.setState({ background: 'denied' });
  await phone.arrival.tasks.emitEvent({ type: 'error' });
  expect(getWatch()?.state).toBe('failed');
  expect(listNoticeKinds(phone)).toEqual(['interrupted']);
  expect(listBackgroundWork(phone)).toEqual([]);
});

it('continues after a task error while permissions are intact', async () => {
  const { phone, rideTo } = await startRide();
  await phone.arrival.tasks.emitEvent({ type: 'error' });
  await rideTo(390);
  expect(listNoticeKinds(phone)).toEqual(['suggestion']);
});

it('ends on time when notifications fail', async () => {
  const { phone, rideTo } = await startRide();
  phone.arrival.notifier.setState({ isFailing: true });
  await rideTo(390);
  await phone.clock.advance(10 * MINUTE_MS);
  expect(listBackgroundWork(phone)).toEqual([]);
});

it('records each state in the diagnostics log', async () => {
  const { stores, rideTo } = await startRide();
  const recordEvent = jest.spyOn(stores.diagnostics, 'recordEvent');
  await rideTo(390);
  expect(recordEvent.mock.calls).toEqual([[{ type: 'watchChanged', state: 'triggered' }]]);
});
