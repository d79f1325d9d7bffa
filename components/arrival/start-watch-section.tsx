import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationState } from '@/hooks/use-stations';
import { useActiveWatch } from '@/hooks/use-watch';
import { useWatchStarter } from '@/hooks/use-watch-starter';
import { isMonitoring } from '@/lib/arrival/arrival-watch';
import { SEARCH_RADIUS_M } from '@/lib/arrival/dock-suggestion';
import type { Destination } from '@/lib/directions/directions-links';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { findNearestStations } from '@/lib/stations/find-nearest-stations';
import { WatchBlockerNotice } from './watch-blocker-notice';

/** The Start button of Point Sheet, below its warnings. */
export function StartWatchSection({ destination }: { destination: Destination }): ReactNode {
  const { t } = useLocalizer();
  const { blocker, isStarting, startWatch } = useWatchStarter();
  const watch = useActiveWatch();

  return (
    <>
      <OutOfRangeNotice point={destination} />
      <WatchBlockerNotice />
      {watch && isMonitoring(watch) && !blocker && !isStarting && (
        <Notice
          icon="swap-horiz"
          color="textMuted"
          message={t('arrival.replacesWatch', { label: watch.label })}
        />
      )}
      <Button
        icon="notifications-active"
        label={t('arrival.start')}
        isDisabled={blocker !== null}
        isBusy={isStarting}
        onPress={() => startWatch(destination)}
      />
    </>
  );
}

function OutOfRangeNotice({ point }: { point: GeoPoint }): ReactNode {
  const { t, formatDistance } = useLocalizer();
  const nearest = useStationState(
    ({ stations }) => findNearestStations(stations, point, { limit: 1, countKind: 'docks' })[0],
  );
  if (!nearest || nearest.distanceM <= SEARCH_RADIUS_M) return null;

  return (
    <Notice
      icon="wrong-location"
      message={t('arrival.outOfRange', {
        radius: formatDistance(SEARCH_RADIUS_M),
        station: nearest.station.name,
        distance: formatDistance(nearest.distanceM),
      })}
    />
  );
}
