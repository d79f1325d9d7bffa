import { buildListRoute, parseListParams } from '@/lib/routes';

test('a List route round-trips its point and label', () => {
  const { params } = buildListRoute({ lat: 41.5, lon: -2.25 }, 'A&B=c?');

  expect(parseListParams(params)).toEqual({ lat: 41.5, lon: -2.25, label: 'A&B=c?' });
});

test.each([
  {},
  { lat: '', lon: '2', label: 'x' },
  { lat: '91', lon: '2', label: 'x' },
  { lat: 'north', lon: '2', label: 'x' },
])('the params %j choose no point', (params) => {
  expect(parseListParams(params)).toBeNull();
});
