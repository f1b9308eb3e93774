import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorToken } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph. The control that holds it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
