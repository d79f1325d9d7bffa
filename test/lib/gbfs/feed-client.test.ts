import { createFeedClient } from '@/lib/gbfs/feed-client';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import {
  buildInformationRecord,
  buildStatusRecord,
  encodeStations,
  NOW,
} from '@/test/support/gbfs-records';

const ORIGIN = 'https://feed.test/';
const ELECTRIC_COUNTS = { vehicle_types_available: [{ vehicle_type_id: 'e', count: 5 }] };
const VEHICLE_TYPES_BODY = JSON.stringify({
  data: {
    vehicle_types: [{ vehicle_type_id: 'e', form_factor: 'bicycle', propulsion_type: 'electric' }],
  },
});

function encodeDiscovery(statusPath: string) {
  const paths = {
    station_information: 'information',
    station_status: statusPath,
    vehicle_types: 'types',
  };
  const feeds = Object.entries(paths).map(([name, path]) => ({ name, url: ORIGIN + path }));
  return JSON.stringify({ data: { feeds } });
}

const encodeInformation = (...ids: string[]) =>
  encodeStations(ids.map((id) => buildInformationRecord({ station_id: id })));
const encodeStatus = (...ids: string[]) =>
  encodeStations(ids.map((id) => buildStatusRecord({ station_id: id, ...ELECTRIC_COUNTS })));

/** `responses` maps a path to a body or an HTTP status. */
function createClient() {
  const responses: Record<string, string | number> = {
    gbfs: encodeDiscovery('status'),
    information: encodeInformation('1'),
    status: encodeStatus('1'),
    types: VEHICLE_TYPES_BODY,
  };
  const requestedPaths: string[] = [];
  const onRecoveredError = jest.fn();
  let now = NOW;
  const client = createFeedClient({
    discoveryUrl: `${ORIGIN}gbfs`,
    metadata: {},
    onRecoveredError,
    services: {
      clock: { getNow: () => now, startTimer: () => () => {} },
      feedTransport: {
        async fetchText(url) {
          const path = url.slice(ORIGIN.length);
          const response = responses[path] ?? 404;
          requestedPaths.push(path);
          if (typeof response === 'number') return { status: response, body: '' };
          return { status: 200, body: response };
        },
      },
    },
  });

  async function fetchAfterDelay(delayMs: number, isStatusOnly = false) {
    now += delayMs;
    const { stations } = await client.fetchSnapshot(isStatusOnly);
    return { stations, paths: requestedPaths.splice(0).sort() };
  }
  return { responses, onRecoveredError, fetchAfterDelay };
}

async function createWarmClient() {
  const client = createClient();
  await client.fetchAfterDelay(0);
  return client;
}

const ALL_PATHS = ['gbfs', 'information', 'status', 'types'];

describe('cached files', () => {
  test('the first refresh requests each file once', async () => {
    expect((await createClient().fetchAfterDelay(0)).paths).toEqual(ALL_PATHS);
  });

  test('only status is requested for 24 hours', async () => {
    const { fetchAfterDelay } = await createWarmClient();
    expect((await fetchAfterDelay(DAY_MS - 1)).paths).toEqual(['status']);
  });

  test('every file is requested after 24 hours', async () => {
    const { fetchAfterDelay } = await createWarmClient();
    expect((await fetchAfterDelay(DAY_MS)).paths).toEqual(ALL_PATHS);
  });

  test('every file is requested after the clock was set back', async () => {
    const { fetchAfterDelay } = await createWarmClient();
    expect((await fetchAfterDelay(-HOUR_MS)).paths).toEqual(ALL_PATHS);
  });

  test('a status-only refresh skips files that are due', async () => {
    const { fetchAfterDelay } = await createWarmClient();
    expect((await fetchAfterDelay(2 * DAY_MS, true)).paths).toEqual(['status']);
  });

  test('a status-only refresh fetches files that are not cached', async () => {
    expect((await createClient().fetchAfterDelay(0, true)).paths).toEqual(ALL_PATHS);
  });

  test('information that fails when due is taken from the cache and requested again', async () => {
    const { responses, fetchAfterDelay } = await createWarmClient();
    responses.information = 500;

    expect((await fetchAfterDelay(DAY_MS)).stations).toHaveLength(1);
    expect((await fetchAfterDelay(MINUTE_MS)).paths).toEqual(['information', 'status']);
  });
});

