import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

interface Props {
  label: string;
  color: 'accent' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** An opaque pill that can overlap a card's edge, such as "PRO" or a trial offer. */
export function SolidBadge({ label, color, style }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <AppText
        variant="headingSmall"
        color="onAccent"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: radii.pill },
  label: { fontSize: 12, lineHeight: 15 },
});
