import assert from 'node:assert/strict';
import path from 'node:path';
import plist from '@expo/plist';
import { LINK_SCHEME } from '@/lib/actions/action-links';
import { listProbedSchemes } from '@/lib/directions/directions';
import { LANGUAGES } from '@/lib/i18n/languages';
import { version } from '@/package.json';
import type { NativeCheck, NativeProject } from './native-project';
import { BUILD_SETTINGS } from './prebuild';
import { listSwiftFiles } from './swift-checks';
import { readXcodeTarget } from './xcode-project';

const APP_DELEGATE = 'ios/Dockbell/AppDelegate.swift';
const APP_INFO = 'ios/Dockbell/Info.plist';
const APP_ENTITLEMENTS = 'ios/Dockbell/Dockbell.entitlements';
const WIDGET_ENTITLEMENTS = 'ios/.targets/DockbellWidget/generated.entitlements';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const TIME_SENSITIVE_KEY = 'com.apple.developer.usernotifications.time-sensitive';
const USAGE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Without this key, App Store Connect rejects a build that links expo-location (ITMS-90683).
  'NSMotionUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function readPlist(project: NativeProject, filePath: string): ReturnType<typeof plist.parse> {
  return plist.parse(project.readFile(filePath));
}

function readStringTable(
  project: NativeProject,
  language: string,
  fileName: string,
): Map<string, string> {
  const lines = project.readFile(`ios/Dockbell/${language}.lproj/${fileName}`).trim().split('\n');
  return new Map(lines.map((line) => JSON.parse(`[${line.replace('" = "', '","').slice(0, -1)}]`)));
}

