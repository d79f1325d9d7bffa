export const LANGUAGES = ['en', 'es', 'ca', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among `languageTags`, or English. */
export function resolveSystemLanguage(languageTags: string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find((candidate) => candidate === tag.split('-')[0]);
    if (language) return language;
  }
  return 'en';
}

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  ca: 'Català',
  fr: 'Français',
};
