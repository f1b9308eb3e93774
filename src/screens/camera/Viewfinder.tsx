import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PreviewGeometry } from '../../scanning/cropRect';
import { useTheme } from '../../theme/ThemeProvider';
import { SweepLine } from './SweepLine';

const CORNER_RADIUS = 28;

interface Props {
  geometry: PreviewGeometry;
  isSweeping: boolean;
}

/** Dims the preview around a rounded square at its centre. */
export function Viewfinder({ geometry, isSweeping }: Props) {
  const { colors } = useTheme();
  const { previewSize, viewfinderSide } = geometry;
  const frameStyle = { width: viewfinderSide, height: viewfinderSide, borderColor: colors.accent };
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg {...previewSize} style={StyleSheet.absoluteFill}>
        <Path d={buildBackdropPath(geometry)} fill={colors.backdrop} fillRule="evenodd" />
      </Svg>
      <View style={[styles.frame, frameStyle]}>
        {isSweeping && <SweepLine viewfinderSide={viewfinderSide} />}
      </View>
    </View>
  );
}

/** Returns the outline of the preview, followed by that of the viewfinder as a hole. */
function buildBackdropPath({ previewSize: { width, height }, viewfinderSide }: PreviewGeometry) {
  const edge = viewfinderSide - 2 * CORNER_RADIUS;
  const buildCorner = (directionX: number, directionY: number) =>
    `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${directionX * CORNER_RADIUS} ${directionY * CORNER_RADIUS}`;
  return [
    `M0 0H${width}V${height}H0Z`,
    `M${(width - edge) / 2} ${(height - viewfinderSide) / 2}`,
    `h${edge}${buildCorner(1, 1)}v${edge}${buildCorner(-1, 1)}`,
    `h${-edge}${buildCorner(-1, -1)}v${-edge}${buildCorner(1, -1)}Z`,
  ].join('');
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  frame: { borderWidth: 3, borderRadius: CORNER_RADIUS },
});
