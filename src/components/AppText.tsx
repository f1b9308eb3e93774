import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
