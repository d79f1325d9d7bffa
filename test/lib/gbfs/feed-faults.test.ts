import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import { DEFAULT_NETWORK } from '@/constants/networks';
import { buildDataBody, buildDiscoveryBody, DATA_FILES } from '@/dev/feed-server/feed-bodies';
import { createStandInPhone } from '@/dev/stand-ins/stand-in-phone';
import { createAppStores } from '@/lib/create-app-stores';
import { axiosFeedTransport } from '@/lib/gbfs/axios-feed-transport';
import { MAX_BODY_BYTES } from '@/lib/gbfs/feed-body';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { SAMPLE_STATIONS } from '@/test/support/build-station';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { flushPromises, START_TIME } from '@/test/support/test-phone';

// The app's stores read a loopback server through the real axios transport.

type StatusFault = (response: ServerResponse, body: string) => void;

let server: Awaited<ReturnType<typeof startLoopbackServer>>;
afterEach(() => server.close());

async function launchWithServer() {
  const events = new EventEmitter();
  let statusFault: StatusFault | null = null;

  server = await startLoopbackServer((request, response) => {
    const now = phone.clock.getNow();
    const file = DATA_FILES.find((name) => request.url === `/${name}.json`);
    const body = file
      ? buildDataBody(file, SAMPLE_STATIONS, now)
      : buildDiscoveryBody(`${server.origin}/gbfs.json`, DATA_FILES, now);
    if (file === 'station_status' && statusFault) {
      statusFault(response, body);
      events.emit('faultApplied', response);
    } else {
      response.end(body);
    }
  });
  const phone = createStandInPhone({
    initialState: {},
    startTime: START_TIME,
    flushPromises,
    feedTransport: {
      fetchText: (url, signal) =>
        axiosFeedTransport.fetchText(
          url === DEFAULT_NETWORK.discoveryUrl ? `${server.origin}/gbfs.json` : url,
          signal,
        ),
    },
  });
  const { stations, diagnostics } = createAppStores(phone.startProcess());
  await stations.refresh();

  /** Starts a refresh that meets `fault`; later requests are served normally. */
  async function startFaultyRefresh(fault: StatusFault) {
    statusFault = fault;
    const result = stations.refresh();
    const [response] = (await once(events, 'faultApplied')) as [ServerResponse];
    statusFault = null;
    return { result, response };
  }

  function expectFailure(reason: string) {
    expect(stations.getState()).toMatchObject({ hasRefreshFailed: true, isRefreshing: false });
    expect(stations.getState().stations).toHaveLength(SAMPLE_STATIONS.length);
    expect(diagnostics.getState().value.entries[0]?.event).toEqual({
      type: 'refreshFailed',
      file: 'station_status',
      reason,
    });
  }

  async function expectRecoveryAtNextInterval() {
    const recovery = new Promise<void>((resolve) => {
      stations.subscribe((state) => state.updatedAt! > START_TIME && resolve());
    });
    await phone.clock.advance(START_TIME + MINUTE_MS - phone.clock.getNow());
    await recovery;
    expect(stations.getState()).toMatchObject({ hasRefreshFailed: false, isStale: false });
  }

  return { phone, stations, startFaultyRefresh, expectFailure, expectRecoveryAtNextInterval };
}

test('a hanging response is aborted after 10 seconds', async () => {
  const app = await launchWithServer();
  const { result, response } = await app.startFaultyRefresh(() => {});
  const connectionClosed = once(response, 'close');

  await app.phone.clock.advance(10 * SECOND_MS - 1);
  expect(app.stations.getState().isRefreshing).toBe(true);
  await app.phone.clock.advance(1);
  await Promise.all([result, connectionClosed]);

  app.expectFailure('timeout');
  await app.expectRecoveryAtNextInterval();
});

test('a trickling response is aborted after 10 seconds although bytes keep arriving', async () => {
  const app = await launchWithServer();
  const { result, response } = await app.startFaultyRefresh((pending) => pending.flushHeaders());

  for (let second = 0; second < 10; second += 1) {
    await new Promise((resolve) => response.write(' ', resolve));
    await app.phone.clock.advance(SECOND_MS);
  }
  await result;

  app.expectFailure('timeout');
  await app.expectRecoveryAtNextInterval();
});

test.each<[string, StatusFault, string]>([
  ['a reset connection', (response) => response.destroy(), 'network'],
  [
    'a connection that closes mid-body',
    (response, body) => response.write(body.slice(0, 200), () => response.destroy()),
    'network',
  ],
  ['truncated JSON', (response, body) => response.end(body.slice(0, -20)), 'malformed'],
  ['a captive portal page', (response) => response.end('<html>Sign in</html>'), 'malformed'],
  ['an empty station list', (response) => response.end('{"data":{"stations":[]}}'), 'empty'],
  ['a refusal', (response) => response.writeHead(429).end(), 'http'],
  [
    'a declared length over 20 MB',
    (response) => response.writeHead(200, { 'Content-Length': MAX_BODY_BYTES + 1 }).write('{'),
    'oversized',
  ],
  [
    'an unfinished download over 20 MB',
    (response) => response.write(Buffer.alloc(MAX_BODY_BYTES + 1, ' ')),
    'oversized',
  ],
  [
    'a compressed body that expands to over 20 MB',
    (response, body) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(body.padEnd(MAX_BODY_BYTES + 1))),
    'oversized',
  ],
])('%s keeps the stations until the next interval recovers', async (_title, fault, reason) => {
  const app = await launchWithServer();
  const { result } = await app.startFaultyRefresh(fault);

  expect(await result).toBe(false);
  app.expectFailure(reason);
  await app.expectRecoveryAtNextInterval();
});

test('a frozen feed is stale without being a failure, until it publishes again', async () => {
  const app = await launchWithServer();
  const frozenBody = buildDataBody('station_status', SAMPLE_STATIONS, START_TIME - 9 * MINUTE_MS);
  const { result } = await app.startFaultyRefresh((response) => response.end(frozenBody));

  expect(await result).toBe(true);
  expect(app.stations.getState()).toMatchObject({ isStale: true, ageMinutes: 9 });
  await app.expectRecoveryAtNextInterval();
});
