import type { Network } from '@/constants/networks';
import { parseDiscovery } from '@/lib/gbfs/discovery';
import { parseFeedBody } from '@/lib/gbfs/feed-body';
import { isJsonObject, readTimestamp } from '@/lib/gbfs/feed-values';
import { REQUEST_TIMEOUT_MS } from '@/lib/gbfs/fetch-feed-file';
import type { Station } from '@/lib/stations/station';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { listCaptureFiles, readCaptureFile } from './capture';
import { buildDataBody, DATA_FILES, type DataFile } from './feed-bodies';
import { generateStations } from './generate-stations';

const GENERATED_STATION_COUNT = 500;
const GENERATOR_SEED = 7;
/** Stations with fewer bikes or docks keep their counts, so no marker changes its appearance. */
const MIN_COUNT_FOR_TRAFFIC = 5;

export interface FeedSource {
  files: readonly DataFile[];
  /** `now` is the simulated time in epoch milliseconds, which the timestamps follow. */
  readBody(file: DataFile, network: Network, now: number): Promise<string>;
}

/** Every minute a bike leaves or returns to about a fifth of the stations. */
function simulateTraffic(station: Station, index: number, now: number): Station {
  const isBusy = Math.min(station.mechanical, station.docks) >= MIN_COUNT_FOR_TRAFFIC;
  const rentedCount = isBusy ? Math.floor((now / MINUTE_MS + index) / 3) % 2 : 0;
  return {
    ...station,
    mechanical: station.mechanical - rentedCount,
    docks: station.docks + rentedCount,
    lastReported: Math.floor(now / SECOND_MS) - (index % 180),
  };
}

/** Returns the stations that the preview shows for a network, before simulated traffic. */
export function generateNetworkStations({ center }: Network): Station[] {
  return generateStations({ count: GENERATED_STATION_COUNT, seed: GENERATOR_SEED, center });
}

export const generatedSource: FeedSource = {
  files: DATA_FILES,
  async readBody(file, network, now) {
    const stations = generateNetworkStations(network);
    const currentStations = stations.map((station, index) => simulateTraffic(station, index, now));
    return buildDataBody(file, currentStations, now);
  },
};

/**
 * Moves the timestamps of a status file so that `sourceNow` becomes `now`, both in epoch
 * milliseconds. Without `sourceNow`, the file's own timestamp becomes `now`.
 */
function shiftStatusTimestamps(body: string, now: number, sourceNow?: number): string {
  const { data, lastUpdated } = parseFeedBody('station_status', body);
  const updatedAt = lastUpdated === null ? (sourceNow ?? now) : lastUpdated * SECOND_MS;
  const offsetMs = now - (sourceNow ?? updatedAt);
  const shiftToSeconds = (timestamp: number): number =>
    Math.floor((timestamp + offsetMs) / SECOND_MS);

  const records = Array.isArray(data.stations) ? data.stations.filter(isJsonObject) : [];
  for (const record of records) {
    const lastReported = readTimestamp(record.last_reported);
    if (lastReported !== null) record.last_reported = shiftToSeconds(lastReported * SECOND_MS);
  }
  return JSON.stringify({ last_updated: shiftToSeconds(updatedAt), data });
}

/** Serves the files in `directory` as if they had just been published. */
export function openCaptureSource(directory: string): FeedSource {
  return {
    files: listCaptureFiles(directory),
    async readBody(file, _network, now) {
      const body = readCaptureFile(directory, file);
      return file === 'station_status' ? shiftStatusTimestamps(body, now) : body;
    },
  };
}

async function fetchBody(url: string): Promise<string> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${url} answered with HTTP status ${response.status}`);
  return response.text();
}

/** Relays a live feed, which a browser cannot read unless the operator sends CORS headers. */
export async function openRelaySource(discoveryUrl: string): Promise<FeedSource> {
  const urls = parseDiscovery(await fetchBody(discoveryUrl));
  return {
    files: DATA_FILES.filter((file) => urls[file] !== null),
    async readBody(file, _network, now) {
      const body = await fetchBody(urls[file]!);
      return file === 'station_status' ? shiftStatusTimestamps(body, now, Date.now()) : body;
    },
  };
}
