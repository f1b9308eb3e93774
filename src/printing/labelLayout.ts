import { normalizeLabelText } from '../matching/textMatch';
import type { LabelArtwork, PrintableLabel } from '../types/printableLabel';
import type { Size } from '../types/size';
import type { Rectangle } from './sheets';
import { layoutTextColumn, type TextColumn } from './textColumn';
import { createQrCodeGraphic, getIconGraphic, type VectorGraphic } from './vectorGraphics';

/** From this width-to-height ratio on, the graphic stands beside the text instead of above it. */
const MIN_SIDE_BY_SIDE_ASPECT_RATIO = 1.6;

/**
 * The fraction of its square area that a graphic fills. A QR code includes its quiet zone. An
 * icon needs a margin, because visual matching merges nearby ink into its shape.
 */
const GRAPHIC_SCALES = { qr: 0.96, icon: 0.6 };

/** Everything to draw, relative to the top left corner of the label. */
export interface LabelLayout extends TextColumn {
  graphic: (VectorGraphic & { x: number; y: number; size: number }) | null;
}

export function layoutLabel(label: PrintableLabel, size: Size): LabelLayout {
  const { artwork } = label;
  return artwork.kind === 'text'
    ? layoutTextLabel(artwork.text, label, size)
    : layoutGraphicLabel(artwork, label, size);
}

function layoutTextLabel(text: string, label: PrintableLabel, size: Size): LabelLayout {
  const repeatsName = normalizeLabelText(text) === normalizeLabelText(label.boxName);
  const column = layoutTextColumn(
    { title: text, subtitle: repeatsName ? '' : label.boxName, details: label.description },
    {
      bounds: getPaddedBounds(size),
      textAnchor: 'middle',
      maxTitleFontSize: Math.min(0.32 * size.height, 52),
      detailFontSize: getDetailFontSize(size),
      maxDetailLineCount: 2,
    },
  );
  return { graphic: null, ...column };
}

function layoutGraphicLabel(
  artwork: Exclude<LabelArtwork, { kind: 'text' }>,
  label: PrintableLabel,
  size: Size,
): LabelLayout {
  const isSideBySide = size.width / size.height >= MIN_SIDE_BY_SIDE_ASPECT_RATIO;
  const { graphicArea, textArea } = isSideBySide ? splitHorizontally(size) : splitVertically(size);

  const graphic =
    artwork.kind === 'qr' ? createQrCodeGraphic(artwork.payload) : getIconGraphic(artwork.iconKey);
  const graphicSize = graphicArea.width * GRAPHIC_SCALES[artwork.kind];
  const margin = (graphicArea.width - graphicSize) / 2;

  const column = layoutTextColumn(
    { title: label.boxName, subtitle: '', details: label.description },
    {
      bounds: textArea,
      textAnchor: isSideBySide ? 'start' : 'middle',
      maxTitleFontSize: isSideBySide
        ? Math.min(0.19 * size.height, 0.17 * textArea.width)
        : 0.11 * size.height,
      detailFontSize: getDetailFontSize(size),
      maxDetailLineCount: isSideBySide ? 3 : 2,
    },
  );
  return {
    graphic: {
      ...graphic,
      x: graphicArea.x + margin,
      y: graphicArea.y + margin,
      size: graphicSize,
    },
    ...column,
  };
}

function splitHorizontally(size: Size) {
  const padded = getPaddedBounds(size);
  const side = Math.min(size.height, 0.44 * size.width);
  return {
    graphicArea: { x: 0, y: (size.height - side) / 2, width: side, height: side },
    textArea: { ...padded, x: side, width: padded.x + padded.width - side },
  };
}

function splitVertically(size: Size) {
  const padded = getPaddedBounds(size);
  const side = 0.6 * size.height;
  const top = 0.02 * size.height;
  return {
    graphicArea: { x: (size.width - side) / 2, y: top, width: side, height: side },
    textArea: { ...padded, y: top + side, height: padded.y + padded.height - top - side },
  };
}

/** The padding absorbs a printer's feed error. */
function getPaddedBounds({ width, height }: Size): Rectangle {
  const padding = 4 + 0.04 * height;
  return { x: padding, y: padding, width: width - 2 * padding, height: height - 2 * padding };
}

function getDetailFontSize({ height }: Size): number {
  return 5.5 + 0.022 * height;
}
