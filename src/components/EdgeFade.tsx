import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  edge: 'top' | 'bottom';
  height: number;
  maxOpacity?: number;
}

/** Fades content into the background at one edge of its parent, behind a system bar. */
export function EdgeFade({ edge, height, maxOpacity = 1 }: Props) {
  const { background } = useTheme().colors;
  const gradientId = useId();
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <View style={[styles.fade, { [edge]: 0 }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={edgeY} x2={0} y2={1 - edgeY}>
            <Stop offset={0} stopColor={background} stopOpacity={maxOpacity} />
            <Stop offset={0.6} stopColor={background} stopOpacity={maxOpacity ** 2} />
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
