import type { ReactNode } from 'react';
import { StationCardSkeleton } from '@/components/stations/station-card-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useLocalizer } from '@/hooks/use-localizer';
import { useRefreshAction } from '@/hooks/use-refresh-action';
import { useStationLoadState } from '@/hooks/use-station-load-state';

const SKELETON_ROW_COUNT = 8;

/** What List shows instead of rows: loading, no data, or no station passing the filters. */
export function ListPlaceholder({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const { t } = useLocalizer();
  const loadState = useStationLoadState();
  const refreshAction = useRefreshAction();

  if (loadState === 'loading') {
    return (
      <Skeleton>
        <StationCardSkeleton rowCount={SKELETON_ROW_COUNT} />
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
      action={{ ...refreshAction, icon: 'refresh' }}
    />
  );
}
