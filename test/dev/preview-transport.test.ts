import { DEFAULT_NETWORK } from '@/constants/networks';
import type { FeedFault } from '@/dev/feed-server/feed-routes';
import { startFeedServer, type FeedServer } from '@/dev/feed-server/feed-server';
import { createPreviewTransport } from '@/dev/preview/preview-transport';

let server: FeedServer;

beforeAll(async () => {
  server = await startFeedServer({ port: 0 });
});

afterAll(() => server.close());

function fetchText(url: string, fault: FeedFault | null = null) {
  const transport = createPreviewTransport({
    feedOrigin: server.origin,
    getFault: () => fault,
    getNow: Date.now,
  });
  return transport.fetchText(url, new AbortController().signal);
}

jest.mock('@/constants/networks', () => {
  const actual = jest.requireActual('@/constants/networks');
  // If the mapping broke, the request would still stay on this machine.
  const network = { ...actual.DEFAULT_NETWORK, discoveryUrl: 'invalid:discovery' };
  return { DEFAULT_NETWORK: network, NETWORKS: [network] };
});

test('a bundled discovery URL is answered by the stand-in server', async () => {
  const { body } = await fetchText(DEFAULT_NETWORK.discoveryUrl);

  expect(body).toContain(`${server.origin}/barcelona/station_status.json`);
});

test('the selected fault reaches the stand-in server', async () => {
  const { status } = await fetchText(DEFAULT_NETWORK.discoveryUrl, 'failing');

  expect(status).toBe(503);
});

test('a URL of another origin is refused', async () => {
  const otherServer = await startFeedServer({ port: 0 });

  await expect(fetchText(`${otherServer.origin}/barcelona/gbfs.json`))
    .rejects.toThrow('The preview requests only')
    .finally(otherServer.close);
});
