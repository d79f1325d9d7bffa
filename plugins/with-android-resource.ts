import path from 'node:path';
import { AndroidConfig, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import { LANGUAGES, type Language } from '../lib/i18n/languages';

interface AndroidResource {
  /** Relative to the res/ directory, such as "xml/shortcuts.xml". */
  filePath: string;
  /** The document in xml2js notation: `$` holds attributes and `_` holds text. */
  xml: XML.XMLObject;
}

export const withAndroidResource: ConfigPlugin<AndroidResource> = (config, { filePath, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await XML.writeXMLAsync({ path: path.join(resourceDirectory, filePath), xml });
      return mod;
    },
  ]);

interface AndroidStrings {
  fileName: string;
  /** Returns the texts by resource name. */
  getStrings(language: Language): Record<string, string>;
}

/** Writes one string resource file per language, with English as the default. */
export const withAndroidStrings: ConfigPlugin<AndroidStrings> = (
  config,
  { fileName, getStrings },
) => {
  for (const language of LANGUAGES) {
    const strings = Object.entries(getStrings(language)).map(([name, text]) => ({
      $: { name },
      _: text,
    }));
    config = withAndroidResource(config, {
      filePath: `${language === 'en' ? 'values' : `values-${language}`}/${fileName}`,
      xml: { resources: { string: strings } },
    });
  }
  return config;
};
