import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { applyOpacity } from '../theme/palette';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';

// These replace the library's background and handle, which carry untranslated accessibility labels.

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: 10,
      marginBottom: 4,
      borderRadius: radii.pill,
      backgroundColor: applyOpacity(colors.textMuted, 0.5),
    },
  });
}
