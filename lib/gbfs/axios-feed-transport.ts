import { create as createAxios } from 'axios';
import { MAX_BODY_BYTES } from './feed-body';
import { BodyTooLargeError, type FeedTransport } from './feed-transport';
import { REQUEST_TIMEOUT_MS } from './fetch-feed-file';

const client = createAxios({
  responseType: 'text',
  // Both platforms have an HTTP cache, which would answer with old counts.
  headers: { 'Cache-Control': 'no-cache' },
  validateStatus: null,
  // Enforced natively, so it also ends a request while Android has JavaScript timers paused.
  timeout: REQUEST_TIMEOUT_MS + 1000,
});

export const axiosFeedTransport: FeedTransport = {
  async fetchText(url, signal) {
    const request = new AbortController();
    const abortRequest = (): void => request.abort();
    let isTooLarge = false;
    signal.addEventListener('abort', abortRequest);
    try {
      const { status, data } = await client.get<string>(url, {
        signal: request.signal,
        // The XHR adapter, which React Native uses, ignores maxContentLength.
        onDownloadProgress({ loaded, total = 0 }) {
          if (Math.max(loaded, total) <= MAX_BODY_BYTES) return;
          isTooLarge = true;
          abortRequest();
        },
      });
      return { status, body: data };
    } catch (error) {
      throw isTooLarge ? new BodyTooLargeError() : error;
    } finally {
      signal.removeEventListener('abort', abortRequest);
    }
  },
};
