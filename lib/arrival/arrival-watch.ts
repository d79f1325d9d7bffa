import * as v from 'valibot';
import { latitudeSchema, longitudeSchema } from '@/lib/geo/coordinate-schemas';
import type { NetworkState } from '@/lib/networks/network-store';
import { createValueParser, type RecordDefinition } from '@/lib/storage/record-definition';

export const WATCH_STATES = [
  'pending',
  'armed',
  'triggered',
  'cancelled',
  'expired',
  'failed',
] as const;

/** Every time is in epoch milliseconds. */
const watchSchema = v.object({
  id: v.string(),
  networkId: v.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  label: v.string(),
  radiusM: v.number(),
  minDocks: v.number(),
  state: v.picklist(WATCH_STATES),
  suggestedStationId: v.nullable(v.string()),
  createdAt: v.number(),
  expiresAt: v.number(),
  /** When the rider was first known to be inside the radius. */
  enteredAt: v.nullable(v.number()),
  triggeredAt: v.nullable(v.number()),
  /** Null while the rider is too far away for the counts to matter. */
  nextCheckAt: v.nullable(v.number()),
  /** Why no station is suggested although the rider has entered. The rider has been told once. */
  shortage: v.nullable(v.picklist(['docksFull', 'docksUnknown'])),
  /** The station, other than the suggested one, that the rider has been beside since `since`. */
  dwell: v.nullable(v.object({ stationId: v.string(), since: v.number() })),
  /** The background tasks run exactly while this is null. */
  monitoringEndedAt: v.nullable(v.number()),
});

export type ArrivalWatch = v.InferOutput<typeof watchSchema>;

/** Holds the latest watch, whether or not it has ended. */
export const WATCH_RECORD: RecordDefinition<ArrivalWatch | null> = {
  key: 'arrival-watch',
  version: 1,
  defaultValue: null,
  parseData: createValueParser(v.nullable(watchSchema)),
};

export function isInNetwork(watch: ArrivalWatch, { network }: NetworkState): boolean {
  return watch.networkId === network.id;
}

export function isMonitoring(watch: ArrivalWatch): boolean {
  return watch.monitoringEndedAt === null;
}
