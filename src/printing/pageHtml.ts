import type { PrintableLabel } from '../types/printableLabel';
import { layoutLabel, type LabelLayout } from './labelLayout';
import { getPositionBounds, type PositionedLabel } from './pagination';
import { PAPER_SIZES, type Rectangle, type Sheet } from './sheets';
import type { TextLine } from './textColumn';
import { LABEL_FONT_FAMILY } from './textMetrics';

/** Content as tall as the paper can round up and add a blank page. */
const PAGE_HEIGHT_TOLERANCE = 4;
const CROP_MARK_LENGTH = 8;

type Attributes = Record<string, string | number>;

/** Returns one page as a `<section>` that holds an SVG drawing in points. */
export function renderPageHtml(labels: PositionedLabel<PrintableLabel>[], sheet: Sheet): string {
  const content = labels.map(({ label, positionIndex }) => {
    const bounds = getPositionBounds(sheet, positionIndex);
    const cropMarks = sheet.productName === null ? renderCropMarks(bounds) : '';
    // A nested <svg> clips its content, so no glyph can reach the next label.
    return cropMarks + renderElement('svg', { ...bounds }, renderLabel(layoutLabel(label, bounds)));
  });

  const { width, height: paperHeight } = PAPER_SIZES[sheet.paperId];
  const height = paperHeight - PAGE_HEIGHT_TOLERANCE;
  const attributes = {
    width: `${width}pt`,
    height: `${height}pt`,
    viewBox: `0 0 ${width} ${height}`,
    'font-family': LABEL_FONT_FAMILY,
    'text-rendering': 'geometricPrecision',
  };
  return `<section>${renderElement('svg', attributes, content.join(''))}</section>`;
}

function renderLabel({ graphic, divider, lines }: LabelLayout): string {
  const elements = lines.map(renderTextLine);
  if (divider) elements.push(renderElement('rect', { ...divider, rx: divider.height / 2 }));
  if (graphic) {
    const { x, y, size, viewBoxSize, paths } = graphic;
    const viewBox = `0 0 ${viewBoxSize} ${viewBoxSize}`;
    const content = paths.map((path) => renderElement('path', { d: path })).join('');
    elements.push(renderElement('svg', { x, y, width: size, height: size, viewBox }, content));
  }
  return elements.join('');
}

function renderTextLine({ text, x, y, fontSize, fontWeight, textAnchor }: TextLine): string {
  return renderElement(
    'text',
    { x, y, 'font-size': fontSize, 'font-weight': fontWeight, 'text-anchor': textAnchor },
    escapeHtml(text),
  );
}

/** Draws a cross at each corner. A full outline would break visual matching of an icon. */
function renderCropMarks({ x, y, width, height }: Rectangle): string {
  const half = CROP_MARK_LENGTH / 2;
  const cross = `m-${half} 0h${CROP_MARK_LENGTH}m-${half} -${half}v${CROP_MARK_LENGTH}`;
  const crosses = [x, x + width].flatMap((cornerX) =>
    [y, y + height].map((cornerY) => `M${formatValue(cornerX)} ${formatValue(cornerY)}${cross}`),
  );
  return renderElement('path', { d: crosses.join(''), stroke: 'gray', 'stroke-width': 0.4 });
}

/** `attributes` are not escaped and must hold no user text. */
function renderElement(tagName: string, attributes: Attributes, content = ''): string {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => `${name}="${formatValue(value)}"`,
  );
  return `<${tagName} ${pairs.join(' ')}>${content}</${tagName}>`;
}

function formatValue(value: string | number): string {
  return typeof value === 'number' ? String(Math.round(value * 100) / 100) : value;
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
