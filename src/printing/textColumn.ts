import { formatAsSingleLine } from '../utils/formatAsSingleLine';
import type { Rectangle } from './sheets';
import {
  fitText,
  getBlockHeight,
  LINE_HEIGHT_EM,
  truncateText,
  type TextBlock,
} from './textFitting';

/** Distance from the top of a line to its baseline. */
const BASELINE_OFFSET_EM = 0.94;

/** In multiples of the detail font size. `bandHeight` includes the space above and below. */
const DIVIDER_EM = { width: 2.6, thickness: 0.2, bandHeight: 1.1 };
const SUBTITLE_FONT_SCALE = 1.3;

/** The fractions of the column's height that the subtitle, and a title with details, may take. */
const MAX_SUBTITLE_HEIGHT_FRACTION = 0.28;
const MAX_TITLE_HEIGHT_FRACTION = 0.7;

export interface TextLine {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  fontWeight: 'bold' | 'normal';
  textAnchor: 'start' | 'middle';
}

export interface TextColumn {
  lines: TextLine[];
  /** A short rule under the title, when more text follows. */
  divider: Rectangle | null;
}

/** `title` and `subtitle` shrink until they fit whole; `details` is truncated to the rest. */
interface ColumnContent {
  title: string;
  subtitle: string;
  details: string;
}

interface ColumnStyle {
  bounds: Rectangle;
  textAnchor: TextLine['textAnchor'];
  maxTitleFontSize: number;
  detailFontSize: number;
  maxDetailLineCount: number;
}

/** Positions the lines of `content`, centred vertically in `style.bounds`. */
export function layoutTextColumn(content: ColumnContent, style: ColumnStyle): TextColumn {
  const { bounds, textAnchor, detailFontSize } = style;
  const { title, subtitle, details } = fitBlocks(content, style);

  const lowerHeight = getBlockHeight(subtitle) + getBlockHeight(details);
  const bandHeight = lowerHeight > 0 ? DIVIDER_EM.bandHeight * detailFontSize : 0;
  const titleTop =
    bounds.y + (bounds.height - getBlockHeight(title) - bandHeight - lowerHeight) / 2;
  const subtitleTop = titleTop + getBlockHeight(title) + bandHeight;
  const x = textAnchor === 'middle' ? bounds.x + bounds.width / 2 : bounds.x;

  const positionLines = (block: TextBlock, top: number, fontWeight: TextLine['fontWeight']) =>
    block.lines.map((text, lineIndex) => {
      const y = top + (lineIndex * LINE_HEIGHT_EM + BASELINE_OFFSET_EM) * block.fontSize;
      return { text, x, y, fontSize: block.fontSize, fontWeight, textAnchor };
    });

  const width = DIVIDER_EM.width * detailFontSize;
  const height = DIVIDER_EM.thickness * detailFontSize;
  const divider = {
    x: textAnchor === 'middle' ? x - width / 2 : x,
    y: subtitleTop - (bandHeight + height) / 2,
    width,
    height,
  };

  return {
    lines: [
      ...positionLines(title, titleTop, 'bold'),
      ...positionLines(subtitle, subtitleTop, 'bold'),
      ...positionLines(details, subtitleTop + getBlockHeight(subtitle), 'normal'),
    ],
    divider: lowerHeight > 0 ? divider : null,
  };
}

function fitBlocks(content: ColumnContent, style: ColumnStyle) {
  const { bounds, maxTitleFontSize, detailFontSize, maxDetailLineCount } = style;
  const { width, height } = bounds;

  const subtitle = fitText(
    content.subtitle,
    { width, height: MAX_SUBTITLE_HEIGHT_FRACTION * height },
    SUBTITLE_FONT_SCALE * detailFontSize,
  );
  const freeHeight = height - getBlockHeight(subtitle) - DIVIDER_EM.bandHeight * detailFontSize;

  const maxTitleHeight = content.details
    ? Math.min(freeHeight, MAX_TITLE_HEIGHT_FRACTION * height)
    : freeHeight;
  const title = fitText(content.title, { width, height: maxTitleHeight }, maxTitleFontSize);

  const detailsHeight = Math.min(
    freeHeight - getBlockHeight(title),
    (maxDetailLineCount + 0.5) * detailFontSize * LINE_HEIGHT_EM,
  );
  const detailsText = formatAsSingleLine(content.details);
  const details = truncateText(detailsText, { width, height: detailsHeight }, detailFontSize);
  return { title, subtitle, details };
}
