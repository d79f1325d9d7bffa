import { createStore, type StoreApi } from 'zustand/vanilla';
import type { GeoPoint } from '@/lib/geo/geo-point';
import type { Address } from '@/lib/geocoding/address-lookup';
import type { NetworkStore } from '@/lib/networks/network-store';
import type { MapMode } from '@/lib/stations/station';

export type MapSelection =
  | { kind: 'station'; stationId: string }
  /** `address` is null when Point Sheet has to reverse geocode `point`. */
  | { kind: 'point'; point: GeoPoint; address: Address | null };

export interface Viewport {
  center: GeoPoint;
  /** The visible bounding box as [west, south, east, north]. */
  bounds: [number, number, number, number];
  /** Web Mercator zoom level for 256 dp tiles. */
  zoom: number;
}

/** Asks the camera to center on one point or to fit several. Each request is a new object. */
export interface FocusRequest {
  points: GeoPoint[];
  /** For one point, the zoom level to move to. */
  zoom?: number;
}

export interface MapState {
  selection: MapSelection | null;
  /** The area on screen when the camera last came to rest; null before the map is laid out. */
  viewport: Viewport | null;
  focusRequest: FocusRequest | null;
  /** Replaces the stored mode while Map shows a monitored route. */
  routeMode: MapMode;
}

export interface MapStore extends StoreApi<MapState> {
  /** Opens Station Sheet and centers the map on the station. */
  selectStation(station: GeoPoint & { id: string }): void;
  /** Opens Point Sheet and centers the map on `point`. */
  selectPoint(point: GeoPoint, address?: Address | null): void;
  clearSelection(): void;
  requestFocus(request: FocusRequest): void;
  setViewport(viewport: Viewport): void;
  setRouteMode(mode: MapMode): void;
}

export function createMapStore({ network }: { network: NetworkStore }): MapStore {
  const store = createStore<MapState>(() => ({
    selection: null,
    viewport: null,
    focusRequest: null,
    routeMode: 'docks',
  }));
  const clearSelection = (): void => store.setState({ selection: null });

  network.subscribe((state, previous) => {
    if (state.network !== previous.network) clearSelection();
  });

  return {
    ...store,
    clearSelection,
    selectStation: ({ id, lat, lon }) =>
      store.setState({
        selection: { kind: 'station', stationId: id },
        focusRequest: { points: [{ lat, lon }] },
      }),
    selectPoint: ({ lat, lon }, address = null) =>
      store.setState({
        selection: { kind: 'point', point: { lat, lon }, address },
        focusRequest: { points: [{ lat, lon }] },
      }),
    requestFocus: (focusRequest) => store.setState({ focusRequest }),
    setViewport: (viewport) => store.setState({ viewport }),
    setRouteMode: (routeMode) => store.setState({ routeMode }),
  };
}
