import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFavoriteRemoval } from '@/hooks/use-favorite-removal';
import { useFavoriteStation } from '@/hooks/use-favorite-station';
import { useLocalizer } from '@/hooks/use-localizer';

/** The star in Station Sheet. */
export function FavoriteStationButton({ stationId }: { stationId: string }): ReactNode {
  const { services, stations, favoriteStations } = useAppStores();
  const { t } = useLocalizer();
  const { isFavorite } = useFavoriteStation(stationId);
  const { removeStation } = useFavoriteRemoval();
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleFavorite(): void {
    // Read from the store, because a second tap can arrive before the first one has rendered.
    const wasFavorite = favoriteStations.getState().favoritesByStationId.has(stationId);
    const station = stations.getState().stationsById.get(stationId);
    if (wasFavorite) removeStation(stationId);
    else if (station) favoriteStations.addFavorite(station);

    services.haptics.playImpact();
    scale.set(
      withSequence(withTiming(wasFavorite ? 0.85 : 1.25, { duration: 110 }), withSpring(1)),
    );
  }

  return (
    <Animated.View style={style}>
      <IconButton
        icon={isFavorite ? 'star' : 'star-border'}
        variant={isFavorite ? 'tinted' : 'muted'}
        color={isFavorite ? 'favorite' : 'textMuted'}
        label={isFavorite ? t('favorites.star.remove') : t('favorites.star.add')}
        onPress={toggleFavorite}
      />
    </Animated.View>
  );
}
