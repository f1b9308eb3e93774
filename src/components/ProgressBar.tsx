import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props) {
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="mono" color="textMuted">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { gap: 6 },
    track: {
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
      overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  });
}
