import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { usePreferences, useUpdatePreferences } from '../../hooks/PreferencesProvider';
import {
  FALLBACK_LANGUAGE,
  LANGUAGE_ENDONYMS,
  type LanguagePreference,
  LANGUAGES,
} from '../../i18n/languages';
import { LanguageSheet } from './LanguageSheet';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection() {
  const { t, i18n } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const displayedLanguage =
    LANGUAGES.find((language) => language === i18n.resolvedLanguage) ?? FALLBACK_LANGUAGE;

  function selectLanguage(language: LanguagePreference) {
    updatePreferences({ language });
    setIsLanguageSheetOpen(false);
  }

  return (
    <Section title={t('settings.appearance.title')}>
      <SegmentedPicker
        label={t('settings.appearance.theme')}
        options={COLOR_SCHEMES.map((value) => ({
          value,
          label: t(`settings.appearance.colorSchemes.${value}`),
        }))}
        value={preferences.colorScheme}
        onChange={(colorScheme) => updatePreferences({ colorScheme })}
      />
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t('settings.appearance.language')}
          value={LANGUAGE_ENDONYMS[displayedLanguage]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </ListGroup>
      {isLanguageSheetOpen && (
        <LanguageSheet
          selectedLanguage={preferences.language}
          onSelect={selectLanguage}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Section>
  );
}
