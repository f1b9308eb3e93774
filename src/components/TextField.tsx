import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useStyles, useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../theme/typography';
import { FieldError } from './FieldError';
import { createInputStyles } from './inputStyles';
import { Section } from './Section';

interface Props extends TextInputProps {
  label: string;
  /** A count or a hint, at the end of the label line. */
  detail?: string;
  errorMessage?: string;
  /** Required inside a bottom sheet, which then moves with the keyboard. */
  isInSheet?: boolean;
  /** Rendered under the input and its error, for suggestions. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  detail,
  errorMessage,
  isInSheet,
  children,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  return (
    <Section title={label} detail={detail}>
      <Input
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.frame,
          styles.text,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {children}
    </Section>
  );
}
