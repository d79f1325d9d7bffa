import { axiosFeedTransport } from '@/lib/gbfs/axios-feed-transport';
import { startLoopbackServer } from '@/test/support/loopback-server';

async function fetchFromServer(handleRequest: Parameters<typeof startLoopbackServer>[0]) {
  const { origin, close } = await startLoopbackServer(handleRequest);
  return axiosFeedTransport.fetchText(origin, new AbortController().signal).finally(close);
}

test('asks HTTP caches to revalidate', async () => {
  const { body } = await fetchFromServer((request, response) =>
    response.end(request.headers['cache-control']),
  );
  expect(body).toBe('no-cache');
});

test('resolves an error status with its unparsed body', async () => {
  const result = await fetchFromServer((_request, response) =>
    response.writeHead(503, { 'Content-Type': 'application/json' }).end('{"name":"Gràcia"}'),
  );
  expect(result).toEqual({ status: 503, body: '{"name":"Gràcia"}' });
});
