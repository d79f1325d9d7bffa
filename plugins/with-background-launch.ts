import type { ConfigPlugin } from 'expo/config-plugins';
import { withLaunchCode } from './with-launch-code';

// The call is deferred so that a connecting scene can start the host first, which makes it a no-op.
// In a debug build, expo-dev-client chooses the bundle and starts the host.
const START_HOST_SOURCE = `#if !DEBUG
    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Expo starts React Native when a scene connects. iOS can relaunch the app for a geofence event
 * without a scene, and the event then waits for JavaScript that nothing has started.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withLaunchCode(config, { tag: 'background-launch', swiftSource: START_HOST_SOURCE });

export default withBackgroundLaunch;
