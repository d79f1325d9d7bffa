import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
  type XML,
} from 'expo/config-plugins';
import { APP_LINK, LINK_PATHS, NEAREST_STATIONS_LINK } from '../lib/actions/action-links';
import {
  ASSISTANT_QUERY_PATTERNS,
  VOICE_ACTIONS,
  type VoiceAction,
} from '../lib/actions/voice-actions';
import { NATIVE_STRINGS } from './native-strings';
import { withAndroidResource, withAndroidStrings } from './with-android-resource';

const VIEW_ACTION = 'android.intent.action.VIEW';
const OPEN_FEATURE_CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const SHORTCUTS_METADATA_NAME = 'android.app.shortcuts';

const getResourceName = (action: VoiceAction): string => LINK_PATHS[action].replaceAll('-', '_');

function buildLinkIntent(urlTemplate: string): XML.XMLObject {
  return {
    $: { 'android:action': VIEW_ACTION },
    'url-template': { $: { 'android:value': urlTemplate } },
  };
}

function buildCustomCapability(action: VoiceAction): XML.XMLObject {
  const link = `${APP_LINK}${LINK_PATHS[action]}`;
  const addressParameter = {
    'android:name': 'address',
    'android:key': 'address',
    'android:mimeType': 'https://schema.org/Text',
  };
  return {
    $: {
      'android:name': `custom.actions.intent.${getResourceName(action).toUpperCase()}`,
      'app:queryPatterns': `@array/${getResourceName(action)}_queries`,
    },
    intent:
      action === 'getNearestStations'
        ? buildLinkIntent(link)
        : { ...buildLinkIntent(`${link}{?address}`), parameter: { $: addressParameter } },
  };
}

/** The binding lets the assistant open the shortcut by its label, in any supported language. */
function buildNearestStationsShortcut(packageName: string): XML.XMLObject {
  return {
    $: {
      'android:shortcutId': 'nearest_stations',
      'android:icon': '@mipmap/shortcut_nearest',
      'android:shortcutShortLabel': '@string/shortcut_nearest_short',
      'android:shortcutLongLabel': '@string/shortcut_nearest_long',
    },
    intent: {
      $: {
        'android:action': VIEW_ACTION,
        'android:data': NEAREST_STATIONS_LINK,
        'android:targetPackage': packageName,
        'android:targetClass': `${packageName}.MainActivity`,
      },
    },
    'capability-binding': {
      $: { 'android:key': OPEN_FEATURE_CAPABILITY },
      'parameter-binding': {
        $: { 'android:key': 'feature', 'android:value': '@string/shortcut_nearest_long' },
      },
    },
  };
}

const withShortcutsXml: ConfigPlugin = (config) => {
  const packageName = config.android?.package;
  if (!packageName) throw new Error('with-android-shortcuts requires android.package');
  return withAndroidResource(config, {
    filePath: 'xml/shortcuts.xml',
    xml: {
      shortcuts: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:app': 'http://schemas.android.com/apk/res-auto',
        },
        capability: [
          ...VOICE_ACTIONS.map(buildCustomCapability),
          { $: { 'android:name': OPEN_FEATURE_CAPABILITY }, intent: buildLinkIntent(APP_LINK) },
        ],
        shortcut: buildNearestStationsShortcut(packageName),
      },
    },
  });
};

const withShortcutStrings: ConfigPlugin = (config) => {
  const queryPatterns = VOICE_ACTIONS.map((action) => ({
    $: { name: `${getResourceName(action)}_queries`, translatable: 'false' },
    item: ASSISTANT_QUERY_PATTERNS[action],
  }));
  config = withAndroidResource(config, {
    filePath: 'values/shortcut_queries.xml',
    xml: { resources: { 'string-array': queryPatterns } },
  });

  return withAndroidStrings(config, {
    fileName: 'shortcut_strings.xml',
    getStrings: (language) => NATIVE_STRINGS[language].androidShortcuts,
  });
};

/** Declares the assistant capabilities and the static launcher shortcut. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(withShortcutStrings(withShortcutsXml(config)), (mod) => {
    // Expo's ManifestActivity type omits <meta-data>.
    const activity: AndroidConfig.Manifest.ManifestActivity & {
      'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
    } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const otherItems = (activity['meta-data'] ?? []).filter(
      (item) => item.$['android:name'] !== SHORTCUTS_METADATA_NAME,
    );
    activity['meta-data'] = [
      ...otherItems,
      { $: { 'android:name': SHORTCUTS_METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

export default withAndroidShortcuts;
