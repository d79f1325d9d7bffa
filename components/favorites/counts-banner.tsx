import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/stations/offline-banner';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationLoadState } from '@/hooks/use-station-load-state';
import { useStationState } from '@/hooks/use-stations';

/** Says why the counts are missing or not live. Renders nothing while they are live or loading. */
export function CountsBanner(): ReactNode {
  const { stations } = useAppStores();
  const { t } = useLocalizer();
  const loadState = useStationLoadState();
  const isRefreshing = useStationState((state) => state.isRefreshing);

  if (loadState === 'loading') return null;
  if (loadState === 'ready') return <OfflineBanner isFloating={false} />;
  return (
    <Banner
      icon="cloud-off"
      color="caution"
      title={t(`stations.noData.${loadState}.title`)}
      message={t(`stations.noData.${loadState}.message`)}
      action={{ label: t('common.retry'), onPress: stations.refresh, isBusy: isRefreshing }}
      isFloating={false}
    />
  );
}
