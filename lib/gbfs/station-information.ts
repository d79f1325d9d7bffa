import type { Station } from '@/lib/stations/station';
import { parseStationList } from './feed-body';
import { FeedError } from './feed-error';
import { readCount, readId, readNumber, readText, type JsonObject } from './feed-values';
import { normalizeNameCase } from './station-name';

const MAX_PUBLIC_CODE_LENGTH = 12;
const MAX_ID_LENGTH_AS_CODE = 8;
/** Bounds the cache and the case conversion. Real names reach about 70 characters. */
const MAX_NAME_LENGTH = 120;

export type StationInformation = Pick<
  Station,
  'id' | 'publicCode' | 'name' | 'lat' | 'lon' | 'capacity'
>;

function readPublicCode(record: JsonObject, id: string): string | null {
  const code = readText(record.stationCode) || readText(record.short_name);
  if (code !== '') return code.length <= MAX_PUBLIC_CODE_LENGTH ? code : null;
  return id.length <= MAX_ID_LENGTH_AS_CODE ? id : null;
}

function readStationInformation(record: JsonObject): StationInformation | null {
  const id = readId(record.station_id);
  const lat = readNumber(record.lat);
  const lon = readNumber(record.lon);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (id === null || !isInRange || (lat === 0 && lon === 0)) return null;

  const publicCode = readPublicCode(record, id);
  const name = normalizeNameCase(readText(record.name).slice(0, MAX_NAME_LENGTH).trimEnd());
  const capacity = readCount(record.capacity);
  return { id, publicCode, name: name || (publicCode ?? id), lat, lon, capacity };
}

/** Drops invalid records, and keeps the first of records with the same id. */
export function parseStationInformation(body: string): StationInformation[] {
  const stationsById = new Map<string, StationInformation>();
  for (const record of parseStationList('station_information', body).records) {
    const station = readStationInformation(record);
    if (station && !stationsById.has(station.id)) stationsById.set(station.id, station);
  }
  if (stationsById.size === 0) {
    throw new FeedError('station_information', 'empty', 'no record has an id and coordinates');
  }
  return [...stationsById.values()];
}
