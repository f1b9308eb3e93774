import Svg, { Path } from 'react-native-svg';
import { BUILT_IN_ICONS, ICON_VIEW_BOX_SIZE, type BuiltInIconKey } from '../matching/builtInIcons';
import type { ColorToken } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  iconKey: BuiltInIconKey;
  size: number;
  color?: ColorToken;
}

export function LabelIcon({ iconKey, size, color = 'labelForeground' }: Props) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${ICON_VIEW_BOX_SIZE} ${ICON_VIEW_BOX_SIZE}`}>
      {BUILT_IN_ICONS[iconKey].paths.map((path) => (
        <Path key={path} d={path} fill={colors[color]} />
      ))}
    </Svg>
  );
}
