import { parseStationInformation } from '@/lib/gbfs/station-information';
import { buildStations, parseStationStatus } from '@/lib/gbfs/station-status';
import { parseVehicleTypes } from '@/lib/gbfs/vehicle-types';

export const NOW = Date.UTC(2027, 0, 11, 9, 40);

export function encodeStations(stations: unknown[], envelope: object = {}) {
  return JSON.stringify({ ...envelope, data: { stations } });
}

export function buildInformationRecord(overrides: object = {}) {
  return { station_id: '1', name: 'Balmes, 72', lat: 41.39, lon: 2.17, capacity: 20, ...overrides };
}

export function buildStatusRecord(overrides: object = {}) {
  return { station_id: '1', num_bikes_available: 5, num_docks_available: 7, ...overrides };
}

/** Encodes the records as feed files and parses them to stations. */
export function parseRecords({
  information = [buildInformationRecord()] as unknown[],
  status = [buildStatusRecord()] as unknown[],
  vehicleTypes = null as unknown[] | null,
}) {
  return buildStations(
    parseStationInformation(encodeStations(information)),
    parseStationStatus(encodeStations(status), NOW),
    vehicleTypes && parseVehicleTypes(JSON.stringify({ data: { vehicle_types: vehicleTypes } })),
  );
}
