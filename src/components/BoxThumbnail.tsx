import { isBuiltInIconKey } from '../matching/builtInIcons';
import { radii } from '../theme/metrics';
import { TONE_TEXT_COLORS } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import type { BoxSummary } from '../types/records';
import { Icon } from './Icon';
import { LabelIcon } from './LabelIcon';
import { LABEL_METHOD_APPEARANCE } from './labelMethodAppearance';
import { StoredImage } from './StoredImage';

interface Props {
  box: Pick<BoxSummary, 'thumbnailFileName' | 'label'>;
  size: number;
}

/** The first photo of a box, or else its label's icon or a box glyph on a tinted tile. */
export function BoxThumbnail({ box: { thumbnailFileName, label }, size }: Props) {
  const tone = label ? LABEL_METHOD_APPEARANCE[label.method].tone : 'neutral';
  const { backgroundColor } = useTheme().tints[tone];
  const glyphProps = { size: size * 0.46, color: TONE_TEXT_COLORS[tone] };
  const glyph = isBuiltInIconKey(label?.iconKey) ? (
    <LabelIcon iconKey={label.iconKey} {...glyphProps} />
  ) : (
    <Icon name="cube-outline" {...glyphProps} />
  );

  return (
    <StoredImage
      fileName={thumbnailFileName}
      placeholder={glyph}
      style={{ width: size, height: size, borderRadius: radii.tile, backgroundColor }}
    />
  );
}
