import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTabBarClearance } from '../../navigation/tabBarMetrics';
import { spacing } from '../../theme/metrics';

interface Props {
  children: ReactNode;
}

/** Lays out a state without results near the input, so that the keyboard does not cover it. */
export function SearchStatus({ children }: Props) {
  const paddingBottom = useTabBarClearance();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
});
