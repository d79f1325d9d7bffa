import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { MARKER_LAYERS } from './marker-layers';
import { ViewMarker } from './view-marker';

const WIDTH = 32;
const HEIGHT = 40;
const OUTLINE = 'M16 38.5C11 32 2 24.5 2 15.5a14 14 0 0 1 28 0c0 9-9 16.5-14 23Z';

export function DestinationPin({ lat, lon }: GeoPoint): ReactNode {
  const { t } = useLocalizer();
  const palette = usePalette();

  return (
    <ViewMarker
      lat={lat}
      lon={lon}
      width={WIDTH}
      height={HEIGHT}
      anchorY={1}
      contentKey={palette.text}
      zIndex={MARKER_LAYERS.pin}
      label={t('map.pin')}
    >
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={OUTLINE} fill={palette.text} stroke={palette.markerRing} strokeWidth={1.5} />
        <Circle cx={16} cy={15.5} r={4} fill={palette.background} />
      </Svg>
    </ViewMarker>
  );
}
