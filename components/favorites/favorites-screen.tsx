import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { StorageBanner } from '@/components/app/storage-banner';
import { Button } from '@/components/ui/button';
import { Screen, TabHeader } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useRiderSensors } from '@/hooks/use-rider-sensors';
import { FavoriteStationEditor } from './favorite-station-editor';
import { FavoriteStationList } from './favorite-station-list';
import { EmptyAddressesTab, EmptyStationsTab, UnloadedTab } from './favorites-placeholders';
import { SavedAddressEditor } from './saved-address-editor';
import { SavedAddressList } from './saved-address-list';

const TABS = ['stations', 'addresses'] as const;
type FavoritesTab = (typeof TABS)[number];

export function FavoritesScreen(): ReactNode {
  const { favoriteStations, savedAddresses } = useAppStores();
  const { t } = useLocalizer();
  const [tab, setTab] = useState<FavoritesTab>('stations');
  const [isEditing, setIsEditing] = useState(false);
  const stationState = useStore(favoriteStations);
  const addressState = useStore(savedAddresses);
  useRiderSensors();
  useFocusEffect(useCallback(() => () => setIsEditing(false), []));

  const { favorites } = stationState;
  const { addresses } = addressState;
  const { isLoaded } = tab === 'stations' ? stationState : addressState;
  const hasEntries = (tab === 'stations' ? favorites : addresses).length > 0;

  function renderTab(): ReactNode {
    if (!isLoaded) return <UnloadedTab />;
    if (!hasEntries) return tab === 'stations' ? <EmptyStationsTab /> : <EmptyAddressesTab />;
    if (tab === 'stations') {
      const Content = isEditing ? FavoriteStationEditor : FavoriteStationList;
      return <Content favorites={favorites} />;
    }
    const Content = isEditing ? SavedAddressEditor : SavedAddressList;
    return <Content addresses={addresses} />;
  }

  const editButton = (
    <Button
      variant="link"
      label={isEditing ? t('common.done') : t('favorites.edit')}
      onPress={() => setIsEditing(!isEditing)}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.favorites')} action={isLoaded && hasEntries && editButton} />
      <View className="gap-3 px-4 pb-2">
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`favorites.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {isLoaded && <StorageBanner />}
      </View>
      {renderTab()}
    </Screen>
  );
}
