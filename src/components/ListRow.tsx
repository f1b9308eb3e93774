import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: 'danger' | 'accentText';
  /** The current setting, shown before `trailing`. */
  value?: string;
  /** Defaults to a chevron on a pressable row without `color`. */
  trailing?: ReactNode;
  /** Further presses are ignored while a returned promise is pending. */
  onPress?: () => unknown;
  isDisabled?: boolean;
}

/** A row of a `ListGroup` or a `Sheet`. */
export function ListRow({
  title,
  subtitle,
  icon,
  color,
  value,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: Props) {
  const handlePress = useExclusiveAction(() => onPress?.());
  const hasChevron = trailing === undefined && onPress !== undefined && color === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={21} color={color ?? 'textMuted'} />}
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="mono" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="bodySmall" color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => void handlePress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 7 },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
