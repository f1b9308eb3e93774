import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { illustrationColors } from '../theme/palette';
import { TONE_TEXT_COLORS, type Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
}

/** An open cardboard box with `icon` rising out of it. */
export function StateIllustration({ icon, tone }: Props) {
  const { colors, tints } = useTheme();
  const scale = useIsShortScreen() ? 0.6 : 1;
  const { cardboard, cardboardShade, tape, viewfinder } = illustrationColors;
  return (
    <View aria-hidden>
      <Svg width={168 * scale} height={156 * scale} viewBox="0 0 168 156">
        <Circle cx={84} cy={44} r={40} fill={tints[tone].backgroundColor} />
        <Circle cx={26} cy={42} r={4} fill={colors.highlight} />
        <Circle cx={141} cy={24} r={5} fill={viewfinder} />
        <Circle cx={148} cy={52} r={3} fill={colors.accent} />
        <Ellipse cx={84} cy={147} rx={64} ry={7} fill={colors.surfaceRaised} />
        <Path d="M42 92 52 78h64l10 14Z" fill={cardboardShade} />
        <Path d="M40 90h88v48a10 10 0 0 1-10 10H50a10 10 0 0 1-10-10Z" fill={cardboard} />
        <Path
          d="M41 89 22 80l10-10 19 8ZM127 89l19-9-10-10-19 8Z"
          fill={tape}
          stroke={tape}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Rect x={52} y={114} width={38} height={22} rx={5} fill={colors.labelBackground} />
        <Path
          d="M59 122h24M59 129h15"
          stroke={colors.onAccent}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[styles.icon, { height: 84 * scale }]}>
        <Icon name={icon} size={40 * scale} color={TONE_TEXT_COLORS[tone]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
