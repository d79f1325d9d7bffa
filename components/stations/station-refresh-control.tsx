import { useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppStores } from '@/hooks/use-app-stores';
import { usePalette } from '@/hooks/use-palette';

/**
 * Pull to refresh, for a scroll view's `refreshControl` prop. It spins for the rider's own pull
 * only. Android passes the scroll view in as `children`, so the props are forwarded.
 */
export function StationRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const { stations } = useAppStores();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshStations(): Promise<void> {
    setIsRefreshing(true);
    await stations.refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshStations}
      tintColor={palette.textMuted}
      colors={[palette.brand]}
      progressBackgroundColor={palette.surface}
    />
  );
}
