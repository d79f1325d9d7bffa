import type { Clock } from '@/lib/services';
import { SECOND_MS } from '@/lib/time';
import { createOversizedBodyError } from './feed-body';
import { FeedError, type FeedFile } from './feed-error';
import { BodyTooLargeError, type FeedTransport } from './feed-transport';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface FeedServices {
  feedTransport: FeedTransport;
  clock: Clock;
}

/** Returns the body of a 2xx response that completes in time. Rejects with a FeedError otherwise. */
export async function fetchFeedFile(
  { feedTransport, clock }: FeedServices,
  file: FeedFile,
  url: string,
): Promise<string> {
  // The timeout of iOS restarts with every received byte, so it never ends a trickling response.
  const deadline = new AbortController();
  const cancelTimer = clock.startTimer(REQUEST_TIMEOUT_MS, () => deadline.abort());

  function convertError(error: unknown): never {
    if (error instanceof BodyTooLargeError) throw createOversizedBodyError(file);
    if (deadline.signal.aborted) {
      throw new FeedError(file, 'timeout', `no complete response in ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw new FeedError(file, 'network', `request failed (${String(error)})`);
  }

  const { status, body } = await feedTransport
    .fetchText(url, deadline.signal)
    .catch(convertError)
    .finally(cancelTimer);
  if (status < 200 || status > 299) {
    throw new FeedError(file, 'http', `HTTP status ${status}`, status);
  }
  return body;
}
