import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { radii } from '../theme/metrics';
import { applyOpacity } from '../theme/palette';
import type { Theme } from '../theme/theme';
import { useStyles, useTheme } from '../theme/ThemeProvider';

// Android's BlurView is only translucent, so the overlay has to mask the content behind it.
const OVERLAY_OPACITY = Platform.OS === 'android' ? 0.96 : 0.86;

/** The blurred capsule behind the tab bar and floating toolbars. Children are laid out in a row. */
export function FrostedPill({ style, children, ...viewProps }: ViewProps) {
  const { colorScheme } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.pill, style]} {...viewProps}>
      <BlurView intensity={60} tint={colorScheme} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]} />
      {children}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    pill: {
      flexDirection: 'row',
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      overflow: 'hidden',
    },
    overlay: { backgroundColor: applyOpacity(colors.surface, OVERLAY_OPACITY) },
  });
}
