import { rm } from 'node:fs/promises';
import { NATIVE_CHECKS } from '@/scripts/check-native/checks';
import { openNativeProject, type NativeProject } from '@/scripts/check-native/native-project';
import { prebuildTemporaryCopy } from '@/scripts/check-native/prebuild';

const PREBUILD_TIMEOUT_MS = 300_000;

type CheckName = keyof typeof NATIVE_CHECKS;

/** In files whose path ends with `suffix`, replaces `search`; without it, the file is missing. */
type Defect = [suffix: string, search?: string | RegExp, replacement?: string];

const PBXPROJ = 'project.pbxproj';
const INFO = 'Dockbell/Info.plist';
const MANIFEST = 'app/src/main/AndroidManifest.xml';

const DEFECTS: Record<CheckName, Defect[]> = {
  'iOS: identifiers and versions follow the build settings': [
    [PBXPROJ, /EXAMPLE123/g, 'OTHER'],
    [INFO, '>42<', '>1<'],
  ],
  'iOS: the app embeds the widget target': [
    [PBXPROJ, /^.*Embed Foundation Extensions \*\/,$/gm, ''],
    [PBXPROJ, 'name = DockbellWidget;', 'name = Other;'],
    ['widget/Info.plist', '<true/>', '<false/>'],
  ],
  'iOS: the app and the widget share an App Group': [
    ['generated.entitlements', 'group.com', 'group.org'],
    ['GeneratedConstants.swift', 'group.com', 'group.org'],
  ],
  'iOS: the app target compiles the intents and the code they call': [
    [PBXPROJ, /^.*\/\* Intents.swift in Sources \*\/,$/m, ''],
    [PBXPROJ, '_shared/GeneratedConstants.swift,', ''],
  ],
  'iOS: the app adopts the scene life cycle, which Xcode 27 requires': [
    [INFO, 'UIApplicationSceneManifest', 'Other'],
    ['AppDelegate.swift', ', ExpoReactNativeFactoryProvider', ''],
  ],
  'iOS: a launch without a scene starts JavaScript': [
    ['AppDelegate.swift', 'initializeReactHost', 'other'],
  ],
  'iOS: App Shortcuts are updated from launch': [
    ['AppDelegate.swift', 'DockbellShortcuts.observeSavedAddresses()', ''],
  ],
  'iOS: prompts, intents and phrases are translated': [
    ['DockbellShortcuts.swift', 'Start a dock alert', 'Begin a dock alert'],
    ['app-intents/Intents.swift', '"Get Nearest Stations"', '"Find Stations"'],
    ['ca.lproj/InfoPlist.strings', /^.*\n/, ''],
    [PBXPROJ, /^.*AppShortcuts.strings in Resources \*\/,$/m, ''],
  ],
  'iOS: each phrase names the app and keeps its parameter': [
    ['fr.lproj/AppShortcuts.strings', 'dans ${applicationName}', 'dans Dockbell'],
    ['fr.lproj/AppShortcuts.strings', 'de ${address}', 'de chez moi'],
  ],
  'iOS: no intent text mentions Siri': [['es.lproj/Localizable.strings', 'Devuelve', 'Siri lee']],
  'iOS: location is the only background mode': [
    [INFO, '<string>location</string>', '$&<string>fetch</string>'],
  ],
  'iOS: the link scheme and the URL queries are declared': [
    [INFO, '<string>dockbell</string>', ''],
    [INFO, '<string>comgooglemaps</string>', ''],
  ],
  'iOS: only the required usage descriptions are declared': [
    [INFO, '<dict>', '$&<key>NSCameraUsageDescription</key><string>Camera</string>'],
    [INFO, 'NSMotionUsageDescription', 'Other'],
  ],
  'iOS: alerts are time sensitive, without the push entitlement': [
    ['Dockbell.entitlements', '<dict>', '$&<key>aps-environment</key><string>development</string>'],
    ['Dockbell.entitlements', '<true/>', '<false/>'],
  ],
  'Swift: every file parses': [
    ['PendingLink.swift', /}\n$/, ''],
    ['AppDelegate.swift', 'ReactNativeDelegate()', 'ReactNativeDelegate('],
    ['NearestStationsWidget.swift', 'struct ', 'struct = '],
  ],
  'Android: identifiers and the Maps key follow the build settings': [
    [MANIFEST, 'example-maps-key', ''],
    ['build.gradle', 'versionCode 42', 'versionCode 1'],
  ],
  'Android: the widget receiver is declared, resizable and has a preview': [
    [MANIFEST, /<receiver[^]*<\/receiver>/, ''],
    ['neareststations.xml', 'horizontal|vertical', 'none'],
    ['_preview.png'],
  ],
  'Android: shortcuts.xml has a capability for each action': [
    [MANIFEST, 'android.app.shortcuts', 'other'],
    ['shortcuts.xml', 'notify-approaching', 'notify'],
  ],
  'Android: the shortcut icons exist': [['shortcut_alert.xml']],
  'Android: shortcut and widget names are translated': [
    ['values-ca/widget_strings.xml', /<string .*/, ''],
  ],
  'Android: the link scheme and the URL queries are declared': [
    [MANIFEST, 'scheme="dockbell"', 'scheme="other"'],
    [MANIFEST, 'scheme="geo"', 'scheme="other"'],
  ],
  'Android: the app and its libraries request only the expected permissions': [
    [MANIFEST, /^.*READ_EXTERNAL_STORAGE.*$/m, ''],
    [MANIFEST, /^.*FOREGROUND_SERVICE_LOCATION.*$/m, ''],
    ['expo-haptics/android/src/main/AndroidManifest.xml', 'VIBRATE', 'CAMERA'],
  ],
  'Android: backup and device transfer are off': [
    [MANIFEST, 'allowBackup="false"', 'allowBackup="true"'],
    ['data_extraction_rules.xml', /device-transfer/g, 'other'],
  ],
};

function injectDefect(project: NativeProject, [suffix, search, replacement = '']: Defect) {
  return {
    ...project,
    hasFile: (filePath: string) =>
      project.hasFile(filePath) && !(filePath.endsWith(suffix) && search === undefined),
    readFile(filePath: string) {
      const text = project.readFile(filePath);
      return filePath.endsWith(suffix) && search ? text.replace(search, replacement) : text;
    },
  };
}

let directory: string;

beforeAll(async () => {
  directory = await prebuildTemporaryCopy();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(directory, { recursive: true }));

describe.each(Object.keys(NATIVE_CHECKS) as CheckName[])('%s', (name) => {
  const runCheck = async (project: NativeProject) => NATIVE_CHECKS[name](project);

  test('accepts the generated projects', async () => {
    await expect(runCheck(openNativeProject(directory))).resolves.toBeUndefined();
  });

  test.each(DEFECTS[name].map((defect) => [defect]))('rejects the defect %p', async (defect) => {
    const project = injectDefect(openNativeProject(directory), defect);

    await expect(runCheck(project)).rejects.toMatchObject({ code: 'ERR_ASSERTION' });
  });
});
