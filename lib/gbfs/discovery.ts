import { parseFeedBody } from './feed-body';
import { FeedError } from './feed-error';
import { isJsonObject, type JsonObject } from './feed-values';

export interface FeedUrls {
  station_information: string;
  station_status: string;
  /** Null for feeds older than GBFS 2.1. */
  vehicle_types: string | null;
}

/** GBFS 3.0 has one feed list; earlier versions have one per language. */
function findFeedList(data: JsonObject): JsonObject[] {
  const lists = [data, data.en, ...Object.values(data)].filter(isJsonObject);
  return (lists.map((list) => list.feeds).find(Array.isArray) ?? []).filter(isJsonObject);
}

export function parseDiscovery(body: string): FeedUrls {
  const feeds = findFeedList(parseFeedBody('gbfs', body).data);

  function findUrl(name: keyof FeedUrls): string | null {
    const url = feeds.find((feed) => feed.name === name)?.url;
    return typeof url === 'string' && /^https?:\/\//i.test(url) ? url : null;
  }

  function requireUrl(name: keyof FeedUrls): string {
    const url = findUrl(name);
    if (url === null) throw new FeedError('gbfs', 'malformed', `no HTTP URL for ${name}`);
    return url;
  }

  return {
    station_information: requireUrl('station_information'),
    station_status: requireUrl('station_status'),
    vehicle_types: findUrl('vehicle_types'),
  };
}
