import { memo, useCallback, type ReactNode } from 'react';
import { StationRow } from '@/components/stations/station-row';
import { CardSegment } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { TextColumn } from '@/components/ui/text-column';
import { Touchable } from '@/components/ui/touchable';
import { useAlternativeStationText } from '@/hooks/use-alternative-station';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMapNavigation } from '@/hooks/use-map-navigation';
import { useOriginDistance } from '@/hooks/use-origin-distance';
import { useStationState } from '@/hooks/use-stations';
import type { FavoriteStation } from '@/lib/favorites/favorite-station-store';
import { CountsBanner } from './counts-banner';
import { LiveList } from './live-list';

export function FavoriteStationList({
  favorites,
}: {
  favorites: readonly FavoriteStation[];
}): ReactNode {
  return (
    <LiveList
      data={favorites}
      banners={<CountsBanner />}
      keyExtractor={(favorite) => favorite.stationId}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === favorites.length - 1}>
          <FavoriteStationRow favorite={item} />
        </CardSegment>
      )}
    />
  );
}

const FavoriteStationRow = memo(function FavoriteStationRow({
  favorite,
}: {
  favorite: FavoriteStation;
}): ReactNode {
  const { stationId, lat, lon } = favorite;
  const { showStation } = useMapNavigation();
  const isInFeed = useStationState((state) => state.stationsById.has(stationId));
  const distanceText = useOriginDistance(favorite).text;
  const note = useAlternativeStationText(stationId);
  const openStation = useCallback(
    () => showStation({ id: stationId, lat, lon }),
    [showStation, stationId, lat, lon],
  );

  if (!isInFeed) {
    return <LastKnownRow favorite={favorite} distanceText={distanceText} onPress={openStation} />;
  }
  return (
    <StationRow
      stationId={stationId}
      distanceText={distanceText}
      note={note}
      hasStar={false}
      onPress={openStation}
    />
  );
});

/** A favorite without live data: it has left the feed, or no feed has been received yet. */
function LastKnownRow({
  favorite: { label, name },
  distanceText,
  onPress,
}: {
  favorite: FavoriteStation;
  distanceText: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useLocalizer();
  const hasFeed = useStationState((state) => state.stations.length > 0);
  const statusText = hasFeed ? t('favorites.station.unavailable') : t('favorites.noCounts');

  return (
    <Touchable
      label={[label, name, distanceText, statusText].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-16 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1.5 py-2.5 pl-4 pr-3"
    >
      <TextColumn className="gap-0.5">
        <Text variant="row" color={hasFeed ? 'textMuted' : 'text'}>
          {label ?? name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {label === null ? distanceText : `${distanceText} · ${name}`}
        </Text>
      </TextColumn>
      <Tag label={statusText} color="textMuted" />
    </Touchable>
  );
}
