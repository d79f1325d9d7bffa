import type { Station } from '@/lib/stations/station';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { parseDiscovery, type FeedUrls } from './discovery';
import { FeedError } from './feed-error';
import { fetchFeedFile, type FeedServices } from './fetch-feed-file';
import { parseStationInformation, type StationInformation } from './station-information';
import { buildStations, parseStationStatus, type StationStatus } from './station-status';
import { parseVehicleTypes, type VehicleType } from './vehicle-types';

export const METADATA_MAX_AGE_MS = DAY_MS;
const EARLY_INFORMATION_INTERVAL_MS = HOUR_MS;

interface MetadataValues {
  urls: FeedUrls;
  information: StationInformation[];
  vehicleTypes: VehicleType[];
}

/** The files that change rarely, each with its fetch time in epoch milliseconds. */
export type FeedMetadata = {
  [Key in keyof MetadataValues]?: { value: MetadataValues[Key]; fetchedAt: number };
};

export interface FeedSnapshot {
  stations: Station[];
  /** Epoch milliseconds from which the data age is measured. */
  updatedAt: number;
}

interface FeedClientOptions {
  services: FeedServices;
  discoveryUrl: string;
  metadata: FeedMetadata;
  /** Receives the failure of a file that the refresh could do without. */
  onRecoveredError(error: unknown): void;
}

export interface FeedClient {
  /** Rejects with a FeedError. `isStatusOnly` uses cached metadata of any age. */
  fetchSnapshot(isStatusOnly: boolean): Promise<FeedSnapshot>;
  /** Returns a new object after any file in it has been fetched. */
  getMetadata(): FeedMetadata;
}

export function createFeedClient(options: FeedClientOptions): FeedClient {
  const { services, discoveryUrl, onRecoveredError } = options;
  let { metadata } = options;
  let informationRequestedAt = metadata.information?.fetchedAt ?? 0;
  /** The discovery request of the current refresh, so that several 404s cause only one. */
  let discovery: Promise<FeedUrls> | null = null;

  /** A `timestamp` in the future means that the clock was set back, so its age is unknown. */
  function hasElapsed(durationMs: number, timestamp: number): boolean {
    const elapsedMs = services.clock.getNow() - timestamp;
    return elapsedMs >= durationMs || elapsedMs < 0;
  }

  /** Returns the cached value while it is younger than `maxAgeMs`, and when `fetchValue` fails. */
  async function resolveMetadata<Key extends keyof MetadataValues>(
    key: Key,
    maxAgeMs: number,
    fetchValue: () => Promise<MetadataValues[Key]>,
  ): Promise<MetadataValues[Key]> {
    const cached = metadata[key];
    if (cached && (maxAgeMs === Infinity || !hasElapsed(maxAgeMs, cached.fetchedAt))) {
      return cached.value;
    }
    try {
      const value = await fetchValue();
      metadata = { ...metadata, [key]: { value, fetchedAt: services.clock.getNow() } };
      return value;
    } catch (error) {
      if (!cached) throw error;
      onRecoveredError(error);
      return cached.value;
    }
  }

  function resolveUrls(maxAgeMs: number): Promise<FeedUrls> {
    return resolveMetadata('urls', maxAgeMs, () => {
      discovery ??= fetchFeedFile(services, 'gbfs', discoveryUrl).then(parseDiscovery);
      return discovery;
    });
  }

  /** After a 404, repeats the request if a new discovery gives the file another URL. */
  async function fetchListedFile(file: keyof FeedUrls, url: string): Promise<string> {
    try {
      return await fetchFeedFile(services, file, url);
    } catch (error) {
      if (!(error instanceof FeedError && error.httpStatus === 404)) throw error;
      const currentUrl = (await resolveUrls(0))[file];
      if (currentUrl === null || currentUrl === url) throw error;
      return fetchFeedFile(services, file, currentUrl);
    }
  }

  function resolveInformation(urls: FeedUrls, maxAgeMs: number): Promise<StationInformation[]> {
    return resolveMetadata('information', maxAgeMs, () => {
      informationRequestedAt = services.clock.getNow();
      const body = fetchListedFile('station_information', urls.station_information);
      return body.then(parseStationInformation);
    });
  }

  async function resolveVehicleTypes(
    { vehicle_types: url }: FeedUrls,
    maxAgeMs: number,
  ): Promise<VehicleType[] | null> {
    if (url === null) return null;
    try {
      return await resolveMetadata('vehicleTypes', maxAgeMs, () =>
        fetchListedFile('vehicle_types', url).then(parseVehicleTypes),
      );
    } catch (error) {
      onRecoveredError(error);
      return null;
    }
  }

  async function fetchStatus(urls: FeedUrls): Promise<StationStatus> {
    const body = await fetchListedFile('station_status', urls.station_status);
    return parseStationStatus(body, services.clock.getNow());
  }

  function isInformationDueEarly(
    information: StationInformation[],
    status: StationStatus,
  ): boolean {
    if (!hasElapsed(EARLY_INFORMATION_INTERVAL_MS, informationRequestedAt)) return false;
    const knownCount = information.filter(({ id }) => status.recordsById.has(id)).length;
    return knownCount < status.recordsById.size;
  }

  async function fetchSnapshot(isStatusOnly: boolean): Promise<FeedSnapshot> {
    const maxAgeMs = isStatusOnly ? Infinity : METADATA_MAX_AGE_MS;
    discovery = null;
    const urls = await resolveUrls(maxAgeMs);
    // Dock counts need no vehicle types, so a failing file must not delay an arrival check.
    const skipsVehicleTypes = isStatusOnly && metadata.information && !metadata.vehicleTypes;
    const [status, information, vehicleTypes] = await Promise.all([
      fetchStatus(urls),
      resolveInformation(urls, maxAgeMs),
      skipsVehicleTypes ? null : resolveVehicleTypes(urls, maxAgeMs),
    ]);
    const isDueEarly = !isStatusOnly && isInformationDueEarly(information, status);
    const currentInformation = isDueEarly ? await resolveInformation(urls, 0) : information;
    const stations = buildStations(currentInformation, status, vehicleTypes);
    return { stations, updatedAt: status.updatedAt };
  }

  return { fetchSnapshot, getMetadata: () => metadata };
}
