import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CodeGenerator, IOSConfig, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../targets/app-intents');

/** Compiles targets/app-intents/ into the app target: Xcode finds no intents in a pod. */
const withAppIntents: ConfigPlugin = (config) => {
  for (const fileName of readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.swift'))) {
    config = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
      filePath: fileName,
      contents: readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
      overwrite: true,
    });
  }

  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'app-intents',
      src: mod.modResults.contents,
      newSrc: '    DockbellShortcuts.observeSavedAddresses()',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};

export default withAppIntents;
