import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { latitudeSchema, longitudeSchema } from '@/lib/geo/coordinate-schemas';
import type { GeoPoint } from '@/lib/geo/geo-point';
import type { NetworkStore } from '@/lib/networks/network-store';
import type { Services } from '@/lib/services';
import { createListParser } from '@/lib/storage/record-definition';
import type { RecordStorage } from '@/lib/storage/record-storage';

export interface OrderedEntry extends GeoPoint {
  networkId: string;
  sortOrder: number;
  /** Epoch milliseconds. */
  createdAt: number;
}

export const ORDERED_ENTRY_FIELDS = {
  networkId: v.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  sortOrder: v.pipe(v.number(), v.finite()),
  createdAt: v.pipe(v.number(), v.finite()),
};

export interface OrderedListDefinition<Entry> {
  key: string;
  version: number;
  entrySchema: v.GenericSchema<unknown, Entry>;
  /** Returns an id that is unique within a network. */
  getId(entry: Entry): string;
  /** Adapts an entry that is about to be added or restored to the `entries` of its network. */
  resolveConflicts?(entry: Entry, entries: readonly Entry[]): Entry;
}

export interface OrderedListDependencies {
  services: Pick<Services, 'clock'>;
  records: RecordStorage;
  network: NetworkStore;
}

interface OrderedListState<Entry> {
  /** The entries of the selected network, by `sortOrder`. */
  entries: readonly Entry[];
  /** While false, an empty `entries` says nothing about what is stored. */
  isLoaded: boolean;
}

export type UndoRemoval = () => void;

/** Every method acts on the network that is selected when it is called. */
export interface OrderedList<Entry> extends StoreApi<OrderedListState<Entry>> {
  /** Does nothing when the list already has an entry with the same id. */
  appendEntry(fields: Omit<Entry, 'networkId' | 'sortOrder' | 'createdAt'>): void;
  updateEntry(id: string, changes: Partial<Entry>): void;
  moveEntry(id: string, toIndex: number): void;
  /** Returns a function that restores the entry at its index. */
  removeEntry(id: string): UndoRemoval;
}

/** A stored list with a separate rider-defined order for each network. */
export function createOrderedList<Entry extends OrderedEntry>(
  { services, records, network }: OrderedListDependencies,
  definition: OrderedListDefinition<Entry>,
): OrderedList<Entry> {
  const { key, version, entrySchema, getId, resolveConflicts } = definition;
  const record = records.openRecord<Entry[]>({
    key,
    version,
    defaultValue: [],
    parseData: createListParser(entrySchema, (entry) => `${entry.networkId}/${getId(entry)}`),
  });
  const getNetworkId = (): string => network.getState().network.id;

  function deriveState(): OrderedListState<Entry> {
    const { value, isLoaded } = record.getState();
    return {
      entries: selectEntries(value, getNetworkId()),
      isLoaded: isLoaded && network.getState().isLoaded,
    };
  }

  const store = createStore(deriveState);
  record.subscribe((state, previous) => {
    if (state.value !== previous.value || state.isLoaded !== previous.isLoaded) {
      store.setState(deriveState());
    }
  });
  network.subscribe((state, previous) => {
    if (state.network !== previous.network || state.isLoaded !== previous.isLoaded) {
      store.setState(deriveState());
    }
  });

  /** Stores the order that `change` returns. Writes nothing when no entry changed or moved. */
  function changeEntries(networkId: string, change: (entries: Entry[]) => Entry[]): void {
    void record.update((allEntries) => {
      const entries = selectEntries(allEntries, networkId);
      const changedEntries = change(entries);
      if (shallow(changedEntries, entries)) return allEntries;
      return [
        ...allEntries.filter((entry) => entry.networkId !== networkId),
        ...changedEntries.map(assignSortOrder),
      ];
    });
  }

  function insertEntry(entries: Entry[], index: number, entry: Entry): Entry[] {
    return insertAt(entries, index, resolveConflicts?.(entry, entries) ?? entry);
  }

  /** Replaces an entry with the same id that was added since, but not an older, stored one. */
  function restoreEntry(entry: Entry, index: number): void {
    changeEntries(entry.networkId, (entries) => {
      const existingEntry = entries.find((other) => getId(other) === getId(entry));
      if (existingEntry && existingEntry.createdAt < entry.createdAt) return entries;
      const otherEntries = entries.filter((other) => other !== existingEntry);
      return insertEntry(otherEntries, index, entry);
    });
  }

  return {
    ...store,
    appendEntry(fields) {
      const createdAt = services.clock.getNow();
      const entry = { ...fields, networkId: getNetworkId(), sortOrder: 0, createdAt } as Entry;
      changeEntries(entry.networkId, (entries) =>
        entries.some((other) => getId(other) === getId(entry))
          ? entries
          : insertEntry(entries, entries.length, entry),
      );
    },
    updateEntry: (id, changes) =>
      changeEntries(getNetworkId(), (entries) =>
        entries.map((entry) => (getId(entry) === id ? { ...entry, ...changes } : entry)),
      ),
    moveEntry: (id, toIndex) =>
      changeEntries(getNetworkId(), (entries) => {
        const movedEntry = entries.find((entry) => getId(entry) === id);
        if (!movedEntry) return entries;
        const otherEntries = entries.filter((entry) => entry !== movedEntry);
        return insertAt(otherEntries, Math.max(toIndex, 0), movedEntry);
      }),
    removeEntry(id) {
      const index = store.getState().entries.findIndex((entry) => getId(entry) === id);
      const removedEntry = store.getState().entries[index];
      if (!removedEntry) return () => {};
      // Before loading, storage may hold an older entry with this id that the rider has not seen.
      // Comparing `createdAt` keeps it when this change is applied to the loaded list.
      changeEntries(removedEntry.networkId, (entries) =>
        entries.filter(
          (entry) => getId(entry) !== id || entry.createdAt !== removedEntry.createdAt,
        ),
      );
      return () => restoreEntry(removedEntry, index);
    },
  };
}

function selectEntries<Entry extends OrderedEntry>(entries: Entry[], networkId: string): Entry[] {
  return entries
    .filter((entry) => entry.networkId === networkId)
    .sort((first, second) => first.sortOrder - second.sortOrder);
}

function assignSortOrder<Entry extends OrderedEntry>(entry: Entry, index: number): Entry {
  return entry.sortOrder === index ? entry : { ...entry, sortOrder: index };
}

function insertAt<Entry>(entries: Entry[], index: number, entry: Entry): Entry[] {
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}
