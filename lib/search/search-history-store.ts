import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { latitudeSchema, longitudeSchema } from '@/lib/geo/coordinate-schemas';
import { getDistanceM } from '@/lib/geo/geo-point';
import type { AddressMatch } from '@/lib/geocoding/address-lookup';
import type { NetworkStore } from '@/lib/networks/network-store';
import type { Services } from '@/lib/services';
import type { Station } from '@/lib/stations/station';
import { createListParser, type RecordDefinition } from '@/lib/storage/record-definition';
import type { RecordStorage } from '@/lib/storage/record-storage';

export const MAX_HISTORY_LENGTH = 50;
/** Two spellings of one address geocode to slightly different positions. */
const SAME_ADDRESS_RADIUS_M = 100;

const entrySchema = v.object({
  id: v.string(),
  networkId: v.string(),
  kind: v.picklist(['address', 'station']),
  /** The station name or address title that the rider chose. */
  query: v.string(),
  /** The station id; null for an address. */
  refId: v.nullable(v.string()),
  /** The locality of an address; null for a station. */
  locality: v.nullable(v.string()),
  lat: latitudeSchema,
  lon: longitudeSchema,
  usedAt: v.pipe(v.number(), v.finite()),
});

export type SearchHistoryEntry = v.InferOutput<typeof entrySchema>;

/** Holds the entries of every network, newest first. `usedAt` does not survive a clock change. */
const SEARCH_HISTORY_RECORD: RecordDefinition<SearchHistoryEntry[]> = {
  key: 'search-history',
  version: 1,
  defaultValue: [],
  parseData: createListParser(entrySchema),
};

export interface SearchHistoryState {
  /** Entries of the selected network, newest first. */
  entries: readonly SearchHistoryEntry[];
}

export interface SearchHistoryStore extends StoreApi<SearchHistoryState> {
  addStation(station: Pick<Station, 'id' | 'name' | 'lat' | 'lon'>): void;
  addAddress(match: AddressMatch): void;
  removeEntry(id: string): void;
  /** Removes the entries of the selected network. */
  clearEntries(): void;
}

interface Dependencies {
  services: Pick<Services, 'clock' | 'createUuid'>;
  records: RecordStorage;
  network: NetworkStore;
}

export function createSearchHistoryStore({
  services,
  records,
  network,
}: Dependencies): SearchHistoryStore {
  const record = records.openRecord(SEARCH_HISTORY_RECORD);
  const store = createStore<SearchHistoryState>(() => ({ entries: [] }));
  const getNetworkId = (): string => network.getState().network.id;

  function publishEntries(): void {
    const networkId = getNetworkId();
    store.setState({
      entries: record.getState().value.filter((entry) => entry.networkId === networkId),
    });
  }

  function addEntry(fields: Omit<SearchHistoryEntry, 'id' | 'networkId' | 'usedAt'>): void {
    const entry = {
      ...fields,
      id: services.createUuid(),
      networkId: getNetworkId(),
      usedAt: services.clock.getNow(),
    };
    void record.update((entries) => insertEntry(entries, entry));
  }

  record.subscribe(publishEntries);
  network.subscribe(publishEntries);

  return {
    ...store,
    addStation: ({ id, name, lat, lon }) =>
      addEntry({ kind: 'station', query: name, refId: id, locality: null, lat, lon }),
    addAddress: ({ point: { lat, lon }, address: { title, locality } }) =>
      addEntry({ kind: 'address', query: title, refId: null, locality, lat, lon }),
    removeEntry(id) {
      void record.update((entries) => entries.filter((entry) => entry.id !== id));
    },
    clearEntries() {
      const networkId = getNetworkId();
      void record.update((entries) => entries.filter((entry) => entry.networkId !== networkId));
    },
  };
}

function insertEntry(
  entries: SearchHistoryEntry[],
  newEntry: SearchHistoryEntry,
): SearchHistoryEntry[] {
  const otherNetworkEntries = entries.filter((entry) => entry.networkId !== newEntry.networkId);
  const olderEntries = entries
    .filter((entry) => entry.networkId === newEntry.networkId && !isRepeat(entry, newEntry))
    .slice(0, MAX_HISTORY_LENGTH - 1);
  return [newEntry, ...olderEntries, ...otherNetworkEntries];
}

function isRepeat(a: SearchHistoryEntry, b: SearchHistoryEntry): boolean {
  if (a.kind === 'station' || b.kind === 'station') return a.refId === b.refId;
  return a.query === b.query && getDistanceM(a, b) <= SAME_ADDRESS_RADIUS_M;
}
