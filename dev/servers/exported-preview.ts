import { once } from 'node:events';
import { createReadStream, readdirSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';
import { PREVIEW_ROOT, runExpo } from './expo-cli';
import { startPreviewFeed } from './preview-feed';

const FIRST_PORT = 8181;
const OUTPUT_DIRECTORY = path.join(PREVIEW_ROOT, 'dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the exported files, and index.html for every other path, which is a route of the app. */
function createFileHandler(): RequestListener {
  const fileNames = new Set(readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' }));
  return (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedName = path.normalize(pathname.slice(1));
    const isFile = fileNames.has(requestedName) && path.extname(requestedName) !== '';
    const fileName = isFile ? requestedName : 'index.html';
    const contentType = CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
    response.setHeader('Content-Type', contentType);
    createReadStream(path.join(OUTPUT_DIRECTORY, fileName)).pipe(response);
  };
}

/**
 * Exports the preview and serves it with the stand-in feed, or reuses the running preview that
 * the PREVIEW_URL environment variable names. PREVIEW_FEED selects a capture directory.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} };

  await runExpo(PREVIEW_ROOT, ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
  const feed = await startPreviewFeed(FIRST_PORT, process.env.PREVIEW_FEED);
  const server = createServer(createFileHandler());
  await once(server.listen(feed.pagePort, 'localhost'), 'listening');

  return {
    url: feed.pageUrl,
    async close() {
      server.close().closeAllConnections();
      await feed.close();
    },
  };
}
