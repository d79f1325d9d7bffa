import type { FeedUrls } from '@/lib/gbfs/discovery';
import type { FeedMetadata, FeedSnapshot } from '@/lib/gbfs/feed-client';
import { isJsonObject, type JsonObject } from '@/lib/gbfs/feed-values';
import type { StationInformation } from '@/lib/gbfs/station-information';
import { VEHICLE_KINDS, type VehicleType } from '@/lib/gbfs/vehicle-types';
import type { RecordDefinition } from '@/lib/storage/record-definition';
import { MAX_DATE_MS } from '@/lib/time';
import type { BikeTypesSeenAt } from './bike-types';
import type { Station } from './station';

// These records hold thousands of entries and are read at launch, so plain functions check them.

export interface CachedSnapshot extends FeedSnapshot {
  networkId: string;
  bikeTypesSeenAt: BikeTypesSeenAt;
}

export interface CachedMetadata {
  networkId: string;
  metadata: FeedMetadata;
}

function isCount(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value % 1 === 0;
}

function isTimestamp(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value <= MAX_DATE_MS;
}

function isStationInformation(value: unknown): value is StationInformation & JsonObject {
  if (!isJsonObject(value)) return false;
  const { lat, lon, publicCode } = value;
  return (
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    (publicCode === null || typeof publicCode === 'string') &&
    typeof lat === 'number' &&
    typeof lon === 'number' &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    isCount(value.capacity)
  );
}

function isStation(value: unknown): value is Station {
  return (
    isStationInformation(value) &&
    isCount(value.mechanical) &&
    isCount(value.ebike) &&
    isCount(value.docks) &&
    typeof value.isRenting === 'boolean' &&
    typeof value.isReturning === 'boolean' &&
    (value.lastReported === null || isTimestamp(value.lastReported)) &&
    isTimestamp(value.fetchedAt)
  );
}

function isBikeTypesSeenAt(value: unknown): value is BikeTypesSeenAt {
  return isJsonObject(value) && isTimestamp(value.mechanical) && isTimestamp(value.ebike);
}

function isFeedUrls(value: unknown): value is FeedUrls {
  return (
    isJsonObject(value) &&
    typeof value.station_information === 'string' &&
    typeof value.station_status === 'string' &&
    (value.vehicle_types === null || typeof value.vehicle_types === 'string')
  );
}

function isVehicleType(value: unknown): value is VehicleType {
  return (
    isJsonObject(value) &&
    typeof value.id === 'string' &&
    VEHICLE_KINDS.some((kind) => kind === value.kind)
  );
}

function createListGuard<T>(isEntry: (value: unknown) => value is T) {
  return (value: unknown): value is T[] =>
    Array.isArray(value) && value.length > 0 && value.every(isEntry);
}

/** An invalid file counts as missing, so the next refresh fetches it. */
function readCachedFile<T>(
  file: unknown,
  isValue: (value: unknown) => value is T,
): { value: T; fetchedAt: number } | undefined {
  if (!isJsonObject(file)) return undefined;
  const { value, fetchedAt } = file;
  return isValue(value) && isTimestamp(fetchedAt) ? { value, fetchedAt } : undefined;
}

export const SNAPSHOT_RECORD: RecordDefinition<CachedSnapshot | null> = {
  key: 'station-cache',
  version: 1,
  defaultValue: null,
  parseData(data) {
    if (!isJsonObject(data) || !Array.isArray(data.stations)) return null;
    const { networkId, updatedAt, bikeTypesSeenAt } = data;
    const stations = data.stations.filter(isStation);
    if (typeof networkId !== 'string' || stations.length === 0) return null;
    if (!isTimestamp(updatedAt) || !isBikeTypesSeenAt(bikeTypesSeenAt)) return null;
    const isComplete = stations.length === data.stations.length;
    return { value: { networkId, stations, updatedAt, bikeTypesSeenAt }, isComplete };
  },
};

export const METADATA_RECORD: RecordDefinition<CachedMetadata | null> = {
  key: 'feed-metadata',
  version: 1,
  defaultValue: null,
  parseData(data) {
    if (!isJsonObject(data)) return null;
    const { networkId, metadata: files } = data;
    if (typeof networkId !== 'string' || !isJsonObject(files)) return null;
    const metadata = {
      urls: readCachedFile(files.urls, isFeedUrls),
      information: readCachedFile(files.information, createListGuard(isStationInformation)),
      vehicleTypes: readCachedFile(files.vehicleTypes, createListGuard(isVehicleType)),
    };
    return { value: { networkId, metadata }, isComplete: true };
  },
};
