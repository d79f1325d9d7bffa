import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DirectionArrow } from '@/components/position/direction-arrow';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { TintedView } from '@/components/ui/tinted-view';
import { Touchable } from '@/components/ui/touchable';
import { getCountColor } from '@/constants/count-appearance';
import { TABULAR_FIGURES, type ColorName } from '@/constants/theme';
import { useAppStores } from '@/hooks/use-app-stores';
import { useDataAgeText } from '@/hooks/use-data-age-text';
import { useFavoriteStation } from '@/hooks/use-favorite-station';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOffsetDescriber } from '@/hooks/use-offset-describer';
import { useStationState, type StationSummary } from '@/hooks/use-stations';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import { getDistanceM } from '@/lib/geo/geo-point';

interface RouteSummaryProps {
  watch: ArrivalWatch;
  station: StationSummary;
}

/** The suggested station with its live count, and the way to get there. A tap frames the route. */
export function RouteSummary({ watch, station }: RouteSummaryProps): ReactNode {
  const { arrival, position } = useAppStores();
  const { t, formatDistance } = useLocalizer();
  const describeOffset = useOffsetDescriber(watch);
  const rider = useStore(position, (state) => state.stablePoint);
  const dataAgeText = useDataAgeText();
  const isStale = useStationState((state) => state.isStale);
  const isCompact = useIsCompactLayout();
  const name = useFavoriteStation(station.id).label ?? station.name;

  const offset = describeOffset(getDistanceM(watch, station));
  const heading = `${t('arrival.panel.dockHere')} · ${offset}`;
  const rideText =
    rider && t('arrival.panel.toRide', { distance: formatDistance(getDistanceM(rider, station)) });
  const details = [rideText, dataAgeText].filter(Boolean).join(' · ');
  const docksText = t('stations.count.docks', { count: station.docks });
  const countColor = getCountColor('docks', station.docks, isStale);
  const compactDetails = isStale ? dataAgeText : rideText;

  return (
    <View className="gap-3 p-3.5">
      <Touchable
        onPress={() => arrival.frameWatch()}
        label={[heading, name, docksText, details].join(', ')}
        className="flex-row items-center gap-3"
      >
        <View className="flex-1 gap-0.5 pl-0.5">
          <Text variant="label" color={isCompact ? countColor : 'dock'} numberOfLines={3}>
            {isCompact ? docksText : heading}
          </Text>
          <Text variant={isCompact ? 'row' : 'heading'} numberOfLines={3}>
            {name}
          </Text>
          <View className="flex-row items-center gap-1">
            <DirectionArrow lat={station.lat} lon={station.lon} />
            <Text variant="secondary" color="textMuted" className="shrink">
              {isCompact ? compactDetails : details}
            </Text>
          </View>
        </View>
        {!isCompact && <DockCount count={station.docks} color={countColor} />}
      </Touchable>
      <ButtonRow>
        <Button
          variant="secondary"
          className="shrink grow"
          label={t('common.done')}
          onPress={arrival.cancelWatch}
        />
        <Button
          icon={isCompact ? undefined : 'directions'}
          className="shrink grow-[8]"
          label={t('directions.title')}
          onPress={arrival.openNavigation}
        />
      </ButtonRow>
    </View>
  );
}

function DockCount({ count, color }: { count: number; color: ColorName }): ReactNode {
  const { t } = useLocalizer();

  return (
    <TintedView color={color} className="max-w-[36%] items-center rounded-control px-3 py-2">
      <Text variant="title" color={color} style={TABULAR_FIGURES}>
        {count}
      </Text>
      <Text variant="label" color={color} className="text-center">
        {t('arrival.panel.freeDocks', { count })}
      </Text>
    </TintedView>
  );
}
