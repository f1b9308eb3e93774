import type { Rectangle, Sheet } from './sheets';

export interface PositionedLabel<Label> {
  label: Label;
  /** Zero-based position on the page, row by row. */
  positionIndex: number;
}

export function getPositionCount(sheet: Sheet): number {
  return sheet.columnCount * sheet.rowCount;
}

export function getPositionBounds(sheet: Sheet, positionIndex: number): Rectangle {
  return {
    x: sheet.origin.x + (positionIndex % sheet.columnCount) * sheet.pitch.x,
    y: sheet.origin.y + Math.floor(positionIndex / sheet.columnCount) * sheet.pitch.y,
    ...sheet.labelSize,
  };
}

/** Splits `labels` into pages. The first page starts at `startIndex` and every later page at 0. */
export function paginateLabels<Label>(
  labels: readonly Label[],
  sheet: Sheet,
  startIndex: number,
): PositionedLabel<Label>[][] {
  const positionCount = getPositionCount(sheet);
  if (!Number.isInteger(startIndex) || startIndex < 0 || startIndex >= positionCount) {
    throw new RangeError(
      `startIndex is not a position: startIndex=${startIndex}, positionCount=${positionCount}`,
    );
  }

  const pages: PositionedLabel<Label>[][] = [];
  labels.forEach((label, labelIndex) => {
    const positionIndex = (startIndex + labelIndex) % positionCount;
    if (labelIndex === 0 || positionIndex === 0) pages.push([]);
    pages.at(-1)?.push({ label, positionIndex });
  });
  return pages;
}
