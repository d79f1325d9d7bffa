import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { IOSConfig, type ConfigPlugin } from 'expo/config-plugins';
import { withLaunchCode } from './with-launch-code';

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

  return withLaunchCode(config, {
    tag: 'app-intents',
    swiftSource: '    DockbellShortcuts.observeSavedAddresses()',
  });
};

export default withAppIntents;
