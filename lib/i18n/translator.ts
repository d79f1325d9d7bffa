import { createInstance, type TFunction } from 'i18next';
import type { Language } from './languages';
import { ca } from './locales/ca';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en, es, ca, fr };

export function createTranslator(language: Language): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    // Output goes to native text views and is never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
