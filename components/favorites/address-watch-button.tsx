import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useWatchStarter } from '@/hooks/use-watch-starter';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';

interface AddressWatchButtonProps {
  address: SavedAddress;
  isMonitored: boolean;
}

/** The bell on an address card. It starts a monitored route, or cancels the one to `address`. */
export function AddressWatchButton({
  address: { lat, lon, label },
  isMonitored,
}: AddressWatchButtonProps): ReactNode {
  const { arrival } = useAppStores();
  const { t } = useLocalizer();
  const { blocker, isStarting, startWatch } = useWatchStarter();

  if (isMonitored) {
    return (
      <IconButton
        icon="notifications-off"
        label={t('favorites.address.cancelWatch', { label })}
        onPress={arrival.cancelWatch}
      />
    );
  }
  return (
    <IconButton
      icon="notifications-active"
      variant="tinted"
      color="brand"
      label={t('favorites.address.startWatch', { label })}
      isDisabled={blocker !== null || isStarting}
      onPress={() => startWatch({ lat, lon, label })}
    />
  );
}
