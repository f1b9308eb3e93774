import { Switch } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: Props) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={colors.onPrimary}
      trackColor={{ true: colors.accent, false: colors.textMuted }}
    />
  );
}
