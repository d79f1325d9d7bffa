import type { Network } from '@/constants/networks';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import { createFeedClient, type FeedClient, type FeedMetadata } from '@/lib/gbfs/feed-client';
import { FeedError } from '@/lib/gbfs/feed-error';
import type { FeedResponse } from '@/lib/gbfs/feed-transport';
import type { Services } from '@/lib/services';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { NO_BIKE_TYPES_SEEN, updateBikeTypesSeenAt } from './bike-types';
import { createStationCache } from './station-cache';
import { METADATA_RECORD, SNAPSHOT_RECORD, type CachedSnapshot } from './station-cache-records';

/** Request timeouts end a refresh sooner, unless the process was suspended during it. */
const MAX_SHARED_AGE_MS = MINUTE_MS;
/** An arrival check cannot wait for an older refresh, which has probably stalled. */
const MAX_STATUS_ONLY_SHARED_AGE_MS = 5 * SECOND_MS;

interface StationSessionOptions {
  services: Pick<Services, 'clock' | 'storage' | 'feedTransport'>;
  diagnostics: DiagnosticsRecorder;
  network: Network;
  onCacheRead(snapshot: CachedSnapshot): void;
  onRefreshStart(): void;
  /** `snapshot` is null when the refresh failed. */
  onRefreshEnd(snapshot: CachedSnapshot | null): void;
}

/** The cache and the feed of one network, for as long as it is the selected one. */
export interface StationSession {
  network: Network;
  cacheRead: Promise<void>;
  refresh(isStatusOnly: boolean): Promise<boolean>;
  /** No request starts, no callback runs and nothing is stored after this call. */
  close(): void;
  removeCache(): void;
}

export function openStationSession(options: StationSessionOptions): StationSession {
  const { services, diagnostics, network } = options;
  const networkId = network.id;
  const cache = createStationCache(services.storage, diagnostics);
  let isClosed = false;
  let bikeTypesSeenAt = NO_BIKE_TYPES_SEEN;
  let storedMetadata: FeedMetadata = {};
  let clientOpening: Promise<FeedClient> | undefined;
  let pendingRefresh: { startedAt: number; result: Promise<boolean> } | null = null;
  let refreshCount = 0;

  function recordFailure(error: unknown): void {
    if (isClosed || !(error instanceof FeedError)) return;
    diagnostics.recordEvent({ type: 'refreshFailed', file: error.file, reason: error.reason });
  }

  async function readSnapshot(): Promise<void> {
    const snapshot = await cache.read(SNAPSHOT_RECORD, networkId);
    if (!snapshot || isClosed) return;
    bikeTypesSeenAt = snapshot.bikeTypesSeenAt;
    options.onCacheRead(snapshot);
  }

  const cacheRead = readSnapshot();

  async function fetchText(url: string, signal: AbortSignal): Promise<FeedResponse> {
    if (isClosed) throw new Error(`The session of network ${networkId} is closed`);
    return services.feedTransport.fetchText(url, signal);
  }

  /** Metadata is read after the snapshot, so that it does not delay the first markers. */
  async function openClient(): Promise<FeedClient> {
    await cacheRead;
    storedMetadata = (await cache.read(METADATA_RECORD, networkId))?.metadata ?? storedMetadata;
    return createFeedClient({
      services: { clock: services.clock, feedTransport: { fetchText } },
      discoveryUrl: network.discoveryUrl,
      metadata: storedMetadata,
      onRecoveredError: recordFailure,
    });
  }

  async function fetchSnapshot(
    client: FeedClient,
    isStatusOnly: boolean,
  ): Promise<CachedSnapshot | null> {
    try {
      const { stations, updatedAt } = await client.fetchSnapshot(isStatusOnly);
      bikeTypesSeenAt = updateBikeTypesSeenAt(bikeTypesSeenAt, stations, services.clock.getNow());
      return { networkId, stations, updatedAt, bikeTypesSeenAt };
    } catch (error) {
      recordFailure(error);
      return null;
    }
  }

  async function writeMetadata(metadata: FeedMetadata): Promise<void> {
    if (metadata === storedMetadata) return;
    if (await cache.write(METADATA_RECORD, { networkId, metadata })) storedMetadata = metadata;
  }

  async function runRefresh(isStatusOnly: boolean): Promise<boolean> {
    const refreshNumber = ++refreshCount;
    const client = await (clientOpening ??= openClient());
    const snapshot = await fetchSnapshot(client, isStatusOnly);
    if (isClosed || refreshNumber !== refreshCount) return false;
    pendingRefresh = null;
    options.onRefreshEnd(snapshot);
    // A headless process may be ended as soon as its caller resolves, so the writes are awaited.
    await Promise.all([
      snapshot && cache.write(SNAPSHOT_RECORD, snapshot),
      writeMetadata(client.getMetadata()),
    ]);
    return snapshot !== null;
  }

  function refresh(isStatusOnly: boolean): Promise<boolean> {
    const now = services.clock.getNow();
    const maxAgeMs = isStatusOnly ? MAX_STATUS_ONLY_SHARED_AGE_MS : MAX_SHARED_AGE_MS;
    if (pendingRefresh && Math.abs(now - pendingRefresh.startedAt) < maxAgeMs) {
      return pendingRefresh.result;
    }
    const result = runRefresh(isStatusOnly);
    pendingRefresh = { startedAt: now, result };
    options.onRefreshStart();
    return result;
  }

  function close(): void {
    isClosed = true;
  }

  function removeCache(): void {
    for (const { key } of [SNAPSHOT_RECORD, METADATA_RECORD]) void cache.remove(key);
  }

  return { network, cacheRead, refresh, close, removeCache };
}
