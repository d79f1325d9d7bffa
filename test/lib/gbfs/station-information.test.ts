import { parseStationInformation } from '@/lib/gbfs/station-information';
import { buildInformationRecord, encodeStations } from '@/test/support/gbfs-records';

const parseRecords = (...records: unknown[]) => parseStationInformation(encodeStations(records));
const parseStation = (overrides: object) => parseRecords(buildInformationRecord(overrides))[0];

test('reads a numeric id and numbers given as strings', () => {
  expect(parseStation({ station_id: 42, lat: '41.5', lon: '2.5', capacity: '9' })).toEqual({
    id: '42',
    publicCode: '42',
    name: 'Balmes, 72',
    lat: 41.5,
    lon: 2.5,
    capacity: 9,
  });
});

test('reads a missing capacity as 0', () => {
  expect(parseStation({ capacity: undefined })?.capacity).toBe(0);
});

test.each([
  [{ stationCode: '16107', short_name: '9' }, '16107'],
  [{ short_name: 6001 }, '6001'],
  [{ short_name: [{ text: '368', language: 'ca' }] }, '368'],
  [{ short_name: '123456789012' }, '123456789012'],
  [{ short_name: '1234567890123' }, null],
  [{ station_id: '12345678' }, '12345678'],
  [{ station_id: '123456789' }, null],
])('gives %j the public code %j', (fields, expected) => {
  expect(parseStation(fields)?.publicCode).toBe(expected);
});

test('normalizes a localized all-capitals name', () => {
  const name = [{ text: ' PL.  DE LA VILA ', language: 'ca' }];
  expect(parseStation({ name })?.name).toBe('Pl. de la Vila');
});

test('names an unnamed station by its public code', () => {
  expect(parseStation({ name: [], short_name: '368' })?.name).toBe('368');
});

test('names an unnamed station without a public code by its id', () => {
  expect(parseStation({ name: ' ', station_id: 'a-long-station-id' })?.name).toBe(
    'a-long-station-id',
  );
});

test.each([
  { station_id: null },
  { lat: null },
  { lat: '' },
  { lat: 91 },
  { lon: -181 },
  { lat: 0, lon: 0 },
])('drops only the record with %j', (fields) => {
  const invalidRecord = buildInformationRecord({ station_id: '2', ...fields });
  const stations = parseRecords(invalidRecord, null, buildInformationRecord());
  expect(stations.map(({ id }) => id)).toEqual(['1']);
});

test('keeps a station on the prime meridian', () => {
  expect(parseStation({ lon: 0 })?.lon).toBe(0);
});

test('keeps the first of two records with the same id', () => {
  const stations = parseRecords(buildInformationRecord(), buildInformationRecord({ name: 'Copy' }));
  expect(stations.map(({ name }) => name)).toEqual(['Balmes, 72']);
});

test('fails when no record is valid', () => {
  expect(() => parseRecords({ station_id: '1' })).toThrow('station_information.json');
});
