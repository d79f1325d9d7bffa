// The preview imports this file, so it uses no Node module.

/**
 * `slow` responds after the app's timeout, `failing` answers 503, and `frozen` dates the status
 * 20 minutes back.
 */
export const FEED_FAULTS = ['slow', 'failing', 'zero-docks', 'frozen'] as const;

export type FeedFault = (typeof FEED_FAULTS)[number];

/** Each request carries its own conditions, so previews that share a server stay independent. */
export interface FeedConditions {
  fault: FeedFault | null;
  /** The simulated time in epoch milliseconds. */
  now: number;
}

export function buildDiscoveryUrl(origin: string, networkId: string): string {
  return `${origin}/${networkId}/gbfs.json`;
}

export function appendFeedConditions(url: string, { fault, now }: FeedConditions): string {
  return `${url}?now=${Math.round(now)}${fault ? `&fault=${fault}` : ''}`;
}

/** Without parameters there is no fault and the time is real. */
export function readFeedConditions(query: URLSearchParams): FeedConditions {
  return {
    fault: FEED_FAULTS.find((fault) => fault === query.get('fault')) ?? null,
    now: Number(query.get('now')) || Date.now(),
  };
}
