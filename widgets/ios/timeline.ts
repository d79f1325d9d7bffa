import { DEFAULT_NETWORK } from '@/constants/networks';
import { parseDiscovery } from '@/lib/gbfs/discovery';
import { METADATA_MAX_AGE_MS } from '@/lib/gbfs/feed-client';
import { FeedError, type FeedFile } from '@/lib/gbfs/feed-error';
import { parseStationInformation } from '@/lib/gbfs/station-information';
import { buildStations, parseStationStatus } from '@/lib/gbfs/station-status';
import { parseVehicleTypes } from '@/lib/gbfs/vehicle-types';
import { getDistanceM } from '@/lib/geo/geo-point';
import { resolveSystemLanguage } from '@/lib/i18n/languages';
import { findNetworkById } from '@/lib/networks/find-networks';
import {
  getOperatedBikeTypes,
  NO_BIKE_TYPES_SEEN,
  updateBikeTypesSeenAt,
} from '@/lib/stations/bike-types';
import { MAX_FRESH_AGE_MS } from '@/lib/stations/data-age';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { buildWidgetContent, type WidgetContent } from '@/lib/widgets/widget-content';
import {
  findLatestPosition,
  trimSnapshot,
  type WidgetPosition,
  type WidgetSnapshot,
  type WidgetStationData,
} from '@/lib/widgets/widget-snapshot';

/** The app reloads the widget after each of its own refreshes, which needs no second download. */
const MAX_REUSED_STATUS_AGE_MS = MINUTE_MS;

/** Within this distance of a snapshot's position, its stations are still the nearest ones. */
const MAX_REUSED_SNAPSHOT_DISTANCE_M = 100;

/** Swift omits a key whose value is nil. */
export interface ScriptInput {
  /** The JSON in the App Group, absent until the app has run. */
  snapshotJson?: string;
  position?: WidgetPosition;
  languageTags: string[];
  /** Epoch milliseconds. */
  now: number;
}

export interface FeedRequest {
  file: FeedFile;
  url: string;
  /** How long Swift may reuse a downloaded body. */
  maxAgeSeconds: number;
}

/** Holds a key for each request. The body of a failed request is empty. */
export type FeedBodies = Partial<Record<FeedFile, string>>;

export interface Timeline {
  entries: { timestamp: number; content: WidgetContent }[];
  /** Replaces the JSON in the App Group. Null until the app has run. */
  snapshotJson: string | null;
  /** A reused body may be the cause of a failure, so Swift then discards them all. */
  hasFetchFailed: boolean;
}

function readSnapshot({ snapshotJson }: ScriptInput): WidgetSnapshot | null {
  return snapshotJson ? JSON.parse(snapshotJson) : null;
}

function isNearSnapshot(position: WidgetPosition, snapshot: WidgetSnapshot): boolean {
  return (
    snapshot.position !== null &&
    getDistanceM(position, snapshot.position) <= MAX_REUSED_SNAPSHOT_DISTANCE_M
  );
}

function buildRequest(file: FeedFile, url: string): FeedRequest {
  return {
    file,
    url,
    maxAgeSeconds: file === 'station_status' ? 0 : METADATA_MAX_AGE_MS / SECOND_MS,
  };
}

/** Returns null in place of the result when `parse` throws a FeedError. */
function tryParsing<T>(parse: () => T): T | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof FeedError) return null;
    throw error;
  }
}

/** Returns null when a download would not change what the widget shows. */
export function findDiscoveryRequest(input: ScriptInput): FeedRequest | null {
  const snapshot = readSnapshot(input);
  const position = findLatestPosition([input.position, snapshot?.position]);
  const network = findNetworkById(snapshot?.networkId ?? null);
  if (!snapshot || !position || !network) return null;

  const statusAgeMs = input.now - (snapshot.data?.stations[0]?.fetchedAt ?? 0) * SECOND_MS;
  const isStatusCurrent = statusAgeMs >= 0 && statusAgeMs < MAX_REUSED_STATUS_AGE_MS;
  if (isStatusCurrent && isNearSnapshot(position, snapshot)) return null;
  return buildRequest('gbfs', network.discoveryUrl);
}

export function listDataRequests({ gbfs = '' }: FeedBodies): FeedRequest[] {
  const urls = tryParsing(() => parseDiscovery(gbfs));
  const files = ['station_information', 'station_status', 'vehicle_types'] as const;
  return files.flatMap((file) => (urls?.[file] ? [buildRequest(file, urls[file])] : []));
}

function parseStationData(
  bodies: FeedBodies,
  previous: WidgetStationData | null,
  now: number,
): WidgetStationData {
  const information = parseStationInformation(bodies.station_information ?? '');
  const status = parseStationStatus(bodies.station_status ?? '', now);
  const vehicleTypes = tryParsing(() => parseVehicleTypes(bodies.vehicle_types ?? ''));
  const stations = buildStations(information, status, vehicleTypes);
  const seen = getOperatedBikeTypes(updateBikeTypesSeenAt(NO_BIKE_TYPES_SEEN, stations, now));
  return {
    stations,
    updatedAt: status.updatedAt,
    // One status cannot tell a sold-out type from an absent one; the app's history can.
    hasMechanicalBikes: seen.hasMechanicalBikes || (previous?.hasMechanicalBikes ?? false),
    hasEbikes: seen.hasEbikes || (previous?.hasEbikes ?? false),
  };
}

function updateSnapshot(
  snapshot: WidgetSnapshot,
  input: ScriptInput,
  bodies: FeedBodies,
): WidgetSnapshot {
  const position = findLatestPosition([input.position, snapshot.position]);
  const hasFetched = bodies.gbfs !== undefined;
  const data = tryParsing(() => parseStationData(bodies, snapshot.data, input.now));
  if (data) return trimSnapshot({ ...snapshot, position, data, hasRefreshFailed: false });

  const cached = { ...snapshot, hasRefreshFailed: hasFetched || snapshot.hasRefreshFailed };
  if (!position || isNearSnapshot(position, snapshot)) return { ...cached, position };
  // The cached stations were selected around the earlier position, so that position stays too.
  return snapshot.data?.stations.length ? cached : { ...cached, position, data: null };
}

function buildFirstRunSnapshot({ position, languageTags }: ScriptInput): WidgetSnapshot {
  const language = resolveSystemLanguage(languageTags);
  return {
    networkId: DEFAULT_NETWORK.id,
    locale: { language, usesImperialUnits: false, uses24HourClock: true },
    mode: 'bikes',
    labels: [],
    position: position ?? null,
    data: null,
    hasRefreshFailed: false,
  };
}

/** Returns an entry for now, and a later one with grey counts if they are still fresh. */
export function buildTimeline(input: ScriptInput, bodies: FeedBodies): Timeline {
  const stored = readSnapshot(input);
  const snapshot = stored ? updateSnapshot(stored, input, bodies) : buildFirstRunSnapshot(input);
  const staleAt = (snapshot.data?.updatedAt ?? 0) + MAX_FRESH_AGE_MS + SECOND_MS;
  const timestamps = staleAt > input.now ? [input.now, staleAt] : [input.now];
  return {
    entries: timestamps.map((timestamp) => ({
      timestamp,
      content: buildWidgetContent(snapshot, timestamp),
    })),
    snapshotJson: stored && JSON.stringify(snapshot),
    hasFetchFailed: snapshot.hasRefreshFailed && bodies.gbfs !== undefined,
  };
}
