import { buildListRoute, parseListParams } from '@/lib/routes';

test('a List route round-trips its point', () => {
  const { params } = buildListRoute({ lat: 41.5, lon: -2.25 }, 'Home');

  expect(parseListParams(params)).toEqual({ lat: 41.5, lon: -2.25, label: 'Home' });
});

test.each([
  {},
  { lat: '', lon: '2', label: 'x' },
  { lat: '91', lon: '2', label: 'x' },
  { lat: 'north', lon: '2', label: 'x' },
])('the params %j choose no point', (params) => {
  expect(parseListParams(params)).toBeNull();
});
