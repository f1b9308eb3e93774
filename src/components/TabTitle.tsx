import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

interface Props {
  title: string;
}

/** The large heading of a tab screen. It applies the screen margin itself. */
export function TabTitle({ title }: Props) {
  return (
    <AppText
      role="heading"
      variant="display"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.screen, paddingTop: 12, paddingBottom: 8 },
});
