import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { getKnownAddress, type SavedAddress } from '@/lib/favorites/saved-address-store';
import type { AddressMatch } from '@/lib/geocoding/address-lookup';
import type { SearchHistoryEntry } from '@/lib/search/search-history-store';
import { useAppStores } from './use-app-stores';
import { useMapNavigation } from './use-map-navigation';

export interface SearchActions {
  selectStation(stationId: string): void;
  selectAddress(match: AddressMatch): void;
  selectSavedAddress(savedAddress: SavedAddress): void;
  selectHistoryEntry(entry: SearchHistoryEntry): void;
}

interface SearchSelection {
  actions: SearchActions;
  /** The selected address while `isSavingAddress`, until `clearAddressToSave` is called. */
  addressToSave: AddressMatch | null;
  clearAddressToSave(): void;
}

/** Records a selection in the history, then shows it on Map or offers it for saving. */
export function useSearchSelection(isSavingAddress: boolean): SearchSelection {
  const { stations, searchHistory, diagnostics } = useAppStores();
  const { showStation, showPoint } = useMapNavigation();
  const [addressToSave, setAddressToSave] = useState<AddressMatch | null>(null);

  const actions = useMemo((): SearchActions => {
    function finishSearch(): void {
      Keyboard.dismiss();
      diagnostics.recordEvent({ type: 'featureUsed', feature: 'search' });
    }

    function selectStation(stationId: string): void {
      const station = stations.getState().stationsById.get(stationId);
      if (!station) return;
      finishSearch();
      searchHistory.addStation(station);
      showStation(station);
    }

    function selectAddress(match: AddressMatch): void {
      finishSearch();
      searchHistory.addAddress(match);
      if (isSavingAddress) setAddressToSave(match);
      else showPoint(match.point, match.address);
    }

    function selectSavedAddress(savedAddress: SavedAddress): void {
      finishSearch();
      showPoint(savedAddress, getKnownAddress(savedAddress));
    }

    function selectHistoryEntry({ refId, query, locality, lat, lon }: SearchHistoryEntry): void {
      const match = { point: { lat, lon }, address: { title: query, locality } };
      if (refId === null) {
        selectAddress(match);
      } else if (stations.getState().stationsById.has(refId)) {
        selectStation(refId);
      } else {
        // The station has left the feed. Point Sheet lists the stations near its last position.
        finishSearch();
        showPoint(match.point, match.address);
      }
    }

    return { selectStation, selectAddress, selectSavedAddress, selectHistoryEntry };
  }, [stations, searchHistory, diagnostics, showStation, showPoint, isSavingAddress]);

  return { actions, addressToSave, clearAddressToSave: () => setAddressToSave(null) };
}
