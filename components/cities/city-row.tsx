import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconRow } from '@/components/ui/icon-row';
import type { Network } from '@/constants/networks';
import { useLocalizer } from '@/hooks/use-localizer';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import { getCityName } from '@/lib/networks/city-name';
import { findCoveringNetwork } from '@/lib/networks/find-networks';

interface CityRowProps {
  network: Network;
  riderPoint: GeoPoint | null;
  isSelected: boolean;
  onPress: () => void;
}

export function CityRow({ network, riderPoint, isSelected, onPress }: CityRowProps): ReactNode {
  const { t, language, formatDistance } = useLocalizer();
  const isRiderHere = riderPoint !== null && findCoveringNetwork(riderPoint) === network;
  const distanceText = riderPoint && formatDistance(getDistanceM(riderPoint, network.center));
  const details = [network.name, isRiderHere ? t('cities.nearby') : distanceText];

  return (
    <IconRow
      role="radio"
      aria-checked={isSelected}
      icon={isRiderHere ? 'near-me' : 'location-city'}
      iconColor={isSelected ? 'brand' : 'textMuted'}
      title={getCityName(network, language)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        isSelected && (
          <View className="pr-1">
            <Icon name="check" color="brand" />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}
