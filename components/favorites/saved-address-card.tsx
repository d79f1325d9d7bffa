import { router } from 'expo-router';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMapNavigation } from '@/hooks/use-map-navigation';
import { useStationState } from '@/hooks/use-stations';
import { findAddressStations } from '@/lib/favorites/find-address-stations';
import {
  describeAddress,
  getKnownAddress,
  type SavedAddress,
} from '@/lib/favorites/saved-address-store';
import { buildListRoute } from '@/lib/routes';
import { AddressStationRow } from './address-station-row';
import { AddressWatchButton } from './address-watch-button';

export const SavedAddressCard = memo(function SavedAddressCard({
  address,
  isMonitored,
}: {
  address: SavedAddress;
  isMonitored: boolean;
}): ReactNode {
  const { t } = useLocalizer();
  const { showPoint } = useMapNavigation();
  const stations = useStationState((state) => state.stations);
  const addressStations = useMemo(
    () => findAddressStations(stations, address),
    [stations, address],
  );
  const openList = useCallback(
    () => router.push(buildListRoute(address, address.label)),
    [address],
  );

  return (
    <Card>
      <View className="flex-row items-center pr-2.5">
        <Touchable
          label={`${address.label}, ${describeAddress(address)}`}
          onPress={() => showPoint(address, getKnownAddress(address))}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 pr-2"
        >
          <IconTile name="bookmark" color="brand" />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="row" className="shrink">
                {address.label}
              </Text>
              {isMonitored && <Tag label={t('favorites.address.monitored')} color="brand" />}
            </View>
            <Text variant="secondary" color="textMuted">
              {describeAddress(address)}
            </Text>
          </View>
        </Touchable>
        <AddressWatchButton address={address} isMonitored={isMonitored} />
      </View>
      {addressStations.map(({ reason, station, distanceM }) => (
        <AddressStationRow
          key={reason}
          reason={reason}
          stationId={station.id}
          distanceM={distanceM}
          addressLabel={address.label}
          onPress={openList}
        />
      ))}
      {addressStations.length === 0 && (
        <Text variant="secondary" color="textMuted" className="px-3.5 py-3">
          {stations.length > 0 ? t('favorites.address.noOpenStation') : t('favorites.noCounts')}
        </Text>
      )}
    </Card>
  );
});
