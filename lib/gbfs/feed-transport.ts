export interface FeedResponse {
  status: number;
  body: string;
}

export interface FeedTransport {
  /** Resolves for every HTTP status. Rejects on a network error and when `signal` aborts. */
  fetchText(url: string, signal: AbortSignal): Promise<FeedResponse>;
}

/** Rejects `fetchText` when the transport stops a download that exceeds the size limit. */
export class BodyTooLargeError extends Error {}
