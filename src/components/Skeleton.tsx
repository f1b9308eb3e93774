import { View, type DimensionValue } from 'react-native';
import { radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  height: number;
  width?: DimensionValue;
}

/** A placeholder with the size of the content that is loading. */
export function Skeleton({ height, width }: Props) {
  const backgroundColor = useTheme().colors.surfaceRaised;
  return <View style={{ height, width, borderRadius: radii.card, backgroundColor }} />;
}
