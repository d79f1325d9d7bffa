import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DEFAULT_NETWORK } from '@/constants/networks';
import type { FeedResponse } from '@/lib/gbfs/feed-transport';
import { parseStationInformation } from '@/lib/gbfs/station-information';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { findNetworkById } from '@/lib/networks/find-networks';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { buildDiscoveryBody } from './feed-bodies';
import { readFeedConditions } from './feed-routes';
import {
  generatedSource,
  openCaptureSource,
  openRelaySource,
  type FeedSource,
} from './feed-sources';
import { getMedianPoint } from './median';

const HOST = '127.0.0.1';
const SLOW_RESPONSE_DELAY_MS = 15 * SECOND_MS;
const FROZEN_FEED_AGE_MS = 20 * MINUTE_MS;
const NOT_FOUND: FeedResponse = { status: 404, body: 'Not Found' };
const RESPONSE_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Cache-Control': 'no-store',
  'Content-Type': 'application/json; charset=utf-8',
};

interface FeedServerOptions {
  /** 0 takes any free port. */
  port: number;
  /**
   * A directory of captured files or a discovery URL, served for every network. Without it, each
   * network gets generated stations.
   */
  source?: string;
}

export interface FeedServer {
  origin: string;
  /** The middle of the stations of `source`; null for generated stations. */
  sourceCenter: GeoPoint | null;
  close(): Promise<void>;
}

function removeFreeDocks(statusBody: string): string {
  return JSON.stringify(JSON.parse(statusBody), (key, value: unknown) =>
    key === 'num_docks_available' ? 0 : value,
  );
}

/** Answers `/<network id>/<file>.json`. Discovery lists only URLs of this server. */
async function buildResponse(source: FeedSource, url: URL): Promise<FeedResponse> {
  const [, networkId = null, fileName] = url.pathname.split('/');
  const { fault, now } = readFeedConditions(url.searchParams);
  const network = findNetworkById(networkId);
  if (!network) return NOT_FOUND;
  if (fault === 'failing') return { status: 503, body: 'Service Unavailable' };
  if (fileName === 'gbfs.json') {
    return { status: 200, body: buildDiscoveryBody(url.origin + url.pathname, source.files, now) };
  }

  const file = source.files.find((name) => fileName === `${name}.json`);
  if (!file) return NOT_FOUND;
  const publishedAt = fault === 'frozen' ? now - FROZEN_FEED_AGE_MS : now;
  const body = await source.readBody(file, network, publishedAt);
  return { status: 200, body: fault === 'zero-docks' ? removeFreeDocks(body) : body };
}

function handleRequest(
  source: FeedSource,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const url = new URL(`http://${HOST}:${request.socket.localPort}${request.url}`);
  if (request.method === 'OPTIONS') {
    response.writeHead(204, RESPONSE_HEADERS).end();
    return;
  }

  async function sendResponse(): Promise<void> {
    const { status, body } = await buildResponse(source, url).catch((error: unknown) => ({
      status: 502,
      body: String(error),
    }));
    response.writeHead(status, RESPONSE_HEADERS).end(body);
  }

  const isSlow = readFeedConditions(url.searchParams).fault === 'slow';
  const timer = setTimeout(sendResponse, isSlow ? SLOW_RESPONSE_DELAY_MS : 0);
  response.on('close', () => clearTimeout(timer));
}

async function openSource(location: string | undefined): Promise<FeedSource> {
  if (location === undefined) return generatedSource;
  return /^https?:\/\//.test(location) ? openRelaySource(location) : openCaptureSource(location);
}

async function findSourceCenter(source: FeedSource): Promise<GeoPoint | null> {
  if (source === generatedSource) return null;
  const body = await source.readBody('station_information', DEFAULT_NETWORK, Date.now());
  return getMedianPoint(parseStationInformation(body));
}

/** Starts the stand-in GBFS server on loopback. Rejects when `source` cannot be read. */
export async function startFeedServer(options: FeedServerOptions): Promise<FeedServer> {
  const source = await openSource(options.source);
  const sourceCenter = await findSourceCenter(source);
  const server = createServer((request, response) => handleRequest(source, request, response));
  await once(server.listen(options.port, HOST), 'listening');

  return {
    origin: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    sourceCenter,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
