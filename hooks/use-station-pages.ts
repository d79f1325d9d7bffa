import { useState } from 'react';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { findNearestStations } from '@/lib/stations/find-nearest-stations';
import { getCount, type CountKind, type Station } from '@/lib/stations/station';
import { useMapMode } from './use-map-mode';
import { useStationState } from './use-stations';

const PAGE_SIZE = 30;

interface StationPages {
  stations: Station[];
  loadNextPage: () => void;
  /** Keeps the membership and order of the rows constant during a touch. */
  freezeOrder: () => void;
  unfreezeOrder: () => void;
}

/** Returns the stations that have every count in `filters`, nearest to `origin` first. */
export function useStationPages(origin: GeoPoint, filters: readonly CountKind[]): StationPages {
  const mode = useMapMode();
  const liveInput = { origin, stations: useStationState((state) => state.stations) };
  const [frozenInput, setFrozenInput] = useState<typeof liveInput | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);

  const input = frozenInput ?? liveInput;
  const ranked = findNearestStations(input.stations, input.origin, {
    limit,
    countKind: filters[0] ?? mode,
    filter: (station) => filters.every((kind) => getCount(station, kind) > 0),
  });

  return {
    stations: ranked.map(({ station }) => station),
    loadNextPage() {
      if (ranked.length === limit) setLimit(limit + PAGE_SIZE);
    },
    freezeOrder: () => setFrozenInput(input),
    unfreezeOrder: () => setFrozenInput(null),
  };
}
