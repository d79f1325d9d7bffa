import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import type { AppLifecycle } from '@/lib/services';

/** Holds the splash screen until `hideSplashScreen`, so call it while the entry file evaluates. */
export function createLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
