import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapCircleProps, MapPolylineProps } from 'react-native-maps';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useStore } from 'zustand';
import { useMapEngine } from './map-engine';
import { getMetersPerDp, projectCoordinate } from './map-projection';

function ShapeLayer({ testID, children }: { testID: string; children: ReactNode }): ReactNode {
  return (
    <View testID={testID} style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

export function StandInCircle(props: MapCircleProps): ReactNode {
  const { center, radius, strokeWidth = 1, strokeColor = 'black', fillColor = 'none' } = props;
  const projection = useStore(useMapEngine().store);
  const { x, y } = projectCoordinate(projection, center);
  return (
    <ShapeLayer testID="map-circle">
      <Circle
        cx={x}
        cy={y}
        r={radius / getMetersPerDp(center.latitude, projection.zoom)}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
      />
    </ShapeLayer>
  );
}

export function StandInPolyline(props: MapPolylineProps): ReactNode {
  const { coordinates, strokeWidth = 1, strokeColor = 'black', lineCap = 'round' } = props;
  const projection = useStore(useMapEngine().store);
  const points = coordinates.map((coordinate) => projectCoordinate(projection, coordinate));
  return (
    <ShapeLayer testID="map-polyline">
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinecap={lineCap}
      />
    </ShapeLayer>
  );
}
