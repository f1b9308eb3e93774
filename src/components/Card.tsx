import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import type { Theme, Tone } from '../theme/theme';
import { useStyles, useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  tone?: Tone;
  /** Makes the card a control. */
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({ tone, onPress, onLongPress, style, ...viewProps }: Props) {
  const { tints } = useTheme();
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, tone && tints[tone], style];

  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return <Touchable onPress={onPress} onLongPress={onLongPress} style={cardStyle} {...viewProps} />;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      padding: spacing.card,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
}
