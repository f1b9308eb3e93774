import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { LANGUAGE_ENDONYMS, type LanguagePreference, LANGUAGES } from '../../i18n/languages';

interface Props {
  selectedLanguage: LanguagePreference;
  onSelect: (language: LanguagePreference) => void;
  onClose: () => void;
}

export function LanguageSheet({ selectedLanguage, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const title = t('settings.appearance.language');
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <OptionRow
          title={t('settings.appearance.deviceLanguage')}
          isSelected={selectedLanguage === 'system'}
          onPress={() => onSelect('system')}
        />
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            title={LANGUAGE_ENDONYMS[language]}
            isSelected={selectedLanguage === language}
            onPress={() => onSelect(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}
