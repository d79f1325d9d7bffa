import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { Station } from '@/lib/stations/station';
import type { StationStore } from '@/lib/stations/station-store';
import { normalizeLabel, validateStationLabel, type LabelError } from './label';
import {
  createOrderedList,
  ORDERED_ENTRY_FIELDS,
  type OrderedEntry,
  type OrderedListDefinition,
  type OrderedListDependencies,
  type UndoRemoval,
} from './ordered-list';

/** `name`, `lat` and `lon` are the last known values, for a station that has left the feed. */
export interface FavoriteStation extends OrderedEntry {
  stationId: string;
  name: string;
  label: string | null;
}

export interface FavoriteStationState {
  /** Favorites of the selected network, by `sortOrder`. */
  favorites: readonly FavoriteStation[];
  favoritesByStationId: ReadonlyMap<string, FavoriteStation>;
  isLoaded: boolean;
}

export interface FavoriteStationStore extends StoreApi<FavoriteStationState> {
  /** Appends `station`, unless it already is a favorite. */
  addFavorite(station: Pick<Station, 'id' | 'name' | 'lat' | 'lon'>): void;
  removeFavorite(stationId: string): UndoRemoval;
  /** Blank `text` clears the label. Changes nothing when it returns an error. */
  renameFavorite(stationId: string, text: string): LabelError | null;
  moveFavorite(stationId: string, toIndex: number): void;
}

interface Dependencies extends OrderedListDependencies {
  diagnostics: DiagnosticsRecorder;
  stations: StationStore;
}

const FAVORITE_STATION_LIST: OrderedListDefinition<FavoriteStation> = {
  key: 'favorite-stations',
  version: 1,
  entrySchema: v.object({
    ...ORDERED_ENTRY_FIELDS,
    stationId: v.pipe(v.string(), v.nonEmpty()),
    name: v.string(),
    label: v.nullable(v.pipe(v.string(), v.nonEmpty())),
  }),
  getId: (favorite) => favorite.stationId,
};

export function createFavoriteStationStore(dependencies: Dependencies): FavoriteStationStore {
  const { diagnostics, stations } = dependencies;
  const list = createOrderedList(dependencies, FAVORITE_STATION_LIST);

  function deriveState(): FavoriteStationState {
    const { entries, isLoaded } = list.getState();
    const favoritesByStationId = new Map(entries.map((entry) => [entry.stationId, entry]));
    return { favorites: entries, favoritesByStationId, isLoaded };
  }

  function updateLastKnownValues(): void {
    const { stationsById } = stations.getState();
    for (const favorite of list.getState().entries) {
      const station = stationsById.get(favorite.stationId);
      if (!station) continue;
      const { name, lat, lon } = station;
      if (name !== favorite.name || lat !== favorite.lat || lon !== favorite.lon) {
        list.updateEntry(favorite.stationId, { name, lat, lon });
      }
    }
  }

  const store = createStore(deriveState);
  list.subscribe(() => store.setState(deriveState()));
  stations.subscribe((state, previous) => {
    if (state.stationsById !== previous.stationsById) updateLastKnownValues();
  });

  return {
    ...store,
    addFavorite({ id, name, lat, lon }) {
      list.appendEntry({ stationId: id, name, lat, lon, label: null });
      diagnostics.recordEvent({ type: 'featureUsed', feature: 'favoriteStation' });
    },
    removeFavorite: list.removeEntry,
    renameFavorite(stationId, text) {
      const error = validateStationLabel(text);
      if (!error) list.updateEntry(stationId, { label: normalizeLabel(text) || null });
      return error;
    },
    moveFavorite: list.moveEntry,
  };
}
