import { createRequestCache } from '@/lib/geocoding/request-cache';

test('evicts the least recently used key beyond capacity', () => {
  const cache = createRequestCache<number>(2);
  const requestedKeys: string[] = [];
  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    void cache.getOrRequest(key, async () => requestedKeys.push(key));
  }
  expect(requestedKeys).toEqual(['a', 'b', 'c', 'b']);
});

test('repeats a request that was rejected', async () => {
  const cache = createRequestCache<string>(2);
  await expect(
    cache.getOrRequest('a', () => Promise.reject(new Error('failed'))),
  ).rejects.toThrow();
  await expect(cache.getOrRequest('a', async () => 'reply')).resolves.toBe('reply');
});
