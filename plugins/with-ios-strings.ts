import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';
import { LANGUAGES, type Language } from '../lib/i18n/languages';
import { buildIosStringTables, type StringTable } from './native-strings';

/** Xcode's code for UTF-8. */
const UTF_8_ENCODING = 4;

/** JSON and .strings files quote printable text in the same way. */
function formatStringTable(table: StringTable): string {
  return Object.entries(table)
    .map(([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`)
    .join('');
}

function getTablePath(projectName: string, language: Language, fileName: string): string {
  return `${projectName}/${language}.lproj/${fileName}`;
}

/** Adds the translations of `fileName` to the app target as one variant group, as Xcode does. */
function addVariantGroup(project: XcodeProject, projectName: string, fileName: string): void {
  if (project.findPBXVariantGroupKey({ name: fileName })) return;
  const groupKey = project.pbxCreateVariantGroup(fileName);
  for (const language of LANGUAGES) {
    const file = {
      fileRef: project.generateUuid(),
      basename: language,
      path: getTablePath(projectName, language, fileName),
      sourceTree: '"<group>"',
      lastKnownFileType: 'text.plist.strings',
      fileEncoding: UTF_8_ENCODING,
    };
    project.addToPbxFileReferenceSection(file);
    project.addToPbxVariantGroup(file, groupKey);
  }

  const { uuid: target } = IOSConfig.XcodeUtils.getApplicationNativeTarget({
    project,
    projectName,
  });
  const buildFile = {
    uuid: project.generateUuid(),
    fileRef: groupKey,
    basename: fileName,
    group: 'Resources',
    target,
  };
  project.addToPbxGroup(buildFile, project.findPBXGroupKey({ name: projectName }));
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
}

/**
 * Localizes permission prompts, App Intents and voice phrases. Expo's `locales` option cannot:
 * it writes no AppShortcuts.strings, and leaves keys unquoted.
 */
const withIosStrings: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);

    for (const language of LANGUAGES) {
      mod.modResults.addKnownRegion(language);
      for (const [fileName, table] of Object.entries(buildIosStringTables(language))) {
        const tablePath = getTablePath(projectName, language, fileName);
        const outputPath = path.join(platformProjectRoot, tablePath);
        mkdirSync(path.dirname(outputPath), { recursive: true });
        writeFileSync(outputPath, formatStringTable(table));
        addVariantGroup(mod.modResults, projectName, fileName);
      }
    }
    return mod;
  });

export default withIosStrings;
