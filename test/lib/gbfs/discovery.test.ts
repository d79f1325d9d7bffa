import { parseDiscovery } from '@/lib/gbfs/discovery';

const listFeeds = (baseUrl: string, names = ['station_information', 'station_status']) => ({
  feeds: names.map((name) => ({ name, url: `${baseUrl}/${name}` })),
});
const parseData = (data: object) => parseDiscovery(JSON.stringify({ data }));

test('takes every URL from data.feeds in GBFS 3.0', () => {
  const names = ['system_information', 'vehicle_types', 'station_status', 'station_information'];
  expect(parseData(listFeeds('https://feed.test', names))).toEqual({
    station_information: 'https://feed.test/station_information',
    station_status: 'https://feed.test/station_status',
    vehicle_types: 'https://feed.test/vehicle_types',
  });
});

test('prefers the English feed list', () => {
  const urls = parseData({ fr: listFeeds('https://fr.test'), en: listFeeds('https://en.test') });
  expect(urls.station_status).toBe('https://en.test/station_status');
});

test('takes the first language when there is no English list', () => {
  const urls = parseData({ nb: listFeeds('https://nb.test'), fr: listFeeds('https://fr.test') });
  expect(urls.station_status).toBe('https://nb.test/station_status');
});

test('treats vehicle types as optional', () => {
  expect(parseData(listFeeds('https://feed.test')).vehicle_types).toBeNull();
});

test('rejects a feed without station status', () => {
  expect(() => parseData(listFeeds('https://feed.test', ['station_information']))).toThrow(
    'gbfs.json: no HTTP URL for station_status',
  );
});

test('rejects URLs of another scheme than HTTP', () => {
  expect(() => parseData(listFeeds('ftp://feed.test'))).toThrow('no HTTP URL');
});
