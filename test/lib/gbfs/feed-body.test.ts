import { MAX_BODY_BYTES, MAX_STATION_COUNT, parseStationList } from '@/lib/gbfs/feed-body';
import { encodeStations } from '@/test/support/gbfs-records';

const parseBody = (body: string) => parseStationList('station_status', body);
const encodeEmptyRecords = (count: number) => encodeStations(Array(count).fill({}));

test.each([
  ['<html>Sign in</html>', 'body is not valid JSON'],
  ['{"data":{"stations":[{"station_id"', 'body is not valid JSON'],
  ['null', 'body has no data object'],
  ['{"error":"rate limited"}', 'body has no data object'],
  ['{"data":{"bikes":[]}}', 'data.stations is not an array'],
  ['{"data":{"stations":[]}}', 'data.stations is empty'],
])('rejects the body %s and names the file', (body, detail) => {
  expect(() => parseBody(body)).toThrow(`station_status.json: ${detail}`);
});

test('accepts a byte order mark', () => {
  expect(parseBody(`\uFEFF${encodeEmptyRecords(1)}`).records).toHaveLength(1);
});

test('accepts 6,000 stations', () => {
  expect(parseBody(encodeEmptyRecords(MAX_STATION_COUNT)).records).toHaveLength(6000);
});

test('rejects more than 6,000 stations', () => {
  expect(() => parseBody(encodeEmptyRecords(MAX_STATION_COUNT + 1))).toThrow(
    '6001 stations exceed the limit of 6000',
  );
});

test('rejects a body over 20 MB', () => {
  expect(() => parseBody(encodeEmptyRecords(1).padEnd(MAX_BODY_BYTES + 1))).toThrow(
    'body exceeds 20000000 bytes',
  );
});
