import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

/** The iOS App Group defaults, which Swift opens as `AppGroup.defaults`. Inert on Android. */
export const appGroupStorage = new ExtensionStorage(
  Constants.expoConfig?.extra?.appGroupIdentifier,
);
