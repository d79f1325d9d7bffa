import { parseArgs } from 'node:util';
import { getMedianPoint } from '@/dev/feed-server/median';
import { axiosFeedTransport } from '@/lib/gbfs/axios-feed-transport';
import { createFeedClient, type FeedSnapshot } from '@/lib/gbfs/feed-client';
import { formatCoordinates } from '@/lib/geo/geo-point';
import { getDataAge } from '@/lib/stations/data-age';
import { getClosure, getCount, type CountKind } from '@/lib/stations/station';
import { systemClock } from '@/lib/system-clock';

const USAGE = 'Usage: npm run feed:check -- <discovery URL> [--json]';
const SAMPLE_COUNT = 3;

function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function formatSummary({ stations, updatedAt }: FeedSnapshot): string {
  const sumCounts = (kind: CountKind): number =>
    stations.reduce((sum, station) => sum + getCount(station, kind), 0);
  const closedCount = stations.filter((station) => getClosure(station) !== null).length;
  const { ageMinutes, isStale } = getDataAge(updatedAt, systemClock.getNow());
  const samples = stations
    .slice(0, SAMPLE_COUNT)
    .map(({ publicCode, name }) => `${name} (${publicCode ?? 'no public code'})`);

  return [
    ['Stations', `${stations.length} (${closedCount} fully or partly closed)`],
    ['Mechanical bikes', sumCounts('mechanical')],
    ['E-bikes', sumCounts('ebikes')],
    ['Free docks', sumCounts('docks')],
    ['Data age', `${ageMinutes} min${isStale ? ' (stale)' : ''}`],
    ['Median position', formatCoordinates(getMedianPoint(stations))],
    ['Examples', samples.join('; ')],
  ]
    .map(([label, value]) => `${String(label).padEnd(18)}${value}`)
    .join('\n');
}

async function checkFeed(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' } },
  });
  const [discoveryUrl] = positionals;
  if (discoveryUrl === undefined || positionals.length > 1) throw new Error(USAGE);

  const client = createFeedClient({
    services: { feedTransport: axiosFeedTransport, clock: systemClock },
    discoveryUrl,
    metadata: {},
    onRecoveredError: (error) => console.error(`Warning: ${describeError(error)}`),
  });
  const snapshot = await client.fetchSnapshot(false);
  console.log(values.json ? JSON.stringify(snapshot.stations) : formatSummary(snapshot));
}

checkFeed().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
