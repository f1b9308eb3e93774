import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  edge: 'top' | 'bottom';
  height: number;
  /** The part of `height`, from the edge, that stays at `maxOpacity`. */
  solidHeight?: number;
  maxOpacity?: number;
}

/** Fades content into the background at one edge of its parent, behind a system bar. */
export function EdgeFade({ edge, height, solidHeight = 0, maxOpacity = 1 }: Props) {
  const { background } = useTheme().colors;
  const gradientId = useId();
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <View style={[styles.fade, { [edge]: 0 }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={edgeY} x2={0} y2={1 - edgeY}>
            <Stop
              offset={solidHeight && solidHeight / height}
              stopColor={background}
              stopOpacity={maxOpacity}
            />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
