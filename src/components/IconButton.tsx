import { StyleSheet } from 'react-native';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { MIN_TOUCH_TARGET_SIZE, radii } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** Further presses are ignored while a returned promise is pending. */
  onPress: () => unknown;
  color?: ColorToken;
  variant?: 'outline' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'outline',
  isDisabled,
}: Props) {
  const styles = useStyles(createStyles);
  const handlePress = useExclusiveAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void handlePress()}
      style={[styles.button, variant === 'outline' && styles.outline]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    button: {
      width: MIN_TOUCH_TARGET_SIZE,
      height: MIN_TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  });
}
