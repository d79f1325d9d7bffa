import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WatchBlockerNotice } from '@/components/arrival/watch-blocker-notice';
import { Button } from '@/components/ui/button';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMonitoredAddressId } from '@/hooks/use-monitored-address';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import { navigateToAddressSearch } from './favorites-placeholders';
import { LiveList } from './live-list';
import { SavedAddressCard } from './saved-address-card';

export function SavedAddressList({ addresses }: { addresses: readonly SavedAddress[] }): ReactNode {
  const { t } = useLocalizer();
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
      notice={<WatchBlockerNotice />}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('favorites.address.add')}
          onPress={navigateToAddressSearch}
        />
      }
    />
  );
}
