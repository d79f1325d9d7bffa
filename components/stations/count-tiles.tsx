import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TintedView } from '@/components/ui/tinted-view';
import { COUNT_APPEARANCE, getCountColor } from '@/constants/count-appearance';
import { TABULAR_FIGURES } from '@/constants/theme';
import { useAvailableCountKinds, useStationState } from '@/hooks/use-stations';
import { getCount, type CountKind, type StationCounts } from '@/lib/stations/station';

const TILE_CLASSES = 'min-h-11 min-w-10 items-center justify-center rounded-tile px-1 pt-0.5';

/** The compact counts at the end of a row. They turn grey when the data is stale. */
export function CountTiles({ counts }: { counts: StationCounts }): ReactNode {
  const kinds = useAvailableCountKinds();
  const isStale = useStationState((state) => state.isStale);

  return (
    <View className="flex-row gap-1">
      {kinds.map((kind) => (
        <CountTile key={kind} kind={kind} count={getCount(counts, kind)} isStale={isStale} />
      ))}
    </View>
  );
}

interface CountTileProps {
  kind: CountKind;
  count: number;
  isStale: boolean;
}

function CountTile({ kind, count, isStale }: CountTileProps): ReactNode {
  const color = getCountColor(kind, count, isStale);
  const content = (
    <>
      <Icon name={COUNT_APPEARANCE[kind].icon} size={15} color={color} />
      <Text
        color={color}
        className={count === 0 ? 'font-normal' : 'font-bold'}
        style={TABULAR_FIGURES}
      >
        {count}
      </Text>
    </>
  );

  if (count === 0) return <View className={TILE_CLASSES}>{content}</View>;
  return (
    <TintedView color={color} className={TILE_CLASSES}>
      {content}
    </TintedView>
  );
}
