import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { MIN_TOUCH_TARGET_SIZE, radii } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import type { Theme } from '../theme/theme';
import { useStyles, useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  highlight: 'onAccent',
  danger: 'onPrimary',
  outline: 'text',
  dangerOutline: 'danger',
  text: 'accentText',
} satisfies Record<string, ColorToken>;

interface Props {
  label: string;
  /** Further presses are ignored while a returned promise is pending. */
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const handlePress = useExclusiveAction(onPress);
  const contentColor = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void handlePress()}
      style={[styles.button, styles[variant], isLoading && styles.loading, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <AppText variant="heading" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles({ colors, tints }: Theme) {
  return StyleSheet.create({
    button: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 20,
      paddingVertical: 6,
      borderRadius: radii.pill,
    },
    label: { flexShrink: 1 },
    loading: { opacity: 0.8 },
    primary: { backgroundColor: colors.primary },
    highlight: { backgroundColor: colors.highlight },
    danger: { backgroundColor: colors.dangerFill },
    outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    dangerOutline: { borderWidth: 1, borderColor: tints.danger.borderColor },
    text: { minHeight: MIN_TOUCH_TARGET_SIZE, paddingHorizontal: 10 },
  });
}
