import type { ReactNode } from 'react';
import { FloatingCard } from '@/components/ui/floating-card';
import { IconRow } from '@/components/ui/icon-row';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationSummary } from '@/hooks/use-stations';
import { useActiveWatch, useRouteStationId, useWatchBlocker } from '@/hooks/use-watch';
import { BestDockRow } from './best-dock-row';
import { RouteSummary } from './route-summary';

/** The bottom panel of Map during a watch: the best dock so far, then the suggested station. */
export function WatchPanel(): ReactNode {
  const watch = useActiveWatch();
  const routeStation = useStationSummary(useRouteStationId() ?? '');
  const isMuted = useWatchBlocker() === 'notificationsDenied';
  if (!watch) return null;

  const waitingRow = isMuted ? <MutedAlertRow /> : <BestDockRow watch={watch} />;
  return (
    <FloatingCard className="rounded-card">
      {routeStation ? <RouteSummary watch={watch} station={routeStation} /> : waitingRow}
    </FloatingCard>
  );
}

/** A watch keeps running when notifications are turned off, but its alert shows only on Map. */
function MutedAlertRow(): ReactNode {
  const { externalApps } = useAppStores().services;
  const { t } = useLocalizer();
  return (
    <IconRow
      icon="notifications-off"
      iconColor="caution"
      title={t('arrival.panel.muted')}
      subtitle={t('arrival.startFailure.notificationsDenied')}
      hasChevron
      onPress={externalApps.openSystemSettings}
    />
  );
}
