import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, radii } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shown after `label`, and never truncated. */
  countText?: string;
  /** Set for one option of a filter. Leave undefined for an action. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, countText, isSelected }: Props) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={countText === undefined ? label : `${label} ${countText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="mono" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {countText !== undefined && (
          <AppText variant="mono" color={isSelected ? color : 'textMuted'} style={styles.count}>
            {countText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function createStyles({ colors, tints }: Theme) {
  return StyleSheet.create({
    target: { minHeight: MIN_TOUCH_TARGET_SIZE, justifyContent: 'center' },
    chip: {
      minHeight: 36,
      minWidth: MIN_TOUCH_TARGET_SIZE,
      maxWidth: 240,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 13,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: tints.accent,
    label: { flexShrink: 1 },
    count: { flexShrink: 0 },
  });
}
