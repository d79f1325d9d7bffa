import { parseStationStatus } from '@/lib/gbfs/station-status';
import {
  buildInformationRecord,
  buildStatusRecord,
  encodeStations,
  NOW,
  parseRecords,
} from '@/test/support/gbfs-records';

const VEHICLE_TYPES = [
  { vehicle_type_id: 1, form_factor: 'bicycle', propulsion_type: 'electric_assist' },
  { vehicle_type_id: '2', form_factor: 'bicycle', propulsion_type: 'human' },
  { vehicle_type_id: 'cargo', form_factor: 'cargo_bicycle', propulsion_type: 'electric' },
  { vehicle_type_id: 'scooter', form_factor: 'scooter', propulsion_type: 'electric' },
];

const parseStation = (fields: object, vehicleTypes: object[] | null = null) =>
  parseRecords({ status: [buildStatusRecord(fields)], vehicleTypes })[0];
const listCounts = (counts: Record<string, number>) =>
  Object.entries(counts).map(([id, count]) => ({ vehicle_type_id: id, count }));

describe('with vehicle types', () => {
  test.each([
    ['classifies by propulsion, whatever the type id', { 1: 2, 2: 6 }, 6, 2],
    ['counts cargo bikes', { cargo: 1, 1: 2 }, 0, 3],
    ['does not count scooters', { scooter: 4, 2: 1 }, 1, 0],
    ['counts an unlisted type as mechanical', { unlisted: 3 }, 3, 0],
  ])('%s', (_title, counts, mechanical, ebike) => {
    const station = parseStation({ vehicle_types_available: listCounts(counts) }, VEHICLE_TYPES);
    expect(station).toMatchObject({ mechanical, ebike });
  });

  test('uses the total when vehicle_types_available is empty', () => {
    const fields = { vehicle_types_available: [], num_ebikes_available: 2 };
    expect(parseStation(fields, VEHICLE_TYPES)).toMatchObject({ mechanical: 3, ebike: 2 });
  });
});

describe('without vehicle types', () => {
  test.each([
    [{}, 5, 0],
    [{ num_bikes_available: undefined, num_vehicles_available: 4 }, 4, 0],
    [{ num_bikes_available_types: { mechanical: 3, ebike: 2 } }, 3, 2],
    [{ num_bikes_available_types: [{ mechanical: 1 }, { ebike: 4 }] }, 1, 4],
    [{ num_bikes_available_types: { electric: 1 }, num_ebikes_available: 3 }, 4, 1],
    [{ num_bikes_available_types: { classic: 2 }, num_ebikes_available: 3 }, 2, 3],
    [{ num_ebikes_available: 8 }, 0, 8],
    [{ vehicle_types_available: listCounts({ 1: 2, 2: 3 }) }, 5, 0],
  ])('reads %j of 5 bikes as %i mechanical and %i electric', (fields, mechanical, ebike) => {
    expect(parseStation(fields)).toMatchObject({ mechanical, ebike });
  });
});

describe('closed stations', () => {
  test('a station that is not installed neither rents nor accepts returns', () => {
    expect(parseStation({ is_installed: 0, is_renting: 1, is_returning: 1 })).toMatchObject({
      isRenting: false,
      isReturning: false,
      mechanical: 0,
      docks: 0,
    });
  });

  test('a station that is not renting has no bikes', () => {
    const station = parseStation({ is_renting: false, num_ebikes_available: 2 });
    expect(station).toMatchObject({ mechanical: 0, ebike: 0, docks: 7 });
  });

  test('a station that is not returning has no docks', () => {
    expect(parseStation({ is_returning: '0' })).toMatchObject({ mechanical: 5, docks: 0 });
  });
});

describe('joining the files', () => {
  test('omits a station that is missing from either file', () => {
    const stations = parseRecords({
      information: ['1', '2'].map((id) => buildInformationRecord({ station_id: id })),
      status: [1, 3].map((id) => buildStatusRecord({ station_id: id })),
    });
    expect(stations.map(({ id }) => id)).toEqual(['1']);
  });

  test('keeps the first of two status records with the same id', () => {
    const status = [buildStatusRecord(), buildStatusRecord({ num_docks_available: 0 })];
    expect(parseRecords({ status })).toMatchObject([{ docks: 7 }]);
  });

  test('keeps counts that exceed the capacity', () => {
    const information = [buildInformationRecord({ capacity: 1 })];
    expect(parseRecords({ information })).toMatchObject([{ mechanical: 5, docks: 7 }]);
  });

  test('fails when the files have no station in common', () => {
    expect(() => parseStation({ station_id: '2' })).toThrow('station_status.json');
  });

  test('stores both timestamps in seconds', () => {
    expect(parseStation({ last_reported: NOW - 9000 })).toMatchObject({
      fetchedAt: NOW / 1000,
      lastReported: NOW / 1000 - 9,
    });
  });
});

describe('data age', () => {
  const nowSeconds = NOW / 1000;

  test.each([
    ['an earlier last_updated', { last_updated: nowSeconds - 90 }, NOW - 90_000],
    ['lastUpdatedOther', { lastUpdatedOther: nowSeconds - 90 }, NOW - 90_000],
    ['the fetch time when last_updated is later', { last_updated: nowSeconds + 90 }, NOW],
    ['the fetch time, not last_reported, without last_updated', {}, NOW],
  ])('starts from %s', (_title, envelope, expected) => {
    const body = encodeStations(
      [buildStatusRecord({ last_reported: nowSeconds - 9999 })],
      envelope,
    );
    expect(parseStationStatus(body, NOW).updatedAt).toBe(expected);
  });
});
