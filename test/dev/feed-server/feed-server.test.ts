import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDataBody, buildDiscoveryBody, DATA_FILES } from '@/dev/feed-server/feed-bodies';
import {
  appendFeedConditions,
  buildDiscoveryUrl,
  type FeedFault,
} from '@/dev/feed-server/feed-routes';
import { startFeedServer, type FeedServer } from '@/dev/feed-server/feed-server';
import { axiosFeedTransport } from '@/lib/gbfs/axios-feed-transport';
import { createFeedClient } from '@/lib/gbfs/feed-client';
import { findCoveringNetwork } from '@/lib/networks/find-networks';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { SAMPLE_STATIONS } from '@/test/support/build-station';
import {
  buildInformationRecord,
  buildStatusRecord,
  encodeStations,
  NOW,
} from '@/test/support/gbfs-records';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { PARIS } from '@/test/support/networks';

let server: FeedServer;
afterEach(() => server.close());

/** Reads the server through the app's client, as the preview does. */
function fetchSnapshot({
  networkId = 'barcelona',
  fault = null as FeedFault | null,
  now = NOW,
} = {}) {
  return createFeedClient({
    discoveryUrl: buildDiscoveryUrl(server.origin, networkId),
    metadata: {},
    onRecoveredError(error) {
      throw error;
    },
    services: {
      clock: { getNow: () => now, startTimer: () => () => {} },
      feedTransport: {
        async fetchText(url, signal) {
          expect(new URL(url).origin).toBe(server.origin);
          return axiosFeedTransport.fetchText(appendFeedConditions(url, { fault, now }), signal);
        },
      },
    },
  }).fetchSnapshot(false);
}

describe('generated stations', () => {
  beforeEach(async () => {
    server = await startFeedServer({ port: 0 });
  });

  test('are served around the center of the requested network', async () => {
    const { stations } = await fetchSnapshot({ networkId: 'paris' });
    expect(stations.map(findCoveringNetwork)).toEqual(Array(500).fill(PARIS));
  });

  test('are dated by the simulated clock', async () => {
    expect((await fetchSnapshot({ now: NOW + 400 * DAY_MS })).updatedAt).toBe(NOW + 400 * DAY_MS);
  });

  test('change their counts over time', async () => {
    const listDocks = async (now: number) =>
      (await fetchSnapshot({ now })).stations.map(({ docks }) => docks);
    expect(await listDocks(NOW + MINUTE_MS)).not.toEqual(await listDocks(NOW));
  });

  test('can be read from any browser origin', async () => {
    const { headers } = await fetch(buildDiscoveryUrl(server.origin, 'barcelona'));
    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  test('have no free dock under the zero-docks fault', async () => {
    const { stations } = await fetchSnapshot({ fault: 'zero-docks' });
    expect(stations.map(({ docks }) => docks)).toEqual(Array(500).fill(0));
  });

  test('are 20 minutes old under the frozen fault', async () => {
    expect((await fetchSnapshot({ fault: 'frozen' })).updatedAt).toBe(NOW - 20 * MINUTE_MS);
  });

  test('fail only for the client that asks for the failing fault', async () => {
    const results = await Promise.allSettled([
      fetchSnapshot({ fault: 'failing' }),
      fetchSnapshot(),
    ]);
    expect(results).toMatchObject([{ reason: { httpStatus: 503 } }, { status: 'fulfilled' }]);
  });

  test('are delayed only for the client that asks for the slow fault', async () => {
    const slowRequest = fetchSnapshot({ fault: 'slow' }).catch(() => null);
    const firstResult = await Promise.race([
      slowRequest,
      fetchSnapshot().then(() => 'normal client'),
    ]);
    expect(firstResult).toBe('normal client');
  });

  test('are not served for an unknown network', async () => {
    await expect(fetchSnapshot({ networkId: 'unknown' })).rejects.toThrow('HTTP status 404');
  });
});

describe('a capture directory', () => {
  const capturedAt = 1_600_000_000;
  let directory: string;

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'dockbell-capture-'));
    const status = [buildStatusRecord({ last_reported: capturedAt - 30 })];
    const statusBody = encodeStations(status, { lastUpdatedOther: capturedAt });
    const informationBody = encodeStations([buildInformationRecord(PARIS.center)]);
    writeFileSync(join(directory, 'station_status.json'), statusBody);
    writeFileSync(join(directory, 'station_information.json'), informationBody);
    server = await startFeedServer({ port: 0, source: directory });
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('is served as just published, without a discovery file of its own', async () => {
    expect(await fetchSnapshot()).toMatchObject({
      updatedAt: NOW,
      stations: [{ name: 'Balmes, 72', lastReported: NOW / 1000 - 30 }],
    });
  });

  test('never exposes the URLs of its own discovery file', async () => {
    const discoveryBody = buildDiscoveryBody('https://operator.test/gbfs.json', DATA_FILES, NOW);
    writeFileSync(join(directory, 'gbfs.json'), discoveryBody);

    const response = await fetch(buildDiscoveryUrl(server.origin, 'barcelona'));
    expect(await response.text()).not.toContain('operator.test');
  });

  test('reports the center of its stations', () => {
    expect(server.sourceCenter).toEqual(PARIS.center);
  });

  test('is rejected at startup when it lacks station information', async () => {
    await expect(startFeedServer({ port: 0, source: join(directory, 'missing') })).rejects.toThrow(
      'station_information.json',
    );
  });
});

describe('a relayed feed', () => {
  let upstream: Awaited<ReturnType<typeof startLoopbackServer>>;

  beforeEach(async () => {
    upstream = await startLoopbackServer((request, response) => {
      const publishedAt = Date.now() - 10 * MINUTE_MS;
      const file = DATA_FILES.find((name) => request.url === `/${name}.json`);
      response.end(
        file
          ? buildDataBody(file, SAMPLE_STATIONS, publishedAt)
          : buildDiscoveryBody(`${upstream.origin}/gbfs.json`, DATA_FILES, publishedAt),
      );
    });
    server = await startFeedServer({ port: 0, source: `${upstream.origin}/gbfs.json` });
  });

  test('keeps its stations and its age on the simulated clock', async () => {
    const { stations, updatedAt } = await fetchSnapshot().finally(upstream.close);
    expect(stations).toMatchObject(SAMPLE_STATIONS.map(({ name, ebike }) => ({ name, ebike })));
    expect((NOW - updatedAt) / MINUTE_MS).toBeCloseTo(10, 0);
  });

  test('answers 502 when the operator is unreachable', async () => {
    await upstream.close();
    await expect(fetchSnapshot()).rejects.toThrow('HTTP status 502');
  });
});
