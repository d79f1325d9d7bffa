import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useDataAgeText } from '@/hooks/use-data-age-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationState } from '@/hooks/use-stations';

/** Says that the counts on screen are not live, and why. Renders nothing while they are. */
export function OfflineBanner({ isFloating = true }: { isFloating?: boolean }): ReactNode {
  const { device, stations } = useAppStores();
  const { t } = useLocalizer();
  const isConnected = useStore(device, (state) => state.isConnected);
  const [hasRefreshFailed, isRefreshing, isStale] = useStationState((state) => [
    state.hasRefreshFailed,
    state.isRefreshing,
    state.isStale,
  ]);
  const dataAgeText = useDataAgeText();

  if (!dataAgeText || (isConnected && !hasRefreshFailed && !isStale)) return null;

  const onlineTitle = hasRefreshFailed ? t('stations.unreachable') : t('stations.delayed');
  return (
    <Banner
      icon={isConnected && !hasRefreshFailed ? 'schedule' : 'cloud-off'}
      color="caution"
      title={isConnected ? onlineTitle : t('stations.offline')}
      message={dataAgeText}
      action={{ label: t('common.retry'), onPress: stations.refresh, isBusy: isRefreshing }}
      isFloating={isFloating}
    />
  );
}
