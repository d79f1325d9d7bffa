import { buildDataBody, buildDiscoveryBody, DATA_FILES } from '@/dev/feed-server/feed-bodies';
import type { FeedResponse, FeedTransport } from '@/lib/gbfs/feed-transport';
import type { Station } from '@/lib/stations/station';

/**
 * `failing` answers 503. `slow` holds each request until it is aborted or the fault is cleared.
 * `frozen` stops `last_updated` at the time the fault was set.
 */
type FeedFault = 'failing' | 'slow' | 'malformed' | 'zero-docks' | 'frozen';

/** Serves `stations` as GBFS 3.0 for the discovery URL of any network. */
export function createInMemoryFeed(options: { stations: Station[]; getNow: () => number }) {
  let { stations } = options;
  let fault: FeedFault | null = null;
  let faultSetAt = 0;
  const requestedUrls: string[] = [];
  const heldRequests: (() => void)[] = [];

  function buildResponse(url: string): FeedResponse {
    if (fault === 'failing') return { status: 503, body: 'Service Unavailable' };
    if (fault === 'malformed') return { status: 200, body: '<html>Sign in to this Wi-Fi</html>' };
    const now = fault === 'frozen' ? faultSetAt : options.getNow();
    const file = DATA_FILES.find((name) => url.endsWith(`/${name}.json`));
    if (!file) return { status: 200, body: buildDiscoveryBody(url, DATA_FILES, now) };
    const servedStations =
      fault === 'zero-docks' ? stations.map((station) => ({ ...station, docks: 0 })) : stations;
    return { status: 200, body: buildDataBody(file, servedStations, now) };
  }

  const transport: FeedTransport = {
    async fetchText(url, signal) {
      requestedUrls.push(url);
      if (fault !== 'slow') return buildResponse(url);
      return new Promise((resolve, reject) => {
        heldRequests.push(() => resolve(buildResponse(url)));
        signal.addEventListener('abort', () => reject(new Error('Request aborted')));
      });
    },
  };

  return {
    transport,
    requestedUrls,
    /** The app sees added, moved and renamed stations only once station information is due. */
    setStations(nextStations: Station[]) {
      stations = nextStations;
    },
    updateStation(id: string, changes: Partial<Station>) {
      stations = stations.map((station) =>
        station.id === id ? { ...station, ...changes } : station,
      );
    },
    setFault(nextFault: FeedFault | null) {
      fault = nextFault;
      faultSetAt = options.getNow();
      if (fault !== 'slow') for (const respond of heldRequests.splice(0)) respond();
    },
  };
}
