import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';

interface Props {
  children: ReactNode;
}

/** A row of chips that scrolls from edge to edge. Its parent must have the screen margin. */
export function ChipRow({ children }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { gap: 8, paddingHorizontal: spacing.screen },
});
