import * as fc from 'fast-check';
import { buildAddressLink, buildStationLink } from '@/lib/actions/action-links';
import { parseLink } from '@/lib/actions/parse-link';
import { redirectSystemPath } from '@/lib/actions/redirect-system-path';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

const parameterText = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
  .chain((text) => fc.constantFrom(text, `${text}&address=x`, `50%+${text}#?=/`))
  .filter((text) => text === text.trim() && text.length <= 200);

test.each([
  ['dockbell://nearest-stations', { kind: 'getNearestStations' }],
  ['dockbell://stations-near?address=Work', { kind: 'showStationsNear', address: 'Work' }],
  ['dockbell://notify-approaching?address=Work', { kind: 'startWatch', address: 'Work' }],
  ['dockbell://station?id=218', { kind: 'showStation', stationId: '218', networkId: null }],
  [
    'dockbell://station?network=oslo&id=7',
    { kind: 'showStation', stationId: '7', networkId: 'oslo' },
  ],
])('parses %s', (link, expected) => {
  expect(parseLink(link)).toEqual(expected);
});

test.each([
  'DOCKBELL://Stations-Near?address=My%20gym',
  'dockbell:///stations-near/?address=My+gym',
  ' dockbell://stations-near?address=My gym#top\n',
  'dockbell://stations-near?x-success=https://example.com&address=My%20gym&',
])('accepts the variant %j', (link) => {
  expect(parseLink(link)).toEqual({ kind: 'showStationsNear', address: 'My gym' });
});

test.each([
  'dockbell://',
  'dockbell:///',
  'dockbell://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'exp+dockbell://expo-development-client/?url=dockbell%3A%2F%2Flist',
])('only opens the app for %s', (link) => {
  expect(parseLink(link)).toEqual({ kind: 'openApp' });
});

test.each([
  ['no parameter', 'dockbell://stations-near'],
  ['a blank value', 'dockbell://stations-near?address=%20'],
  ['a repeated parameter', 'dockbell://stations-near?address=a&address=b'],
  ['an invalid escape', 'dockbell://stations-near?address=%E0%A4%A'],
  ['a control character', 'dockbell://stations-near?address=a%00b'],
  ['a directional override', 'dockbell://stations-near?address=a%E2%80%AEb'],
  ['an oversized value', `dockbell://station?id=${'9'.repeat(201)}`],
  ['coordinates instead of an address', 'dockbell://notify-approaching?lat=41.4&lon=2.1'],
])('rejects %s as malformed', (_, link) => {
  expect(parseLink(link)).toEqual({ kind: 'malformed' });
});

test.each([
  'dockbell://list?lat=1&lon=2&label=x',
  'dockbell://station/218',
  'dockbell://constructor',
  'https://example.com/nearest-stations',
  'other://nearest-stations',
  '',
])('classifies %j as an unknown path', (link) => {
  expect(parseLink(link)).toEqual({ kind: 'unknownPath' });
});

test('an address link carries any label unchanged', () => {
  fc.assert(
    fc.property(parameterText, (address) => {
      expect(parseLink(buildAddressLink('startWatch', address))).toEqual({
        kind: 'startWatch',
        address,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a station link carries any ids unchanged', () => {
  fc.assert(
    fc.property(parameterText, parameterText, (networkId, stationId) => {
      const parsed = parseLink(buildStationLink(networkId, stationId));
      expect(parsed).toEqual({ kind: 'showStation', stationId, networkId });
    }),
    PROPERTY_OPTIONS,
  );
});

test('the router never navigates to a link', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('dockbell://', 'exp+dockbell://', '//'),
      fc.string(),
      (prefix, rest) => {
        expect(redirectSystemPath({ path: prefix + rest, initial: true })).toBe('/');
        expect(redirectSystemPath({ path: prefix + rest, initial: false })).toBeNull();
      },
    ),
    PROPERTY_OPTIONS,
  );
});
