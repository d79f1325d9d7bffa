import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActiveWatch, useWatchBlocker } from '@/hooks/use-watch';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import { getRouteStationId } from '@/lib/arrival/watch-display';
import { getDistanceM } from '@/lib/geo/geo-point';

/** Shows the progress of a watch until the route to a station replaces it. */
export function WatchBanner(): ReactNode {
  const watch = useActiveWatch();
  if (!watch || getRouteStationId(watch) !== null) return null;
  return (
    <>
      <ProgressBanner watch={watch} />
      <MutedAlertBanner />
    </>
  );
}

function ProgressBanner({ watch }: { watch: ArrivalWatch }): ReactNode {
  const { arrival, position } = useAppStores();
  const { t, formatDistance } = useLocalizer();
  const rider = useStore(position, (state) => (state.isStale ? null : state.stablePoint));

  function getMessage(): string {
    if (watch.enteredAt !== null) return t('arrival.banner.searching');
    const radius = formatDistance(watch.radiusM);
    if (!rider) return t('arrival.banner.radius', { radius });
    const distance = formatDistance(getDistanceM(rider, watch));
    return t('arrival.banner.progress', { distance, radius });
  }

  return (
    <Banner
      icon="notifications-active"
      color="dock"
      title={t('arrival.banner.title', { label: watch.label })}
      message={getMessage()}
      action={{
        label: t('common.cancel'),
        spokenLabel: t('arrival.banner.cancel'),
        onPress: arrival.cancelWatch,
      }}
    />
  );
}

/** A watch keeps running when notifications are turned off, but its alert shows only on Map. */
function MutedAlertBanner(): ReactNode {
  const { externalApps } = useAppStores().services;
  const { t } = useLocalizer();
  if (useWatchBlocker() !== 'notificationsDenied') return null;

  return (
    <Banner
      icon="notifications-off"
      color="caution"
      title={t('arrival.banner.mutedTitle')}
      message={t('arrival.banner.mutedMessage')}
      action={{ label: t('common.openSettings'), onPress: externalApps.openSystemSettings }}
    />
  );
}
