import { useLocales } from 'expo-localization';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePreferences } from '../hooks/PreferencesProvider';
import { createI18n } from './createI18n';
import { selectLanguageTag } from './languages';

interface Props {
  children: ReactNode;
}

export function LanguageProvider({ children }: Props) {
  const languageTag = selectLanguageTag(usePreferences().language, useLocales());
  const [i18n] = useState(() => createI18n(languageTag));

  useEffect(() => {
    if (i18n.language !== languageTag) void i18n.changeLanguage(languageTag);
  }, [i18n, languageTag]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
