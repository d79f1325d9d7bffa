// Lets this file import TypeScript modules and list TypeScript plugins.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { PALETTES } from './constants/theme';
import { LINK_SCHEME } from './lib/actions/action-links';
import { LANGUAGES } from './lib/i18n/languages';
import { version } from './package.json';
import { NATIVE_STRINGS } from './plugins/native-strings';

// docs/building.md describes these settings.
const bundleIdentifier = process.env.BUNDLE_IDENTIFIER || 'app.dockbell';
const buildNumber = process.env.BUILD_NUMBER || '1';
const appleTeamId = process.env.APPLE_TEAM_ID || undefined;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

const appGroupIdentifier = `group.${bundleIdentifier}`;
const { light, dark } = PALETTES;
const { permissions } = NATIVE_STRINGS.en;

const getImagePath = (name: string): string => `./assets/images/${name}.png`;

function buildShortcutIcon(name: string): { foregroundImage: string; backgroundColor: string } {
  return { foregroundImage: getImagePath(`shortcut-${name}`), backgroundColor: light.surfaceMuted };
}

const config: ExpoConfig = {
  name: 'Dockbell',
  slug: 'dockbell',
  scheme: LINK_SCHEME,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getImagePath('icon'),
  extra: { appGroupIdentifier, hasGoogleMapsKey: googleMapsApiKey !== undefined },
  ios: {
    bundleIdentifier,
    buildNumber,
    appleTeamId,
    icon: {
      light: getImagePath('icon'),
      dark: getImagePath('icon-dark'),
      tinted: getImagePath('icon-tinted'),
    },
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.security.application-groups': [appGroupIdentifier],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of its App Group.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          // The age of the feed files that the text action caches.
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
      ],
    },
  },
  android: {
    package: bundleIdentifier,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: getImagePath('icon-foreground'),
      monochromeImage: getImagePath('icon-foreground'),
      backgroundColor: light.brand,
    },
    allowBackup: false,
  },
  plugins: [
    // Mods run in reverse order, so this plugin sees what the ones below have added.
    './plugins/with-unused-capabilities-removed',
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissions.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        // Never shown. App Store Connect requires it because expo-location links CoreMotion.
        motionUsagePermission: permissions.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: getImagePath('notification'),
      },
    ],
    ['expo-notifications', { icon: getImagePath('notification'), color: light.brand }],
    [
      'expo-splash-screen',
      {
        image: getImagePath('splash-light'),
        imageWidth: 132,
        backgroundColor: light.background,
        dark: { image: getImagePath('splash-dark'), backgroundColor: dark.background },
      },
    ],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_nearest: buildShortcutIcon('nearest'),
          shortcut_address: buildShortcutIcon('address'),
          shortcut_alert: buildShortcutIcon('alert'),
        },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    './plugins/with-android-shortcuts',
    './plugins/with-app-intents',
    './plugins/with-background-launch',
    './plugins/with-data-extraction-rules',
    './plugins/with-ios-strings',
    './plugins/with-url-queries',
    './plugins/with-widgets',
  ],
};

export default config;
