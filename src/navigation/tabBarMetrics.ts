import type { ViewStyle } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';

const TAB_BAR_HEIGHT = 64;
const TAB_BAR_MARGIN = 16;

/** Returns the position and size of the tab bar, which a toolbar that replaces it shares. */
export function useTabBarFrame(): ViewStyle {
  const bottom = useBottomInset();
  return {
    position: 'absolute',
    left: TAB_BAR_MARGIN,
    right: TAB_BAR_MARGIN,
    bottom,
    height: TAB_BAR_HEIGHT,
  };
}

/** Returns the distance from the bottom screen edge at which content clears the tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + TAB_BAR_MARGIN;
}
