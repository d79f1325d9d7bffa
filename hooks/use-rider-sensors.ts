import { useFocusEffect } from 'expo-router';
import { useAppStores } from './use-app-stores';

/** Runs GPS and compass while the calling screen is focused and the app is active. */
export function useRiderSensors(): void {
  useFocusEffect(useAppStores().position.acquireSensors);
}
