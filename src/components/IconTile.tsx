import { StyleSheet, View } from 'react-native';
import { TONE_TEXT_COLORS, type Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
  size?: number;
}

/** A decorative icon on a tinted rounded square. */
export function IconTile({ icon, tone, size = 44 }: Props) {
  const { backgroundColor } = useTheme().tints[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONE_TEXT_COLORS[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
