import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WatchBlockerNotice } from '@/components/arrival/watch-blocker-notice';
import { SAVE_ADDRESS_ROUTE } from '@/components/search/save-address-route';
import { Button } from '@/components/ui/button';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMonitoredAddressId } from '@/hooks/use-monitored-address';
import { useWatchBlocker } from '@/hooks/use-watch';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import { CountsBanner } from './counts-banner';
import { LiveList } from './live-list';
import { SavedAddressCard } from './saved-address-card';

export function SavedAddressList({ addresses }: { addresses: readonly SavedAddress[] }): ReactNode {
  const { t } = useLocalizer();
  const blocker = useWatchBlocker();
  const monitoredId = useMonitoredAddressId();

  return (
    <LiveList
      data={addresses}
      keyExtractor={(address) => address.id}
      renderItem={({ item }) => (
        <View className="pb-3">
          <SavedAddressCard address={item} isMonitored={item.id === monitoredId} />
        </View>
      )}
      banners={
        <>
          {/* The notice already says that the phone is offline. */}
          {blocker !== 'offline' && <CountsBanner />}
          <WatchBlockerNotice />
        </>
      }
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('favorites.address.add')}
          onPress={() => router.push(SAVE_ADDRESS_ROUTE)}
        />
      }
    />
  );
}
