import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useDataAgeText } from '@/hooks/use-data-age-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useRefreshAction } from '@/hooks/use-refresh-action';
import { useStationState } from '@/hooks/use-stations';

/** Says that the counts on screen are not live, and why. Renders nothing while they are. */
export function OfflineBanner({ isFloating = true }: { isFloating?: boolean }): ReactNode {
  const { device } = useAppStores();
  const { t } = useLocalizer();
  const isConnected = useStore(device, (state) => state.isConnected);
  const [hasRefreshFailed, isStale] = useStationState((state) => [
    state.hasRefreshFailed,

    state.isStale,
  ]);
  const dataAgeText = useDataAgeText();
  const refreshAction = useRefreshAction();

  if (!dataAgeText || (isConnected && !hasRefreshFailed && !isStale)) return null;

  const onlineTitle = hasRefreshFailed ? t('stations.unreachable') : t('stations.delayed');
  return (
    <Banner
      icon={isConnected && !hasRefreshFailed ? 'schedule' : 'cloud-off'}
      color="caution"
      title={isConnected ? onlineTitle : t('stations.offline')}
      message={dataAgeText}
      action={refreshAction}
      isFloating={isFloating}
    />
  );
}
