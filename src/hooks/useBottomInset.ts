import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_INSET = 16;
const SYSTEM_BAR_GAP = 4;

/** Returns the distance that bottom-pinned controls keep from the bottom screen edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_GAP, MIN_BOTTOM_INSET);
}
