// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { FALLBACK_LANGUAGE } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance({
    lng: languageTag,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {
      en: { translation: en },
      de: { translation: de },
      es: { translation: es },
      fr: { translation: fr },
    },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void instance.init();
  return instance;
}
