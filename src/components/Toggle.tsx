import { StyleSheet, Switch } from 'react-native';
import { applyOpacity } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Switch
      // The native Switch ignores `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      thumbColor={colors.onPrimary}
      trackColor={{ true: colors.accent, false: applyOpacity(colors.textMuted, 0.45) }}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS the default is `flex-start`, which overrides the alignment of the row.
  toggle: { alignSelf: 'center' },
});
