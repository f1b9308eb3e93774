import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { illustrationColors } from '../../../theme/palette';
import { useTheme } from '../../../theme/ThemeProvider';

interface Props {
  height: number;
}

/** Three stacked boxes, one for each label method. */
export function WelcomeIllustration({ height }: Props) {
  const { colors } = useTheme();
  const { cardboard, tape, lid, viewfinder } = illustrationColors;
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 200 182">
      <Ellipse cx={100} cy={171} rx={97} ry={9} fill={colors.surfaceRaised} />

      <Rect x={6} y={94} width={92} height={75} rx={10} fill={cardboard} />
      <Rect x={42} y={94} width={20} height={23} fill={tape} />
      <Rect x={20} y={132} width={41} height={23} rx={5} fill={colors.labelBackground} />
      <Path
        d="M28 140h25M28 148h16"
        stroke={colors.onAccent}
        strokeWidth={3}
        strokeLinecap="round"
      />

      <Rect x={104} y={102} width={88} height={67} rx={10} fill={colors.accent} />
      <Rect x={100} y={98} width={96} height={17} rx={7} fill={lid} />
      <Path
        d="m148 124 5 10.5 11.5 1.5-8.4 8 2.1 11.4-10.2-5.6-10.2 5.6 2.1-11.4-8.4-8 11.5-1.5Z"
        fill={colors.labelBackground}
      />

      <G transform="rotate(-6 95 59)">
        <Rect x={53} y={26} width={84} height={66} rx={10} fill={colors.highlight} />
        <Rect x={78} y={42} width={34} height={34} rx={6} fill={colors.labelBackground} />
        <Path
          d="M84 48h9v9h-9ZM97 48h9v9h-9ZM84 61h9v9h-9ZM97 61h4v4h-4ZM101 65h5v5h-5Z"
          fill={colors.onAccent}
        />
      </G>
      <Path
        d="M36 36V21q0-11 11-11h14M128 6h14q11 0 11 11v15"
        fill="none"
        stroke={viewfinder}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
