import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** True when few lines of text fit: on a small phone, or at a large system text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_TALL_SCREEN_HEIGHT;
}
