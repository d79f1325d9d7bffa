import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StationRefreshControl } from '@/components/stations/station-refresh-control';
import { StationRow } from '@/components/stations/station-row';
import { CardSegment } from '@/components/ui/card';
import { useStationPages } from '@/hooks/use-station-pages';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import type { CountKind } from '@/lib/stations/station';
import { ListPlaceholder } from './list-placeholder';

interface StationListProps {
  origin: GeoPoint;
  formatDistance: (distanceM: number) => string;
  hasArrows: boolean;
  filters: readonly CountKind[];
  header: ReactElement;
  onClearFilters: () => void;
  onSelectStation: (stationId: string) => void;
}

export function StationList({
  origin,
  formatDistance,
  hasArrows,
  filters,
  header,
  onClearFilters,
  onSelectStation,
}: StationListProps): ReactNode {
  const { stations, loadNextPage, freezeOrder, unfreezeOrder } = useStationPages(origin, filters);
  const paddingBottom = useSafeAreaInsets().bottom + 16;

  return (
    <FlatList
      testID="station-list"
      data={stations}
      keyExtractor={(station) => station.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === stations.length - 1}>
          <StationRow
            stationId={item.id}
            distanceText={formatDistance(getDistanceM(origin, item))}
            hasArrow={hasArrows}
            onPress={onSelectStation}
          />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<ListPlaceholder onClearFilters={onClearFilters} />}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom }}
      refreshControl={<StationRefreshControl />}
      initialNumToRender={12}
      windowSize={7}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // Android cancels the touch when a scroll takes over, so drags are tracked as well.
      onTouchStart={freezeOrder}
      onTouchEnd={unfreezeOrder}
      onTouchCancel={unfreezeOrder}
      onScrollBeginDrag={freezeOrder}
      onScrollEndDrag={unfreezeOrder}
    />
  );
}
