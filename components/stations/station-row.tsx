import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { DirectionArrow } from '@/components/position/direction-arrow';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextColumn } from '@/components/ui/text-column';
import { Touchable } from '@/components/ui/touchable';
import { useFavoriteStation } from '@/hooks/use-favorite-station';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAvailableCountKinds, useStationSummary } from '@/hooks/use-stations';
import { describeCounts } from '@/lib/stations/describe-station';
import { ClosureTag } from './closure-tag';
import { CountTiles } from './count-tiles';

interface StationRowProps {
  stationId: string;
  /** For example "120 m" or "90 m from Work". */
  distanceText: string;
  /** Replaces `distanceText` for screen readers. */
  spokenDistanceText?: string;
  /** A line above the name, such as "Nearest bike". It replaces the station number. */
  heading?: string;
  /** A line under the row, such as the nearest station that has a bike. */
  note?: string;
  hasArrow?: boolean;
  hasStar?: boolean;
  /** Wraps the displayed name and the real name, to highlight a search match. */
  renderName?: (name: string) => ReactNode;
  onPress: (stationId: string) => void;
}

/**
 * A station with its live counts, read as one sentence by screen readers. It subscribes by id,
 * so a refresh re-renders it only when its own station changed.
 */
export const StationRow = memo(function StationRow({
  stationId,
  distanceText,
  spokenDistanceText = distanceText,
  heading,
  note,
  hasArrow = false,
  hasStar = true,
  renderName = (name) => name,
  onPress,
}: StationRowProps): ReactNode {
  const { t } = useLocalizer();
  const station = useStationSummary(stationId);
  const { isFavorite, label } = useFavoriteStation(stationId);
  const countKinds = useAvailableCountKinds();
  if (!station) return null;

  const hasCode = !heading && !label && station.publicCode !== null;
  const spokenParts = [
    heading,
    label,
    station.name,
    isFavorite && hasStar && t('stations.favorite'),
    spokenDistanceText,
    describeCounts(station, countKinds, t),
    note,
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(stationId)}
      className="min-h-16 justify-center gap-1 py-2.5 pl-4 pr-3"
    >
      {!!heading && (
        <Text variant="label" color="textMuted">
          {heading}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <TextColumn className="gap-0.5">
          <View className="flex-row items-center gap-1">
            <Text variant="row" className="shrink">
              {renderName(label ?? station.name)}
            </Text>
            {isFavorite && hasStar && <Icon name="star" size={15} color="favorite" />}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
            <View className="shrink flex-row items-center gap-1">
              {hasArrow && <DirectionArrow lat={station.lat} lon={station.lon} />}
              <Text variant="secondary" color="textMuted" className="shrink">
                {distanceText}
                {hasCode && ` · ${t('stations.code', { code: station.publicCode })}`}
                {label !== null && <> · {renderName(station.name)}</>}
              </Text>
            </View>
            <ClosureTag station={station} />
          </View>
        </TextColumn>
        <CountTiles counts={station} />
      </View>
      {!!note && (
        <Text variant="secondary" color="caution">
          {note}
        </Text>
      )}
    </Touchable>
  );
});
