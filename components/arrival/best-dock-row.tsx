import { useMemo, type ReactNode } from 'react';
import { StationRow } from '@/components/stations/station-row';
import { IconRow } from '@/components/ui/icon-row';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOffsetDescriber } from '@/hooks/use-offset-describer';
import { useStationState } from '@/hooks/use-stations';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import { suggestDock } from '@/lib/arrival/dock-suggestion';

/** The station that the alert would name now, or the reason why there is none. */
export function BestDockRow({ watch }: { watch: ArrivalWatch }): ReactNode {
  const { map } = useAppStores();
  const { t, formatAge } = useLocalizer();
  const describeOffset = useOffsetDescriber(watch);
  const [stations, isStale, ageMinutes] = useStationState(
    (state) => [state.stations, state.isStale, state.ageMinutes] as const,
  );
  const best = useMemo(() => suggestDock(stations, watch)?.best, [stations, watch]);

  if (!best) {
    const shortage = stations.length === 0 || isStale ? 'docksUnknown' : 'docksFull';
    const sentences = [
      t('arrival.panel.keepsChecking'),
      watch.minDocks > 1 && t('arrival.minimumNote', { minDocks: watch.minDocks }),
    ];
    return (
      <IconRow
        icon={shortage === 'docksFull' ? 'hourglass-top' : 'cloud-off'}
        iconColor="caution"
        title={t(`arrival.notice.${shortage}.title`)}
        subtitle={sentences.filter(Boolean).join(' ')}
      />
    );
  }

  return (
    <StationRow
      stationId={best.station.id}
      heading={
        isStale
          ? t('arrival.panel.bestDockStale', { age: formatAge(ageMinutes) })
          : t('arrival.panel.bestDock')
      }
      distanceText={describeOffset(best.distanceM)}
      onPress={() => map.selectStation(best.station)}
    />
  );
}
