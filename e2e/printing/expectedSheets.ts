import type { SheetId } from '../../src/printing/sheets';
import type { Region } from './pdfReader';

const MM = 1;
const INCH = 25.4;

/**
 * The sheets' published figures, kept apart from the definitions under test: unit, label width
 * and height, columns and rows, left and top margin, horizontal and vertical pitch.
 */
const SHEET_FIGURES: Record<SheetId, number[]> = {
  avery5160: [INCH, 2.625, 1, 3, 10, 0.1875, 0.5, 2.75, 1],
  avery5163: [INCH, 4, 2, 2, 5, 0.1625, 0.5, 4.1875, 2],
  avery5164: [INCH, 4, 3.3333, 2, 3, 0.15625, 0.5, 4.1875, 3.3333],
  averyL7160: [MM, 63.99, 38.1, 3, 7, 7.48, 15.49, 66.04, 38.1],
  averyL7163: [MM, 99.1, 38.1, 2, 7, 4.67, 15.17, 101.6, 38.1],
  averyL7165: [MM, 99.06, 67.73, 2, 4, 4.67, 13.04, 101.64, 67.73],
  plainA4: [MM, 92, 88, 2, 3, 13, 16.5, 92, 88],
  plainLetter: [INCH, 3.75, 3.25, 2, 3, 0.5, 0.625, 3.75, 3.25],
};

/** Returns the region of each label of a page, row by row. */
export function listExpectedRegions(sheetId: SheetId): Region[] {
  const [unit, width, height, columnCount, rowCount, left, top, pitchX, pitchY] =
    SHEET_FIGURES[sheetId];
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    left: (left + (index % columnCount) * pitchX) * unit,
    top: (top + Math.floor(index / columnCount) * pitchY) * unit,
    width: width * unit,
    height: height * unit,
  }));
}
