import { useBottomInset } from '../hooks/useBottomInset';

export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_MARGIN = 16;

/** Returns the distance from the bottom screen edge at which content clears the tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + TAB_BAR_MARGIN;
}
