import type { Station } from '@/lib/stations/station';
import { SECOND_MS } from '@/lib/time';

export const DATA_FILES = ['station_information', 'station_status', 'vehicle_types'] as const;

export type DataFile = (typeof DATA_FILES)[number];

const VEHICLE_TYPES = [
  { vehicle_type_id: 'CLASSIC', form_factor: 'bicycle', propulsion_type: 'human' },
  { vehicle_type_id: 'ELECTRIC', form_factor: 'bicycle', propulsion_type: 'electric_assist' },
];

/** Too long to be a public code, which stops the parser from using the id instead. */
const UNUSABLE_SHORT_NAME = 'no-public-code';

const localizeText = (text: string): object[] => [{ text, language: 'en' }];

function encodeFile(data: object, now: number): string {
  const lastUpdated = new Date(now).toISOString();
  return JSON.stringify({ last_updated: lastUpdated, ttl: 0, version: '3.0', data });
}

function buildInformationRecord(station: Station): object {
  return {
    station_id: station.id,
    name: localizeText(station.name),
    short_name: localizeText(station.publicCode ?? UNUSABLE_SHORT_NAME),
    lat: station.lat,
    lon: station.lon,
    capacity: station.capacity,
  };
}

function buildStatusRecord(station: Station): object {
  const { lastReported } = station;
  return {
    station_id: station.id,
    num_vehicles_available: station.mechanical + station.ebike,
    num_vehicles_disabled: 0,
    num_docks_available: station.docks,
    num_docks_disabled: 0,
    last_reported: lastReported === null ? null : new Date(lastReported * SECOND_MS).toISOString(),
    is_installed: true,
    is_renting: station.isRenting,
    is_returning: station.isReturning,
    vehicle_types_available: [
      { vehicle_type_id: 'CLASSIC', count: station.mechanical },
      { vehicle_type_id: 'ELECTRIC', count: station.ebike },
    ],
  };
}

/** Returns a GBFS 3.0 discovery file that lists `files` beside `discoveryUrl`. */
export function buildDiscoveryBody(
  discoveryUrl: string,
  files: readonly DataFile[],
  now: number,
): string {
  const feeds = files.map((name) => ({
    name,
    url: discoveryUrl.replace(/[^/]*$/, `${name}.json`),
  }));
  return encodeFile({ feeds }, now);
}

/** Returns the GBFS 3.0 file that the app parses back to `stations`. */
export function buildDataBody(file: DataFile, stations: readonly Station[], now: number): string {
  switch (file) {
    case 'station_information':
      return encodeFile({ stations: stations.map(buildInformationRecord) }, now);
    case 'station_status':
      return encodeFile({ stations: stations.map(buildStatusRecord) }, now);
    case 'vehicle_types':
      return encodeFile({ vehicle_types: VEHICLE_TYPES }, now);
  }
}
