import * as fc from 'fast-check';
import { buildDataBody } from '@/dev/feed-server/feed-bodies';
import { parseDiscovery } from '@/lib/gbfs/discovery';
import { FeedError } from '@/lib/gbfs/feed-error';
import { parseStationInformation } from '@/lib/gbfs/station-information';
import { buildStations, parseStationStatus } from '@/lib/gbfs/station-status';
import { parseVehicleTypes } from '@/lib/gbfs/vehicle-types';
import { NO_BIKE_TYPES_SEEN } from '@/lib/stations/bike-types';
import type { Station } from '@/lib/stations/station';
import { METADATA_RECORD, SNAPSHOT_RECORD } from '@/lib/stations/station-cache-records';
import { decodeRecord, encodeRecord } from '@/lib/storage/record-definition';
import { SAMPLE_STATIONS } from '@/test/support/build-station';
import {
  buildInformationRecord,
  buildStatusRecord,
  NOW,
  parseRecords,
} from '@/test/support/gbfs-records';

const RUN_OPTIONS = { seed: 20270111, numRuns: 300 };
const INFORMATION_BODY = buildDataBody('station_information', SAMPLE_STATIONS, NOW);
const STATUS_BODY = buildDataBody('station_status', SAMPLE_STATIONS, NOW);
const VEHICLE_TYPES_BODY = buildDataBody('vehicle_types', SAMPLE_STATIONS, NOW);

const fieldValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.double(),
  fc.integer({ min: -5, max: 50 }),
  fc.integer().map(String),
  fc.string({ unit: 'grapheme' }).map((text) => text.toUpperCase()),
  fc.array(fc.record({ vehicle_type_id: fc.jsonValue(), count: fc.jsonValue() })),
  fc.array(fc.record({ text: fc.jsonValue(), ebike: fc.jsonValue() })),
);

function generateFields(fieldNames: string) {
  return fc.dictionary(fc.constantFrom(...fieldNames.split(/\s+/)), fieldValue);
}

/** Replaces a run of characters, or a few values, of the JSON in `text`. */
function generateMutations(text: string) {
  const splicedText = fc
    .tuple(fc.nat(text.length), fc.nat(12), fc.string({ maxLength: 4 }))
    .map(
      ([index, length, inserted]) => text.slice(0, index) + inserted + text.slice(index + length),
    );
  const replacedValues = fc.array(fc.tuple(fc.nat(120), fieldValue)).map((replacements) => {
    const replacementsByIndex = new Map(replacements);
    let index = 0;
    return JSON.stringify(JSON.parse(text), (_key, value) => {
      index += 1;
      return replacementsByIndex.has(index) ? replacementsByIndex.get(index) : value;
    });
  });
  return fc.oneof(splicedText, replacedValues);
}

/** Returns null for a FeedError and lets any other error fail the test. */
function catchFeedError<T>(parse: () => T): T | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof FeedError) return null;
    throw error;
  }
}

function expectValidCounts(stations: readonly Station[] | null | undefined) {
  for (const { capacity, mechanical, ebike, docks, lat, lon } of stations ?? []) {
    for (const count of [capacity, mechanical, ebike, docks]) {
      expect(Number.isInteger(count) && count >= 0).toBe(true);
    }
    expect(Math.abs(lat)).toBeLessThanOrEqual(90);
    expect(Math.abs(lon)).toBeLessThanOrEqual(180);
  }
}

function encodeSnapshot(stations: Station[]) {
  return encodeRecord(SNAPSHOT_RECORD, {
    networkId: 'barcelona',
    stations,
    updatedAt: NOW,
    bikeTypesSeenAt: NO_BIKE_TYPES_SEEN,
  });
}

const arbitraryStations = fc
  .record({
    information: generateFields('name short_name stationCode capacity'),
    status: generateFields(`num_bikes_available num_vehicles_available num_docks_available
      num_ebikes_available num_bikes_available_types vehicle_types_available is_installed
      is_renting is_returning last_reported`),
    vehicleTypes: fc.option(fc.constant([{ vehicle_type_id: 1, form_factor: 'bicycle' }])),
  })
  .map(({ information, status, vehicleTypes }) =>
    parseRecords({
      information: [buildInformationRecord(information)],
      status: [buildStatusRecord(status)],
      vehicleTypes: vehicleTypes && [...vehicleTypes],
    }),
  );

test('arbitrary field values give a named station with valid counts', () => {
  const property = fc.property(arbitraryStations, (stations) => {
    expect(stations[0]?.name).toMatch(/\S/);
    expectValidCounts(stations);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('any parser output round-trips through the cache', () => {
  const property = fc.property(arbitraryStations, (stations) => {
    expect(decodeRecord(SNAPSHOT_RECORD, encodeSnapshot(stations))?.value?.stations).toEqual(
      stations,
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test.each([
  ['gbfs', parseDiscovery],
  ['station_information', parseStationInformation],
  ['station_status', (body: string) => parseStationStatus(body, NOW)],
  ['vehicle_types', parseVehicleTypes],
])('the %s parser throws nothing but a FeedError', (_file, parseBody) => {
  const data = generateFields('stations vehicle_types feeds en');
  const body = fc.oneof(
    fc.string(),
    fc.json(),
    fc.record({ data, last_updated: fieldValue }).map((envelope) => JSON.stringify(envelope)),
  );
  const property = fc.property(body, (text) => {
    expect(() => catchFeedError<unknown>(() => parseBody(text))).not.toThrow();
  });
  fc.assert(property, RUN_OPTIONS);
});

test('mutated feed files give valid counts or a FeedError', () => {
  const generateBody = (body: string) => fc.oneof(fc.constant(body), generateMutations(body));
  const property = fc.property(
    generateBody(INFORMATION_BODY),
    generateBody(STATUS_BODY),
    generateBody(VEHICLE_TYPES_BODY),
    (informationBody, statusBody, vehicleTypesBody) => {
      const vehicleTypes = catchFeedError(() => parseVehicleTypes(vehicleTypesBody));
      const stations = catchFeedError(() => {
        const status = parseStationStatus(statusBody, NOW);
        return buildStations(parseStationInformation(informationBody), status, vehicleTypes);
      });
      expectValidCounts(stations);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('a mutated station cache gives valid counts or nothing', () => {
  const property = fc.property(generateMutations(encodeSnapshot(SAMPLE_STATIONS)), (text) => {
    expectValidCounts(decodeRecord(SNAPSHOT_RECORD, text)?.value?.stations);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('mutated cached information joins to valid stations or is discarded', () => {
  const information = { value: parseStationInformation(INFORMATION_BODY), fetchedAt: NOW };
  const storedText = encodeRecord(METADATA_RECORD, {
    networkId: 'oslo',
    metadata: { information },
  });
  const status = parseStationStatus(STATUS_BODY, NOW);
  const property = fc.property(generateMutations(storedText), (text) => {
    const cached = decodeRecord(METADATA_RECORD, text)?.value?.metadata.information?.value ?? [];
    expectValidCounts(catchFeedError(() => buildStations(cached, status, null)));
  });
  fc.assert(property, RUN_OPTIONS);
});
