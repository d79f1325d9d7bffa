import type { FavoriteStation } from '@/lib/favorites/favorite-station-store';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { findNearestStations, type RankedStation } from '@/lib/stations/find-nearest-stations';
import type { Station } from '@/lib/stations/station';
import { matchesCriterion } from './match-text';
import { buildIdentifierKey, buildSearchKey, type SearchKey } from './search-key';
import { parseQuery } from './search-query';

interface StationSearchRequest {
  stations: readonly Station[];
  favorites: readonly Pick<FavoriteStation, 'stationId' | 'label'>[];
  query: string;
  origin: GeoPoint;
  limit: number;
}

export type StationSearch = (request: StationSearchRequest) => RankedStation[];

interface IndexEntry {
  station: Station;
  idKey: string;
  codeKey: string | null;
  nameKey: SearchKey;
}

/**
 * Returns a search that lists the exact public code, the exact id, then name and label matches
 * by distance. It builds its keys on the first call and keeps them across status refreshes.
 */
export function createStationSearch(): StationSearch {
  let indexedStations: readonly Station[] = [];
  let entries: IndexEntry[] = [];

  return ({ stations, favorites, query: input, origin, limit }) => {
    const query = parseQuery(input);
    if (!query) return [];
    if (stations !== indexedStations) {
      entries = updateIndex(entries, stations);
      indexedStations = stations;
    }
    const labelKeys = favorites.flatMap(({ stationId, label }) =>
      label ? [{ stationId, key: buildSearchKey(label) }] : [],
    );
    const results: RankedStation[] = [];

    function appendNearest(matches: IndexEntry[]): void {
      const listedStations = new Set(results.map(({ station }) => station));
      const nearest = findNearestStations(
        matches.map(({ station }) => station),
        origin,
        { limit, countKind: 'bikes', filter: (station) => !listedStations.has(station) },
      );
      results.push(...nearest);
    }

    const { identifier } = query;
    const identified = entries.filter(
      ({ codeKey, idKey }) => codeKey === identifier || idKey === identifier,
    );
    appendNearest(identified.filter(({ codeKey }) => codeKey === identifier));
    appendNearest(identified);

    for (const criterion of query.criteria) {
      if (results.length >= limit) break;
      const labelMatchIds = labelKeys
        .filter(({ key }) => matchesCriterion(key, criterion))
        .map(({ stationId }) => stationId);
      appendNearest(
        entries.filter(
          ({ station, nameKey }) =>
            matchesCriterion(nameKey, criterion) || labelMatchIds.includes(station.id),
        ),
      );
    }
    return results.slice(0, limit);
  };
}

function updateIndex(previousEntries: IndexEntry[], stations: readonly Station[]): IndexEntry[] {
  const previousEntriesById = new Map(previousEntries.map((entry) => [entry.station.id, entry]));
  return stations.map((station) => {
    const previous = previousEntriesById.get(station.id);
    const { name, publicCode } = station;
    if (previous?.station.name === name && previous.station.publicCode === publicCode) {
      const { idKey, codeKey, nameKey } = previous;
      return { station, idKey, codeKey, nameKey };
    }
    return {
      station,
      idKey: buildIdentifierKey(station.id),
      codeKey: publicCode === null ? null : buildIdentifierKey(publicCode),
      nameKey: buildSearchKey(name),
    };
  });
}
