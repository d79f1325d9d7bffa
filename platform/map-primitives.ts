import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';

const MAP_PRIMITIVES = { MapView, Marker, Polyline, Circle };

/** Returns null on Android without a Google Maps key, where mounting a map crashes the app. */
export function getMapPrimitives(): typeof MAP_PRIMITIVES | null {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'ios' || hasKey ? MAP_PRIMITIVES : null;
}
