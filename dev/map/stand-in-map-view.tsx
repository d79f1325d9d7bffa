import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactNode,
  type RefAttributes,
} from 'react';
import { View } from 'react-native';
import type { MapViewProps } from 'react-native-maps';
import type { MapViewHandle } from '@/components/map/map-primitives';
import { useAppStores } from '@/hooks/use-app-stores';
import { useAppColorScheme } from '@/hooks/use-palette';
import { createMapEngine, MapEngineContext } from './map-engine';
import { MapSurface } from './map-surface';

export function StandInMapView({
  ref,
  ...props
}: MapViewProps & RefAttributes<MapViewHandle>): ReactNode {
  const { os } = useAppStores().services.deviceInfo;
  const [engine] = useState(() => createMapEngine(os, props));
  const systemScheme = useAppColorScheme();
  const { userInterfaceStyle = systemScheme } = props;
  const scheme = userInterfaceStyle === 'dark' ? 'dark' : 'light';
  // Google Maps reads `userInterfaceStyle` only when the view is created.
  const [initialScheme] = useState<typeof scheme>(scheme);

  useLayoutEffect(() => engine.setProps(props));
  useEffect(() => engine.start(), [engine]);
  useImperativeHandle(ref, () => engine.handle, [engine]);

  return (
    <MapEngineContext value={engine}>
      <View
        testID="map"
        aria-label={props['aria-label'] ?? props.accessibilityLabel}
        style={[props.style, { overflow: 'hidden' }]}
        onLayout={(event) => {
          engine.setSize(event.nativeEvent.layout);
          props.onLayout?.(event);
        }}
      >
        <MapSurface engine={engine} scheme={os === 'android' ? initialScheme : scheme} />
        {props.children}
      </View>
    </MapEngineContext>
  );
}
