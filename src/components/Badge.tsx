import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../theme/metrics';
import { TONE_TEXT_COLORS, type Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A tinted pill that classifies its row, such as a matched field or a score. */
export function Badge({ label, tone, style }: Props) {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, tints[tone], style]}>
      <AppText
        variant="mono"
        color={TONE_TEXT_COLORS[tone]}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill, borderWidth: 1 },
});
