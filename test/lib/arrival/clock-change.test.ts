import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { listBackgroundWork, listNoticeKinds, startRide } from '@/test/support/arrival-ride';

describe('after the clock is set back', () => {
  async function enterWhileDocksAreFull() {
    const ride = await startRide();
    ride.phone.feed.setFault('zero-docks');
    await ride.rideTo(390);
    ride.phone.clock.shiftWallClock(-DAY_MS);
    return ride;
  }

  it('the retries continue', async () => {
    const { phone } = await enterWhileDocksAreFull();
    phone.feed.setFault(null);
    await phone.clock.advance(2 * MINUTE_MS);
    expect(listNoticeKinds(phone)).toEqual(['docksFull', 'suggestion']);
  });

  it('the search fails once, 10 minutes after entry', async () => {
    const { phone, getWatch } = await enterWhileDocksAreFull();
    await phone.clock.advance(11 * MINUTE_MS);
    expect(getWatch()?.state).toBe('failed');
    expect(listNoticeKinds(phone)).toEqual(['docksFull', 'noDockFailure']);
  });

  it('monitoring ends 10 minutes after the alert', async () => {
    const { phone, rideTo } = await startRide();
    await rideTo(390);
    phone.clock.shiftWallClock(-DAY_MS);
    await phone.clock.advance(11 * MINUTE_MS);
    expect(listBackgroundWork(phone)).toEqual([]);
  });

  it('the watch expires after 3 hours', async () => {
    const { phone, getWatch } = await startRide();
    phone.clock.shiftWallClock(-DAY_MS);
    await phone.clock.advance(3 * HOUR_MS + MINUTE_MS);
    expect(getWatch()?.state).toBe('expired');
  });
});
