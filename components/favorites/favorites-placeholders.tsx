import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SAVE_ADDRESS_ROUTE } from '@/components/search/save-address-route';
import { StationCardSkeleton } from '@/components/stations/station-card-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { navigateToMap } from '@/hooks/use-map-navigation';

export function EmptyStationsTab(): ReactNode {
  const { t } = useLocalizer();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="star"
        color="favorite"
        title={t('favorites.station.emptyTitle')}
        message={t('favorites.station.emptyMessage')}
        action={{ label: t('favorites.station.find'), icon: 'map', onPress: navigateToMap }}
      />
    </ScreenScrollView>
  );
}

export function EmptyAddressesTab(): ReactNode {
  const { t } = useLocalizer();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="bookmark"
        color="brand"
        title={t('favorites.address.emptyTitle')}
        message={t('favorites.address.emptyMessage')}
        action={{
          label: t('favorites.address.add'),
          icon: 'add',
          onPress: () => router.push(SAVE_ADDRESS_ROUTE),
        }}
      />
    </ScreenScrollView>
  );
}

/** The placeholder of a list that has not been read, which must never look like an empty one. */
export function UnloadedTab(): ReactNode {
  const { records } = useAppStores();
  const { t } = useLocalizer();
  const hasFailed = useStore(records, (state) => state.failure !== null);

  if (hasFailed) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="error-outline"
          color="danger"
          title={t('common.storage.read.title')}
          message={t('common.storage.read.message')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: records.retryFailures }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <View className="px-4 pt-1">
      <Skeleton>
        <StationCardSkeleton rowCount={3} />
      </Skeleton>
    </View>
  );
}
