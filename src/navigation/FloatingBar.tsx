import type { ReactNode } from 'react';
import { Platform, StyleSheet, type AccessibilityProps } from 'react-native';
import { EdgeFade } from '../components/EdgeFade';
import { FrostedPill } from '../components/FrostedPill';
import { useBottomInset } from '../hooks/useBottomInset';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from './tabBarMetrics';

interface Props {
  role: 'tablist' | 'toolbar';
  /** Fades out the content that scrolls below the bar. */
  hasFade?: boolean;
  children: ReactNode;
}

/** The frame of the tab bar, and of a toolbar that replaces it. */
export function FloatingBar({ role, hasFade = true, children }: Props) {
  const bottom = useBottomInset();
  // iOS maps `tablist` to no trait, and `role` overrides `accessibilityRole`.
  const roleProps: AccessibilityProps =
    Platform.OS === 'ios' && role === 'tablist' ? { accessibilityRole: 'tabbar' } : { role };

  return (
    <>
      {hasFade && (
        <EdgeFade edge="bottom" height={bottom + TAB_BAR_HEIGHT / 2} solidHeight={bottom} />
      )}
      <FrostedPill {...roleProps} style={[styles.bar, { bottom }]}>
        {children}
      </FrostedPill>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: TAB_BAR_MARGIN,
    right: TAB_BAR_MARGIN,
    height: TAB_BAR_HEIGHT,
  },
});
