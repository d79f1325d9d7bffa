import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { StorageBanner } from '@/components/app/storage-banner';
import { WatchBanner } from '@/components/arrival/watch-banner';
import { CityBanner } from '@/components/cities/city-banner';
import { LocationBanner } from '@/components/position/location-banner';
import { OfflineBanner } from '@/components/stations/offline-banner';
import { FloatingCard } from '@/components/ui/floating-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { ModeToggle } from './mode-toggle';

const MAX_FULL_PLACEHOLDER_SCALE = 1.3;

export function MapTopBar(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { t } = useLocalizer();
  const hasSelection = useStore(useAppStores().map, (state) => state.selection !== null);

  return (
    <View pointerEvents="box-none" className="shrink">
      <View pointerEvents="box-none" className="gap-2 px-4">
        <FloatingCard className="rounded-control">
          <Touchable
            label={t('map.search')}
            className="min-h-12 flex-row items-center gap-3 px-3.5"
            onPress={() => router.navigate('/search')}
          >
            <Icon name="search" color="textMuted" />
            <Text
              variant="row"
              color="textMuted"
              numberOfLines={1}
              className="shrink"
              style={{ fontWeight: '400' }}
            >
              {t(fontScale > MAX_FULL_PLACEHOLDER_SCALE ? 'search.shortPlaceholder' : 'map.search')}
            </Text>
          </Touchable>
        </FloatingCard>
        <ModeToggle />
      </View>
      {/* Scrolls only when the banners would otherwise reach the map buttons. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16, paddingVertical: 8 }}
      >
        <StorageBanner isFloating />
        {/* Above an open sheet, the remaining map area is needed for the selection. */}
        {!hasSelection && (
          <>
            <WatchBanner />
            <OfflineBanner />
            <CityBanner />
            <LocationBanner />
          </>
        )}
      </ScrollView>
    </View>
  );
}
