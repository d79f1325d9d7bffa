import { useMemo } from 'react';
import type { FavoriteStation } from '@/lib/favorites/favorite-station-store';
import type { UndoRemoval } from '@/lib/favorites/ordered-list';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import { useAppStores } from './use-app-stores';
import { useLocalizer } from './use-localizer';

interface FavoriteRemoval {
  removeStation(favorite: FavoriteStation): void;
  removeAddress(address: SavedAddress): void;
}

/** Each function removes the entry at once and offers Undo in a toast. */
export function useFavoriteRemoval(): FavoriteRemoval {
  const { favoriteStations, savedAddresses, toasts } = useAppStores();
  const { t } = useLocalizer();

  return useMemo(() => {
    function offerUndo(name: string, undoRemoval: UndoRemoval): void {
      toasts.showToast({
        message: t('favorites.removed', { name }),
        action: { label: t('favorites.undo'), onPress: undoRemoval },
      });
    }

    return {
      removeStation: ({ stationId, label, name }) =>
        offerUndo(label ?? name, favoriteStations.removeFavorite(stationId)),
      removeAddress: ({ id, label }) => offerUndo(label, savedAddresses.removeAddress(id)),
    };
  }, [favoriteStations, savedAddresses, toasts, t]);
}
