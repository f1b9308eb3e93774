import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/ThemeProvider';

interface Props {
  /** The accessible name. */
  label: string;
  isBusy: boolean;
  /** Null until the camera is ready. */
  onPress: (() => Promise<void>) | null;
}

export function ShutterButton({ label, isBusy, onPress }: Props) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const handlePress = useExclusiveAction(() => onPress?.());
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || !onPress}
      onPress={() => void handlePress()}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    ring: {
      width: 72,
      height: 72,
      padding: 4,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.text,
    },
    disc: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
}
