import { FeedError, type FeedFile } from './feed-error';
import { isJsonObject, readTimestamp, type JsonObject } from './feed-values';

export const MAX_BODY_BYTES = 20_000_000;
/** The cache of this many stations still fits in one 2 MB row of Android's storage. */
export const MAX_STATION_COUNT = 6000;

const BYTE_ORDER_MARK = '\uFEFF';

interface FeedBody {
  data: JsonObject;
  /** Epoch seconds, or null when the file does not state it. */
  lastUpdated: number | null;
}

export interface StationList {
  records: JsonObject[];
  lastUpdated: number | null;
}

export function createOversizedBodyError(file: FeedFile): FeedError {
  return new FeedError(file, 'oversized', `body exceeds ${MAX_BODY_BYTES} bytes`);
}

function parseJson(file: FeedFile, body: string): unknown {
  try {
    return JSON.parse(body.startsWith(BYTE_ORDER_MARK) ? body.slice(1) : body);
  } catch {
    throw new FeedError(file, 'malformed', 'body is not valid JSON');
  }
}

/** Parses the envelope that all GBFS files share. Throws a FeedError for anything else. */
export function parseFeedBody(file: FeedFile, body: string): FeedBody {
  if (body.length > MAX_BODY_BYTES) throw createOversizedBodyError(file);
  const envelope = parseJson(file, body);
  if (!isJsonObject(envelope) || !isJsonObject(envelope.data)) {
    throw new FeedError(file, 'malformed', 'body has no data object');
  }
  // Paris publishes lastUpdatedOther instead of last_updated.
  const lastUpdated =
    readTimestamp(envelope.last_updated) ?? readTimestamp(envelope.lastUpdatedOther);
  return { data: envelope.data, lastUpdated };
}

export function parseStationList(
  file: 'station_information' | 'station_status',
  body: string,
): StationList {
  const { data, lastUpdated } = parseFeedBody(file, body);
  const { stations } = data;
  if (!Array.isArray(stations)) {
    throw new FeedError(file, 'malformed', 'data.stations is not an array');
  }
  if (stations.length === 0) throw new FeedError(file, 'empty', 'data.stations is empty');
  if (stations.length > MAX_STATION_COUNT) {
    const detail = `${stations.length} stations exceed the limit of ${MAX_STATION_COUNT}`;
    throw new FeedError(file, 'oversized', detail);
  }
  return { records: stations.filter(isJsonObject), lastUpdated };
}
