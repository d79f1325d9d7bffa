import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationState } from '@/hooks/use-stations';

interface NoDataBannerProps {
  reason: 'offline' | 'unreachable';
  isFloating: boolean;
}

/** Says why there are no stations to show, not even cached ones. */
export function NoDataBanner({ reason, isFloating }: NoDataBannerProps): ReactNode {
  const { stations } = useAppStores();
  const { t } = useLocalizer();
  const isRefreshing = useStationState((state) => state.isRefreshing);

  return (
    <Banner
      icon="cloud-off"
      color="caution"
      title={t(`stations.noData.${reason}.title`)}
      message={t(`stations.noData.${reason}.message`)}
      action={{ label: t('common.retry'), onPress: stations.refresh, isBusy: isRefreshing }}
      isFloating={isFloating}
    />
  );
}
