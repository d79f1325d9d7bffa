import { useState, type ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import type { MapMarkerProps } from 'react-native-maps';
import { useStore } from 'zustand';
import { buildEvent, useMapEngine, type MapEngine } from './map-engine';
import { projectCoordinate, type MapProjection } from './map-projection';

/** Keeps markers above circles and polylines, whatever their `zIndex`. */
const BASE_Z_INDEX = 1000;

/** Apple Maps applies only `centerOffset`. Google Maps applies `anchor`, `rotation` and `flat`. */
function buildTransform(
  os: MapEngine['os'],
  projection: MapProjection,
  props: MapMarkerProps,
): ViewStyle['transform'] {
  const { centerOffset = { x: 0, y: 0 }, anchor = { x: 0.5, y: 1 }, rotation = 0, flat } = props;
  const { x, y } = projectCoordinate(projection, props.coordinate);
  if (os === 'ios') {
    return [
      { translateX: x + centerOffset.x },
      { translateY: y + centerOffset.y },
      { translateX: '-50%' },
      { translateY: '-50%' },
    ];
  }
  return [
    { translateX: x },
    { translateY: y },
    { rotate: `${rotation - (flat ? projection.heading : 0)}deg` },
    { translateX: `${-anchor.x * 100}%` },
    { translateY: `${-anchor.y * 100}%` },
  ];
}

export function StandInMarker(props: MapMarkerProps): ReactNode {
  const { children, coordinate, onPress, tracksViewChanges = true } = props;
  const engine = useMapEngine();
  const projection = useStore(engine.store);

  // Google Maps shows a bitmap of the children, which it updates only with `tracksViewChanges`.
  const [drawnChildren, setDrawnChildren] = useState(children);
  const isAndroid = engine.os === 'android';
  if (isAndroid && tracksViewChanges && drawnChildren !== children) setDrawnChildren(children);

  function handlePress(): void {
    let stopsPropagation = props.stopPropagation ?? false;
    const id = props.identifier ?? 'unknown';
    onPress?.(
      buildEvent({ id, action: 'marker-press', coordinate }, () => (stopsPropagation = true)),
    );
    engine.handleMarkerPress(coordinate, stopsPropagation);
  }

  return (
    <Pressable
      testID={props.testID ?? 'map-marker'}
      aria-label={props['aria-label'] ?? props.accessibilityLabel}
      tabIndex={-1}
      onPress={handlePress}
      style={{
        position: 'absolute',
        top: 0,
        left: 0,
        zIndex: BASE_Z_INDEX + Math.round(props.zIndex ?? 0),
        opacity: props.opacity,
        pointerEvents: onPress ? 'auto' : 'none',
        transformOrigin: '0px 0px',
        transform: buildTransform(engine.os, projection, props),
      }}
    >
      {isAndroid ? drawnChildren : children}
    </Pressable>
  );
}
