import type { Language } from '../../lib/i18n/languages';
import caActions from '../../lib/i18n/locales/ca/actions.json';
import enActions from '../../lib/i18n/locales/en/actions.json';
import esActions from '../../lib/i18n/locales/es/actions.json';
import frActions from '../../lib/i18n/locales/fr/actions.json';
import ca from './ca.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';

export type StringTable = Record<string, string>;

/** Text that the system shows without running the app's JavaScript. */
export const NATIVE_STRINGS: Record<Language, typeof en> = { en, es, ca, fr };

/** The phrases that Settings displays are the ones that the system matches. */
const ACTION_STRINGS = { en: enActions, es: esActions, ca: caActions, fr: frActions };

function getPhrases(language: Language): StringTable {
  return { ...ACTION_STRINGS[language].phrases, ...NATIVE_STRINGS[language].genericPhrases };
}

/** iOS looks a translation up by the English literal in the Swift source. */
function buildTable(
  englishTexts: StringTable,
  translations: StringTable,
  convertText: (text: string) => string,
): StringTable {
  return Object.fromEntries(
    Object.entries(englishTexts).map(([name, englishText]) => {
      const translation = translations[name];
      if (!translation) throw new Error(`The native string "${name}" has no translation`);
      return [convertText(englishText), convertText(translation)];
    }),
  );
}

const convertParameter = (text: string): string => text.replace('{{address}}', '${address}');
const convertPhrase = (text: string): string =>
  convertParameter(text).replace('Dockbell', '${applicationName}');

/** Returns the contents of each .strings file, by file name. */
export function buildIosStringTables(language: Language): Record<string, StringTable> {
  const { permissions, intents } = NATIVE_STRINGS[language];
  return {
    'InfoPlist.strings': permissions,
    'Localizable.strings': buildTable(en.intents, intents, convertParameter),
    'AppShortcuts.strings': buildTable(getPhrases('en'), getPhrases(language), convertPhrase),
  };
}
