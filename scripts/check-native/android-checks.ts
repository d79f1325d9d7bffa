import assert from 'node:assert/strict';
import { XML } from 'expo/config-plugins';
import { LINK_SCHEME } from '@/lib/actions/action-links';
import { parseLink } from '@/lib/actions/parse-link';
import { VOICE_ACTIONS } from '@/lib/actions/voice-actions';
import { listProbedSchemes } from '@/lib/directions/directions';
import { LANGUAGES } from '@/lib/i18n/languages';
import type { NativeCheck, NativeProject } from './native-project';
import { BUILD_SETTINGS } from './prebuild';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCES = `${MAIN_DIRECTORY}/res`;

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

type Attributes = Record<string, string | undefined>;

/** Returns the attributes of every element at `elementPath`, such as "manifest/application". */
async function readElements(
  project: NativeProject,
  filePath: string,
  elementPath: string,
): Promise<Attributes[]> {
  let elements = [await XML.parseXMLAsync(project.readFile(filePath))];
  for (const name of elementPath.split('/')) {
    elements = elements.flatMap((element) => element[name] ?? []) as XML.XMLObject[];
  }
  return elements.map((element) => (element.$ ?? {}) as Attributes);
}

async function readAttributeValues(
  project: NativeProject,
  filePath: string,
  elementPath: string,
  attribute: string,
): Promise<string[]> {
  const elements = await readElements(project, filePath, elementPath);
  return elements.flatMap((attributes) => attributes[attribute] ?? []);
}

async function findMetadata(
  project: NativeProject,
  parentPath: string,
  name: string,
): Promise<Attributes> {
  const items = await readElements(project, MANIFEST, `${parentPath}/meta-data`);
  const item = items.find((attributes) => attributes['android:name'] === name);
  assert(item, `${parentPath} has no meta-data named ${name}`);
  return item;
}

/** Gradle merges these into the app's manifest. */
function listLibraryManifests(project: NativeProject): string[] {
  return project
    .listEntries('node_modules')
    .flatMap((entry) => (entry.includes('@') ? project.listEntries(entry) : [entry]))
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((filePath) => project.hasFile(filePath));
}

export const ANDROID_CHECKS = {
  async 'Android: identifiers and the Maps key follow the build settings'(project) {
    const gradle = project.readFile('android/app/build.gradle');
    assert.equal(/applicationId '(.+)'/.exec(gradle)?.[1], BUILD_SETTINGS.BUNDLE_IDENTIFIER);
    assert.equal(/versionCode (\d+)/.exec(gradle)?.[1], BUILD_SETTINGS.BUILD_NUMBER);
    const key = await findMetadata(
      project,
      'manifest/application',
      'com.google.android.geo.API_KEY',
    );
    assert.equal(key['android:value'], BUILD_SETTINGS.GOOGLE_MAPS_API_KEY);
  },

  async 'Android: the widget receiver is declared, resizable and has a preview'(project) {
    const receiverPath = 'manifest/application/receiver';
    const metadata = await findMetadata(project, receiverPath, 'android.appwidget.provider');
    const providerPath = `${RESOURCES}/${metadata['android:resource']?.slice(1)}.xml`;
    const [provider] = await readElements(project, providerPath, 'appwidget-provider');
    assert.equal(provider?.['android:resizeMode'], 'horizontal|vertical');
    const previewPath = `${RESOURCES}/${provider['android:previewImage']?.slice(1)}.png`;
    assert(project.hasFile(previewPath), `${previewPath} is missing`);
  },

  async 'Android: shortcuts.xml has a capability for each action'(project) {
    const activityPath = 'manifest/application/activity';
    const metadata = await findMetadata(project, activityPath, 'android.app.shortcuts');
    assert.equal(metadata['android:resource'], '@xml/shortcuts');
    const urlTemplates = await readAttributeValues(
      project,
      `${RESOURCES}/xml/shortcuts.xml`,
      'shortcuts/capability/intent/url-template',
      'android:value',
    );
    const links = urlTemplates.map((template) => template.replace('{?address}', '?address=Work'));
    assert.deepEqual(
      links.map((link) => parseLink(link).kind),
      [...VOICE_ACTIONS, 'openApp'],
    );
  },

  'Android: the shortcut icons exist'(project) {
    for (const name of ['nearest', 'address', 'alert']) {
      const iconPath = `${RESOURCES}/mipmap-anydpi-v26/shortcut_${name}.xml`;
      assert(project.hasFile(iconPath), `${iconPath} is missing`);
    }
  },

  async 'Android: shortcut and widget names are translated'(project) {
    for (const fileName of ['shortcut_strings.xml', 'widget_strings.xml']) {
      const listNames = (directory: string): Promise<string[]> =>
        readAttributeValues(
          project,
          `${RESOURCES}/${directory}/${fileName}`,
          'resources/string',
          'name',
        );
      for (const language of LANGUAGES.filter((candidate) => candidate !== 'en')) {
        assert.deepEqual(await listNames(`values-${language}`), await listNames('values'));
      }
    }
  },

  async 'Android: the link scheme and the URL queries are declared'(project) {
    const listSchemes = (elementPath: string): Promise<string[]> =>
      readAttributeValues(project, MANIFEST, `${elementPath}/data`, 'android:scheme');
    const handledSchemes = await listSchemes('manifest/application/activity/intent-filter');
    assert(handledSchemes.includes(LINK_SCHEME), `No intent filter handles ${LINK_SCHEME}`);
    const queriedSchemes = await listSchemes('manifest/queries/intent');
    assert.deepEqual(queriedSchemes, ['https', ...listProbedSchemes('android')]);
  },

  async 'Android: the app and its libraries request only the expected permissions'(project) {
    const permissions = new Set<string | undefined>();
    // The app's manifest comes last, because its removals override the libraries.
    for (const filePath of [...listLibraryManifests(project), MANIFEST]) {
      for (const attributes of await readElements(project, filePath, 'manifest/uses-permission')) {
        if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
        else permissions.add(attributes['android:name']);
      }
    }
    assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
  },

  async 'Android: backup and device transfer are off'(project) {
    const [application] = await readElements(project, MANIFEST, 'manifest/application');
    assert.equal(application?.['android:allowBackup'], 'false');
    assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
    for (const channel of ['cloud-backup', 'device-transfer']) {
      const excludedDomains = await readAttributeValues(
        project,
        `${RESOURCES}/xml/data_extraction_rules.xml`,
        `data-extraction-rules/${channel}/exclude`,
        'domain',
      );
      assert.deepEqual(excludedDomains, ['root', 'file', 'database', 'sharedpref', 'external']);
    }
  },
} satisfies Record<string, NativeCheck>;