/** Returns the literals that the system displays, in the notation of a .strings key. */
function listIntentLiterals(project: NativeProject): string[] {
  const literalPattern =
    /(?:Resource = |Description\(|Summary\(|name: |[tT]itle: |Dialog: |phrases: \[|",\n)\s*"(.+?)(?=")/g;
  const literals = listSwiftFiles(project, 'targets/app-intents')
    .flatMap((filePath) => [...project.readFile(filePath).matchAll(literalPattern)])
    .map(([, literal = '']) => literal.replace(/\\\(\\?\.\$?(\w+)\)/g, '$${$1}'));
  // A literal that is only an interpolation has nothing to translate.
  return [...new Set(literals)].filter((literal) => !literal.startsWith('\\(')).sort();
}

export const IOS_CHECKS = {
  'iOS: identifiers and versions follow the build settings'(project) {
    const info = readPlist(project, APP_INFO);
    assert.equal(info.CFBundleShortVersionString, version);
    assert.equal(info.CFBundleVersion, BUILD_SETTINGS.BUILD_NUMBER);
    for (const settings of readXcodeTarget(project, 'Dockbell').buildSettings) {
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, BUILD_SETTINGS.BUNDLE_IDENTIFIER);
      assert.equal(settings.DEVELOPMENT_TEAM, BUILD_SETTINGS.APPLE_TEAM_ID);
    }
  },

  'iOS: the app embeds the widget target'(project) {
    const app = readXcodeTarget(project, 'Dockbell');
    assert(app.fileNames.includes('DockbellWidget.appex'), 'The app does not embed the widget');
    const expectedMinimum = app.buildSettings[0]?.IPHONEOS_DEPLOYMENT_TARGET;
    for (const settings of readXcodeTarget(project, 'DockbellWidget').buildSettings) {
      assert.equal(settings.IPHONEOS_DEPLOYMENT_TARGET, expectedMinimum);
      assert.equal(String(settings.CURRENT_PROJECT_VERSION), BUILD_SETTINGS.BUILD_NUMBER);
    }
    assert.equal(readPlist(project, 'targets/widget/Info.plist').NSWidgetWantsLocation, true);
  },

  'iOS: the app and the widget share an App Group'(project) {
    const appGroup = `group.${BUILD_SETTINGS.BUNDLE_IDENTIFIER}`;
    assert.deepEqual(readPlist(project, APP_ENTITLEMENTS)[APP_GROUPS_KEY], [appGroup]);
    assert.deepEqual(readPlist(project, WIDGET_ENTITLEMENTS)[APP_GROUPS_KEY], [appGroup]);
    const constants = project.readFile('targets/widget/_shared/GeneratedConstants.swift');
    assert(constants.includes(`"${appGroup}"`), `The Swift constants do not name ${appGroup}`);
  },

  'iOS: the app target compiles the intents and the code they call'(project) {
    const { fileNames } = readXcodeTarget(project, 'Dockbell');
    const missingFiles = ['targets/app-intents', 'targets/widget/_shared']
      .flatMap((directory) => listSwiftFiles(project, directory))
      .filter((filePath) => !fileNames.includes(path.basename(filePath)));
    assert.deepEqual(missingFiles, []);
  },

  'iOS: the app adopts the scene life cycle, which Xcode 27 requires'(project) {
    assert(
      readPlist(project, APP_INFO).UIApplicationSceneManifest,
      'The scene manifest is missing',
    );
    assert.match(
      project.readFile(APP_DELEGATE),
      /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
    );
  },

  'iOS: a launch without a scene starts JavaScript'(project) {
    assert.match(project.readFile(APP_DELEGATE), /rootViewFactory\.initializeReactHost\(/);
  },

  'iOS: App Shortcuts are updated from launch'(project) {
    const appDelegate = project.readFile(APP_DELEGATE);
    assert(
      appDelegate.includes('DockbellShortcuts.observeSavedAddresses()'),
      'AppDelegate does not call observeSavedAddresses',
    );
  },

  'iOS: prompts, intents and phrases are translated'(project) {
    const { fileNames } = readXcodeTarget(project, 'Dockbell');
    for (const language of LANGUAGES) {
      const listKeys = (fileName: string): string[] => {
        assert(fileNames.includes(fileName), `The app does not bundle ${fileName}`);
        return [...readStringTable(project, language, fileName).keys()];
      };
      assert.deepEqual(listKeys('InfoPlist.strings').sort(), USAGE_KEYS);
      const intentKeys = [...listKeys('Localizable.strings'), ...listKeys('AppShortcuts.strings')];
      assert.deepEqual(intentKeys.sort(), listIntentLiterals(project));
    }
  },

  'iOS: each phrase names the app and keeps its parameter'(project) {
    const listPlaceholders = (text: string): string[] => (text.match(/\$\{\w+\}/g) ?? []).sort();
    for (const language of LANGUAGES) {
      for (const [key, phrase] of readStringTable(project, language, 'AppShortcuts.strings')) {
        assert(phrase.includes('${applicationName}'), `"${phrase}" does not name the app`);
        assert.deepEqual(listPlaceholders(phrase), listPlaceholders(key));
      }
    }
  },

  // The App Store rejects a build whose intent texts do.
  'iOS: no intent text mentions Siri'(project) {
    for (const language of LANGUAGES) {
      const texts = [...readStringTable(project, language, 'Localizable.strings').values()];
      assert.deepEqual(
        texts.filter((text) => /\bsiri\b/i.test(text)),
        [],
      );
    }
  },

  'iOS: location is the only background mode'(project) {
    assert.deepEqual(readPlist(project, APP_INFO).UIBackgroundModes, ['location']);
  },

  'iOS: the link scheme and the URL queries are declared'(project) {
    const info = readPlist(project, APP_INFO);
    assert.equal(info.CFBundleURLTypes[0].CFBundleURLSchemes[0], LINK_SCHEME);
    assert.deepEqual(info.LSApplicationQueriesSchemes, listProbedSchemes('ios'));
  },

  'iOS: only the required usage descriptions are declared'(project) {
    const usageKeys = Object.keys(readPlist(project, APP_INFO)).filter(
      (key) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_KEY,
    );
    assert.deepEqual(usageKeys.sort(), USAGE_KEYS);
  },

  'iOS: alerts are time sensitive, without the push entitlement'(project) {
    const entitlements = readPlist(project, APP_ENTITLEMENTS);
    assert.deepEqual(Object.keys(entitlements).sort(), [TIME_SENSITIVE_KEY, APP_GROUPS_KEY]);
    assert.equal(entitlements[TIME_SENSITIVE_KEY], true);
  },
} satisfies Record<string, NativeCheck>;
