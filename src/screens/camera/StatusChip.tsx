import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useStyles, useTheme } from '../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

interface Props {
  label: string;
  isBusy?: boolean;
}

export function StatusChip({ label, isBusy }: Props) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.chip}>
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      ) : (
        <View style={styles.dot} />
      )}
      <AppText variant="mono" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    chip: {
      minHeight: 32,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 14,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.accent },
    label: { flexShrink: 1, textTransform: 'uppercase' },
  });
}