describe('failures', () => {
  test.each([
    ['gbfs', 'gbfs.json'],
    ['information', 'station_information.json'],
    ['status', 'station_status.json'],
  ])('an HTTP error of %s fails the first refresh', async (path, fileName) => {
    const { responses, fetchAfterDelay } = createClient();
    responses[path] = 503;
    await expect(fetchAfterDelay(0)).rejects.toThrow(`${fileName}: HTTP status 503`);
  });

  test('a 404 leads to a new discovery and to the new URL', async () => {
    const { responses, fetchAfterDelay } = await createWarmClient();
    Object.assign(responses, { status: 404, moved: encodeStatus('1') });
    responses.gbfs = encodeDiscovery('moved');

    expect((await fetchAfterDelay(MINUTE_MS)).paths).toEqual(['gbfs', 'moved', 'status']);
    expect((await fetchAfterDelay(MINUTE_MS)).paths).toEqual(['moved']);
  });

  test('a 404 fails the refresh when discovery lists the same URL', async () => {
    const { responses, fetchAfterDelay } = await createWarmClient();
    responses.status = 404;
    await expect(fetchAfterDelay(MINUTE_MS)).rejects.toThrow(
      'station_status.json: HTTP status 404',
    );
  });
});

describe('failing vehicle types', () => {
  test('the cached copy stays in use', async () => {
    const { responses, fetchAfterDelay } = await createWarmClient();
    responses.types = 500;
    expect((await fetchAfterDelay(DAY_MS)).stations).toMatchObject([{ mechanical: 0, ebike: 5 }]);
  });

  test('without a cached copy the total is used and the failure is reported', async () => {
    const { responses, onRecoveredError, fetchAfterDelay } = createClient();
    responses.types = 'not JSON';

    expect((await fetchAfterDelay(0)).stations).toMatchObject([{ mechanical: 5, ebike: 0 }]);
    expect(onRecoveredError.mock.calls).toMatchObject([[{ file: 'vehicle_types' }]]);
  });

  test('without a cached copy the next refresh requests them again', async () => {
    const { responses, fetchAfterDelay } = createClient();
    responses.types = 500;
    await fetchAfterDelay(0);
    responses.types = VEHICLE_TYPES_BODY;

    expect((await fetchAfterDelay(MINUTE_MS)).stations).toMatchObject([{ ebike: 5 }]);
  });
});

describe('status with an id that information lacks', () => {
  test('refreshes information early and includes the new station', async () => {
    const { responses, fetchAfterDelay } = await createWarmClient();
    responses.status = encodeStatus('1', '2');
    responses.information = encodeInformation('1', '2');

    expect((await fetchAfterDelay(HOUR_MS)).stations).toMatchObject([{ id: '1' }, { id: '2' }]);
  });

  test.each([
    ['still lacks the id', encodeInformation('1')],
    ['fails', 500],
  ])('requests information once an hour when it %s', async (_title, information) => {
    const { responses, fetchAfterDelay } = await createWarmClient();
    Object.assign(responses, { information, status: encodeStatus('1', '2') });

    expect((await fetchAfterDelay(HOUR_MS)).paths).toEqual(['information', 'status']);
    expect((await fetchAfterDelay(HOUR_MS - 1)).paths).toEqual(['status']);
    expect((await fetchAfterDelay(1)).paths).toEqual(['information', 'status']);
  });

  test('does not delay a status-only refresh', async () => {
    const { responses, fetchAfterDelay } = await createWarmClient();
    responses.status = encodeStatus('1', '2');
    expect((await fetchAfterDelay(HOUR_MS, true)).paths).toEqual(['status']);
  });
});
