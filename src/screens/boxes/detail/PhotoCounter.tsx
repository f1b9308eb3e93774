import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '../../../components/Badge';

interface Props {
  photoIndex: number;
  photoCount: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoCounter({ photoIndex, photoCount, style }: Props) {
  if (photoCount < 2) return null;
  // `photoIndex` is out of range for a moment after the last photo is removed.
  const position = Math.min(photoIndex + 1, photoCount);
  return <Badge label={`${position} / ${photoCount}`} tone="neutral" style={style} />;
}
