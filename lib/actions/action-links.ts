// This module has no imports: the iOS widget script and the config plugins load it too.

export const LINK_SCHEME = 'dockbell';

export const LINK_PATHS = {
  showStation: 'station',
  showStationsNear: 'stations-near',
  startWatch: 'notify-approaching',
  getNearestStations: 'nearest-stations',
} as const;

export type AddressActionKind = 'showStationsNear' | 'startWatch';

/** Opens the app without running an action. */
export const APP_LINK = `${LINK_SCHEME}://`;

export const NEAREST_STATIONS_LINK = `${APP_LINK}${LINK_PATHS.getNearestStations}`;

/** Station ids repeat between networks, so the link names both. */
export function buildStationLink(networkId: string, stationId: string): string {
  const query = `id=${encodeURIComponent(stationId)}&network=${encodeURIComponent(networkId)}`;
  return `${APP_LINK}${LINK_PATHS.showStation}?${query}`;
}

/** `address` is the id or the label of a saved address. */
export function buildAddressLink(kind: AddressActionKind, address: string): string {
  return `${APP_LINK}${LINK_PATHS[kind]}?address=${encodeURIComponent(address)}`;
}
