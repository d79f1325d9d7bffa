import { useMemo } from 'react';
import type { UndoRemoval } from '@/lib/favorites/ordered-list';
import { useAppStores } from './use-app-stores';
import { useLocalizer } from './use-localizer';

interface FavoriteRemoval {
  removeStation(stationId: string): void;
  removeAddress(id: string): void;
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
      removeStation(stationId) {
        const favorite = favoriteStations.getState().favoritesByStationId.get(stationId);
        if (!favorite) return;
        offerUndo(favorite.label ?? favorite.name, favoriteStations.removeFavorite(stationId));
      },
      removeAddress(id) {
        const address = savedAddresses.getState().addresses.find((other) => other.id === id);
        if (address) offerUndo(address.label, savedAddresses.removeAddress(id));
      },
    };
  }, [favoriteStations, savedAddresses, toasts, t]);
}
