import { NETWORKS } from '@/constants/networks';
import {
  appendFeedConditions,
  buildDiscoveryUrl,
  type FeedFault,
} from '@/dev/feed-server/feed-routes';
import { axiosFeedTransport } from '@/lib/gbfs/axios-feed-transport';
import type { FeedTransport } from '@/lib/gbfs/feed-transport';

interface PreviewTransportOptions {
  feedOrigin: string;
  getFault(): FeedFault | null;
  getNow(): number;
}

export interface PreviewTransport extends FeedTransport {
  /** Resolves when the pending requests have settled, except those that the slow fault delays. */
  waitForRequests(): Promise<void>;
}

/** Sends the app's own HTTP client to the stand-in feed server, and to no other host. */
export function createPreviewTransport(options: PreviewTransportOptions): PreviewTransport {
  const { feedOrigin, getFault, getNow } = options;
  const pendingRequests = new Set<Promise<unknown>>();

  return {
    async fetchText(url, signal) {
      const network = NETWORKS.find(({ discoveryUrl }) => discoveryUrl === url);
      const localUrl = network ? buildDiscoveryUrl(feedOrigin, network.id) : url;
      if (new URL(localUrl).origin !== feedOrigin) {
        throw new Error(`The preview requests only ${feedOrigin}, but url is ${url}`);
      }
      const fault = getFault();
      const request = axiosFeedTransport.fetchText(
        appendFeedConditions(localUrl, { fault, now: getNow() }),
        signal,
      );
      if (fault !== 'slow') pendingRequests.add(request);
      return request.finally(() => pendingRequests.delete(request));
    },
    async waitForRequests() {
      while (pendingRequests.size > 0) {
        await Promise.allSettled(pendingRequests);
        // A response may start the next request, as discovery does.
        await new Promise((resolve) => setTimeout(resolve));
      }
    },
  };
}
