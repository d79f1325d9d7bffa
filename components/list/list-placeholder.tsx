import type { ReactNode } from 'react';
import { StationRowSkeleton } from '@/components/stations/station-row-skeleton';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationLoadState } from '@/hooks/use-station-load-state';
import { useStationState } from '@/hooks/use-stations';

const SKELETON_ROW_COUNT = 8;

/** What List shows in place of rows: loading, no data, or no station passing the filters. */
export function ListPlaceholder({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const { stations } = useAppStores();
  const { t } = useLocalizer();
  const loadState = useStationLoadState();
  const isRefreshing = useStationState((state) => state.isRefreshing);

  if (loadState === 'loading') {
    return (
      <Skeleton>
        <Card>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <StationRowSkeleton key={index} />
          ))}
        </Card>
      </Skeleton>
    );
  }
  if (loadState === 'ready') {
    return (
      <EmptyState
        icon="filter-alt-off"
        color="brand"
        title={t('stations.list.noMatch.title')}
        message={t('stations.list.noMatch.message')}
        action={{ label: t('stations.list.noMatch.action'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-off"
      color="caution"
      title={t(`stations.noData.${loadState}.title`)}
      message={t(`stations.noData.${loadState}.message`)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: stations.refresh,
        isBusy: isRefreshing,
      }}
    />
  );
}
