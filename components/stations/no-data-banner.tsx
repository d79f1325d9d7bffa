import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useLocalizer } from '@/hooks/use-localizer';
import { useRefreshAction } from '@/hooks/use-refresh-action';

interface NoDataBannerProps {
  reason: 'offline' | 'unreachable';
  isFloating: boolean;
}

/** Says why there are no stations to show, not even cached ones. */
export function NoDataBanner({ reason, isFloating }: NoDataBannerProps): ReactNode {
  const { t } = useLocalizer();
  const refreshAction = useRefreshAction();

  return (
    <Banner
      icon="cloud-off"
      color="caution"
      title={t(`stations.noData.${reason}.title`)}
      message={t(`stations.noData.${reason}.message`)}
      action={refreshAction}
      isFloating={isFloating}
    />
  );
}
