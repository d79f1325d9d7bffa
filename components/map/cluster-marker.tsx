import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { COUNT_APPEARANCE, getCountColor } from '@/constants/count-appearance';
import { MARKER_SHADOW } from '@/constants/theme';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { useStationState } from '@/hooks/use-stations';
import { sumClusterCount, type Cluster } from '@/lib/map/marker-index';
import type { MapMode } from '@/lib/stations/station';
import { MARKER_LAYERS } from './marker-layers';
import { MarkerCount } from './station-marker-face';
import { ViewMarker } from './view-marker';

export const ClusterMarker = memo(function ClusterMarker({
  lat,
  lon,
  stationIds,
  expansionZoom,
  mode,
}: Cluster & { mode: MapMode }): ReactNode {
  const { map } = useAppStores();
  const { t } = useLocalizer();
  const palette = usePalette();
  const count = useStationState((state) => sumClusterCount(stationIds, state.stationsById, mode));
  const isStale = useStationState((state) => state.isStale);
  const color = getCountColor(mode, count, isStale);

  return (
    <ViewMarker
      lat={lat}
      lon={lon}
      width={92}
      height={48}
      contentKey={`${mode},${count},${color}`}
      zIndex={MARKER_LAYERS.cluster}
      label={t('map.cluster', {
        stationCount: stationIds.length,
        total: t(`stations.count.${mode}`, { count }),
      })}
      onPress={() => map.requestFocus({ points: [{ lat, lon }], zoom: expansionZoom })}
    >
      <View
        className="h-8 flex-row items-center gap-1 rounded-full border-2 border-markerRing pl-1.5 pr-2"
        style={[{ backgroundColor: palette[color] }, MARKER_SHADOW]}
      >
        <Icon name={COUNT_APPEARANCE[mode].icon} size={15} color="textInverse" />
        <MarkerCount count={count} color="textInverse" fontSize={13} />
      </View>
    </ViewMarker>
  );
});
