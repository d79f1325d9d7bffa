import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import type { FavoriteStation } from '@/lib/favorites/favorite-station-store';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import { encodeEntries, FAVORITE_STATIONS_KEY, SAVED_ADDRESSES_KEY } from './build-favorites';
import {
  createPresetPhone,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
  settleApp,
} from './render-app';
import type { TestPhoneOptions } from './test-phone';

interface RenderFavoritesOptions extends TestPhoneOptions {
  favorites?: FavoriteStation[];
  addresses?: SavedAddress[];
  initialUrl?: string;
}

/** Launches with the given entries in storage, on Favorites unless `initialUrl` differs. */
export function renderFavorites({
  favorites = [],
  addresses = [],
  initialUrl = '/favorites',
  ...phoneOptions
}: RenderFavoritesOptions = {}) {
  // Drag auto-scroll needs a native view tag, which the test renderer does not have.
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
  const phone = createPresetPhone(phoneOptions);
  phone.storage.items.set(FAVORITE_STATIONS_KEY, encodeEntries(favorites));
  phone.storage.items.set(SAVED_ADDRESSES_KEY, encodeEntries(addresses));
  return renderApp({ phone, initialUrl });
}

export const openFavorites = () => pressElement(screen.getByLabelText('Favorites'));
export const openAddressesTab = () => pressTab('Addresses');

export async function typeLabel(text: string) {
  fireEvent.changeText(screen.getByLabelText('Label'), text);
  await settleApp();
}

export async function saveLabel(text: string) {
  await typeLabel(text);
  await pressButton('Save');
}
