import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActiveWatch } from '@/hooks/use-watch';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import { getRouteStationId } from '@/lib/arrival/watch-display';
import { getDistanceM } from '@/lib/geo/geo-point';

/** Shows the progress of a watch until the route to a station replaces it. */
export function WatchBanner(): ReactNode {
  const { arrival, position } = useAppStores();
  const { t, formatDistance, formatRadius } = useLocalizer();
  const watch = useActiveWatch();
  const rider = useStore(position, (state) => (state.isStale ? null : state.stablePoint));
  const isCompact = useIsCompactLayout();
  if (!watch || getRouteStationId(watch) !== null) return null;

  function describeProgress({ enteredAt, radiusM, lat, lon }: ArrivalWatch): string {
    if (enteredAt !== null) return t('arrival.banner.searching');
    const radius = formatRadius(radiusM);
    if (!rider) return t('arrival.banner.radius', { radius });
    const distance = formatDistance(getDistanceM(rider, { lat, lon }));
    return isCompact
      ? t('arrival.banner.distance', { distance })
      : t('arrival.banner.progress', { distance, radius });
  }

  return (
    <Banner
      icon="notifications-active"
      color="dock"
      title={isCompact ? watch.label : t('arrival.banner.title', { label: watch.label })}
      message={describeProgress(watch)}
      action={{
        label: t('common.cancel'),
        spokenLabel: t('arrival.banner.cancel'),
        onPress: arrival.cancelWatch,
      }}
    />
  );
}
