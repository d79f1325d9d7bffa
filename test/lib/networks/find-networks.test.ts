import { NETWORKS } from '@/constants/networks';
import { findCoveringNetwork, matchesNetwork } from '@/lib/networks/find-networks';

test('network ids are unique', () => {
  expect(new Set(NETWORKS.map(({ id }) => id)).size).toBe(NETWORKS.length);
});

test('every discovery URL uses HTTPS, which both platforms require', () => {
  expect(NETWORKS.filter(({ discoveryUrl }) => !discoveryUrl.startsWith('https://'))).toEqual([]);
});

test('the center of each network selects that network', () => {
  expect(NETWORKS.map(({ center }) => findCoveringNetwork(center))).toEqual(NETWORKS);
});

test.each([
  ['MONTREAL', ['montreal']],
  ['nueva york', ['new-york']],
  ["velo'v", ['lyon']],
  [' citibike ', ['new-york']],
  ['tokyo', []],
  ['東京', []],
])('the query %j matches %j', (query, expectedIds) => {
  const matches = NETWORKS.filter((network) => matchesNetwork(network, query));
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
