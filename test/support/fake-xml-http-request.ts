import type { FeedTransport } from '@/lib/gbfs/feed-transport';

/** Returns the part of XMLHttpRequest that axios uses, answered by `transport`. */
export function createFakeXmlHttpRequest(transport: FeedTransport) {
  return class extends EventTarget {
    url = '';
    status = 0;
    responseText = '';
    onloadend: (() => void) | null = null;

    open(_method: string, url: string) {
      this.url = url;
    }
    setRequestHeader() {}
    abort() {}
    async send() {
      const { status, body } = await transport.fetchText(this.url, new AbortController().signal);
      this.status = status;
      this.responseText = body;
      this.onloadend?.();
    }
  };
}
