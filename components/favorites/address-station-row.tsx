import { memo, type ReactNode } from 'react';
import { ClosureTag } from '@/components/stations/closure-tag';
import { CountTiles } from '@/components/stations/count-tiles';
import { Text } from '@/components/ui/text';
import { TextColumn } from '@/components/ui/text-column';
import { Touchable } from '@/components/ui/touchable';
import { useFavoriteStation } from '@/hooks/use-favorite-station';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAvailableCountKinds, useStationSummary } from '@/hooks/use-stations';
import type { AddressStation } from '@/lib/favorites/find-address-stations';
import { describeCounts } from '@/lib/stations/describe-station';

interface AddressStationRowProps extends Pick<AddressStation, 'reason' | 'distanceM'> {
  stationId: string;
  addressLabel: string;
  onPress: () => void;
}

/** A station on an address card. It leads to the stations around that address. */
export const AddressStationRow = memo(function AddressStationRow({
  reason,
  stationId,
  distanceM,
  addressLabel,
  onPress,
}: AddressStationRowProps): ReactNode {
  const { t, formatDistance } = useLocalizer();
  const station = useStationSummary(stationId);
  const { label } = useFavoriteStation(stationId);
  const countKinds = useAvailableCountKinds();
  if (!station) return null;

  const heading =
    reason === 'open' ? t('favorites.address.nearestStation') : t(`stations.nearest.${reason}`);
  const name = label ?? station.name;
  const distance = formatDistance(distanceM);

  return (
    <Touchable
      label={[heading, name, distance, describeCounts(station, countKinds, t)].join(', ')}
      accessibilityHint={t('favorites.address.listHint', { label: addressLabel })}
      onPress={onPress}
      className="min-h-16 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1.5 py-2.5 pl-3.5 pr-3"
    >
      <TextColumn className="items-start gap-0.5">
        <Text variant="label" color="textMuted" className="max-w-full">{`${heading}\u00a0›`}</Text>
        <Text className="max-w-full">{`${name}\u00a0· ${distance}`}</Text>
        <ClosureTag station={station} />
      </TextColumn>
      <CountTiles counts={station} />
    </Touchable>
  );
});
