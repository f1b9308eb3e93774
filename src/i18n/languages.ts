export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each language's name for itself. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};

interface DeviceLocale {
  languageCode: string | null;
  languageTag: string;
}

/**
 * Returns the BCP 47 tag to display. A matching device tag is preferred to the bare language
 * code, so that dates and numbers follow the user's region.
 */
export function selectLanguageTag(
  preference: LanguagePreference,
  deviceLocales: DeviceLocale[],
): string {
  const findDeviceTag = (languages: readonly string[]) =>
    deviceLocales.find((locale) => languages.includes(locale.languageCode ?? ''))?.languageTag;

  if (preference === 'system') return findDeviceTag(LANGUAGES) ?? FALLBACK_LANGUAGE;
  return findDeviceTag([preference]) ?? preference;
}
