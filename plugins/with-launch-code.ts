import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

interface LaunchCode {
  /** Identifies the generated block. */
  tag: string;
  swiftSource: string;
}

/** Inserts `swiftSource` before the return statement of `didFinishLaunchingWithOptions`. */
export const withLaunchCode: ConfigPlugin<LaunchCode> = (config, { tag, swiftSource }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag,
      src: mod.modResults.contents,
      newSrc: swiftSource,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
