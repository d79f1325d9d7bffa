import { once } from 'node:events';
import { createServer } from 'node:net';
import { startFeedServer, type FeedServer } from '@/dev/feed-server/feed-server';
import { getFeedPort } from '@/dev/preview/preview-ports';

const PORT_ATTEMPT_COUNT = 20;

export interface PreviewFeed extends Pick<FeedServer, 'close'> {
  /** A free port, on which the page has to be served. */
  pagePort: number;
  /** The address of the page. It starts the rider among the stations of a capture or a relay. */
  pageUrl: string;
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

async function findPagePort(firstPort: number): Promise<number> {
  for (let port = firstPort; port < firstPort + PORT_ATTEMPT_COUNT; port += 1) {
    if ((await isPortFree(port)) && (await isPortFree(getFeedPort(port)))) return port;
  }
  throw new Error(`No two consecutive ports are free within ${PORT_ATTEMPT_COUNT} of ${firstPort}`);
}

/** Starts the stand-in feed server for a page on the first usable port from `firstPort`. */
export async function startPreviewFeed(firstPort: number, source?: string): Promise<PreviewFeed> {
  const pagePort = await findPagePort(firstPort);
  const { sourceCenter, close } = await startFeedServer({ port: getFeedPort(pagePort), source });
  const query = sourceCenter ? `/?lat=${sourceCenter.lat}&lon=${sourceCenter.lon}` : '';
  return { pagePort, pageUrl: `http://localhost:${pagePort}${query}`, close };
}
