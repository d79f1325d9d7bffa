import * as fc from 'fast-check';
import { getDistanceM, offsetPoint } from '@/lib/geo/geo-point';
import { updateSettings } from '@/lib/settings/settings';
import { SECOND_MS } from '@/lib/time';
import { createRide, DESTINATION, UPDATE_INTERVAL_MS } from '@/test/support/arrival-ride';
import { flushPromises } from '@/test/support/test-phone';

const RIDE_COUNT = 1000;
const RIDES_PER_PHONE = 50;
const RADII_M = Array.from({ length: 17 }, (_, index) => 200 + 50 * index);
const MAX_NOISE_M = 30;
const OUTLIER_ERROR_M = 400;

/** One fix in ten is a cell-tower outlier, which reports its poor accuracy. */
const fixErrorArbitrary = fc.record({
  errorM: fc.oneof(
    { arbitrary: fc.integer({ min: 0, max: MAX_NOISE_M }), weight: 9 },
    { arbitrary: fc.constant(OUTLIER_ERROR_M), weight: 1 },
  ),
  bearingDeg: fc.integer({ min: 0, max: 359 }),
});

const rideArbitrary = fc.noBias(
  fc.record({
    speedKmh: fc.integer({ min: 12, max: 25 }),
    radiusM: fc.constantFrom(...RADII_M),
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    approachM: fc.integer({ min: 100, max: 600 }),
    geofenceDelayS: fc.integer({ min: 120, max: 180 }),
    isFeedStalled: fc.boolean(),
    fixErrors: fc.array(fixErrorArbitrary, { minLength: 60, maxLength: 60 }),
  }),
);

const RIDES = fc.sample(rideArbitrary, { seed: 2027, numRuns: RIDE_COUNT });

/** Rides straight toward the destination, in the background, until the alert. */
async function simulateRide(
  { phone, stores, startWatch }: Awaited<ReturnType<typeof createRide>>,
  {
    speedKmh,
    radiusM,
    bearingDeg,
    approachM,
    geofenceDelayS,
    isFeedStalled,
    fixErrors,
  }: (typeof RIDES)[number],
) {
  const { notifier, tasks } = phone.arrival;
  let distanceM = radiusM + approachM;
  let enteredAt = Infinity;

  phone.feed.setFault(null);
  phone.state.setState({
    isAppActive: true,
    accuracyM: 10,
    riderPoint: offsetPoint(DESTINATION, distanceM, bearingDeg),
  });
  tasks.setState({ geofenceDelayMs: geofenceDelayS * SECOND_MS });
  notifier.setState({ history: [] });
  updateSettings(stores.settings, { alertRadiusM: radiusM });
  await startWatch();
  await flushPromises();
  phone.state.setState({ isAppActive: false });
  if (isFeedStalled) phone.feed.setFault('slow');

  for (const error of fixErrors) {
    distanceM = Math.max(0, distanceM - (speedKmh / 3.6) * (UPDATE_INTERVAL_MS / SECOND_MS));
    const truePoint = offsetPoint(DESTINATION, distanceM, bearingDeg);
    const riderPoint = offsetPoint(truePoint, error.errorM, error.bearingDeg);
    phone.state.setState({ riderPoint, accuracyM: Math.max(5, error.errorM) });
    await phone.clock.advance(UPDATE_INTERVAL_MS);

    const isInside =
      error.errorM <= MAX_NOISE_M && getDistanceM(riderPoint, DESTINATION) <= radiusM;
    if (isInside) enteredAt = Math.min(enteredAt, phone.clock.getNow());
    const [alert] = notifier.getState().history;
    if (alert) {
      return {
        kind: alert.data.kind,
        delayMs: alert.deliveredAt - enteredAt,
        leadM: distanceM - radiusM,
      };
    }
  }
  return { kind: null, delayMs: Infinity, leadM: 0 };
}

describe(`${RIDE_COUNT} seeded rides`, () => {
  const results: Awaited<ReturnType<typeof simulateRide>>[] = [];

  beforeAll(async () => {
    for (let offset = 0; offset < RIDE_COUNT; offset += RIDES_PER_PHONE) {
      const ride = await createRide({ os: offset < RIDE_COUNT / 2 ? 'android' : 'ios' });
      for (const parameters of RIDES.slice(offset, offset + RIDES_PER_PHONE)) {
        results.push(await simulateRide(ride, parameters));
      }
    }
  }, 300 * SECOND_MS);

  it('cover every radius', () => {
    expect(new Set(RIDES.map(({ radiusM }) => radiusM))).toEqual(new Set(RADII_M));
  });

  it('all get a suggestion', () => {
    expect(results.filter(({ kind }) => kind === 'suggestion')).toHaveLength(RIDE_COUNT);
  });

  it('alert within 10 s of the first position inside the radius', () => {
    expect(Math.max(...results.map(({ delayMs }) => delayMs))).toBeLessThanOrEqual(10 * SECOND_MS);
  });

  it('never alert farther from the radius than the GPS noise', () => {
    expect(Math.max(...results.map(({ leadM }) => leadM))).toBeLessThanOrEqual(MAX_NOISE_M);
  });
});
