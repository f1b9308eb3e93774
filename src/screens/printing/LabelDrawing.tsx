import { memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { layoutLabel } from '../../printing/labelLayout';
import { LABEL_FONT_FAMILY } from '../../printing/textMetrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { PrintableLabel } from '../../types/printableLabel';
import type { Size } from '../../types/size';

interface Props {
  label: PrintableLabel;
  /** The printed size. The drawing scales to fill its parent. */
  size: Size;
}

/** A label with the layout that it has in print. */
export const LabelDrawing = memo(function LabelDrawing({ label, size }: Props) {
  const { colors } = useTheme();
  const { graphic, divider, lines } = layoutLabel(label, size);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
      <G fill={colors.labelForeground}>
        {graphic && (
          <G
            transform={`translate(${graphic.x} ${graphic.y}) scale(${graphic.size / graphic.viewBoxSize})`}
          >
            {graphic.paths.map((path) => (
              <Path key={path} d={path} />
            ))}
          </G>
        )}
        {divider && <Rect {...divider} />}
        {lines.map(({ text, ...attributes }) => (
          <Text key={attributes.y} fontFamily={LABEL_FONT_FAMILY} {...attributes}>
            {text}
          </Text>
        ))}
      </G>
    </Svg>
  );
});
