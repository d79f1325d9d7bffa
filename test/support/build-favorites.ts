import { DEFAULT_NETWORK } from '@/constants/networks';
import type { FavoriteStation } from '@/lib/favorites/favorite-station-store';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import type { Station } from '@/lib/stations/station';
import { CITY_CENTER } from './build-station';

export const FAVORITE_STATIONS_KEY = 'favorite-stations';
export const SAVED_ADDRESSES_KEY = 'saved-addresses';

const ENTRY_DEFAULTS = { networkId: DEFAULT_NETWORK.id, sortOrder: 0, createdAt: 0 };

export function buildFavoriteStation(
  { id, name, lat, lon }: Pick<Station, 'id' | 'name' | 'lat' | 'lon'>,
  overrides: Partial<FavoriteStation> = {},
): FavoriteStation {
  return { ...ENTRY_DEFAULTS, stationId: id, name, lat, lon, label: null, ...overrides };
}

export function buildSavedAddress(
  label: string,
  overrides: Partial<SavedAddress> = {},
): SavedAddress {
  const formatted = `${label} Street, 1`;
  return { ...ENTRY_DEFAULTS, ...CITY_CENTER, id: `id-${label}`, label, formatted, ...overrides };
}

/** Returns the stored text of `entries`, which need not be valid. */
export function encodeEntries(entries: readonly unknown[], version = 1): string {
  return JSON.stringify({ version, data: entries });
}
