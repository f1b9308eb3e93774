import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { createInputStyles } from '../../components/inputStyles';
import { useStyles, useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../../theme/typography';

interface Props {
  value: string;
  errorMessage: string | undefined;
  onChange: (value: string) => void;
}

export function SearchInput({ value, errorMessage, onChange }: Props) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const inputStyles = useStyles(createInputStyles);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearInput() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          errorMessage !== undefined && inputStyles.invalid,
          styles.frame,
        ]}
      >
        <Icon name="search-outline" size={20} color="textMuted" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.inputLabel')}
          value={value}
          placeholder={t('search.placeholder')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyles.text, styles.input]}
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('search.clear')}
            variant="plain"
            color="textMuted"
            onPress={clearInput}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingRight: 2 },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingLeft: 10 },
});
