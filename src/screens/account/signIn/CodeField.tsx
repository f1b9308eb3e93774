import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { createInputStyles } from '../../../components/inputStyles';
import { Section } from '../../../components/Section';
import { useStyles, useTheme } from '../../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { CODE_LENGTH, extractCodeDigits } from './signInInput';

interface Props {
  code: string;
  errorMessage: string | undefined;
  onChange: (code: string) => void;
}

/** One invisible input covers the digit cells, so that autofill and paste fill them all. */
export function CodeField({ code, errorMessage, onChange }: Props) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const inputStyles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Section title={t('sync.code.label')}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.frame,
                styles.cell,
                isFocused && index === code.length && [inputStyles.focused, styles.activeCell],
                errorMessage !== undefined && inputStyles.invalid,
              ]}
            >
              <AppText variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('sync.code.label')}
          value={code}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          onChangeText={(text) => onChange(extractCodeDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={errorMessage} />
      <AppText variant="caption" color="textMuted">
        {t('sync.code.hint')}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  activeCell: { borderWidth: 2 },
  // iOS sends no touches to a view at opacity 0.01 or less. Tiny text puts each tap at its end.
  input: { opacity: 0.02, fontSize: 1, color: 'transparent' },
});
