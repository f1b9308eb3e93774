import type { Size } from '../types/size';

// All lengths in src/printing are PostScript points (1/72 inch), from the top left corner.

export interface Rectangle extends Size {
  x: number;
  y: number;
}

export type PaperId = 'a4' | 'letter';

export const PAPER_SIZES: Record<PaperId, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const SHEET_IDS = [
  'plainA4',
  'averyL7160',
  'averyL7163',
  'averyL7165',
  'plainLetter',
  'avery5160',
  'avery5163',
  'avery5164',
] as const;

export type SheetId = (typeof SHEET_IDS)[number];

export interface Sheet {
  paperId: PaperId;
  /** The name on the packet, or null for plain paper, which gets crop marks. */
  productName: string | null;
  columnCount: number;
  rowCount: number;
  labelSize: Size;
  /** Top left corner of the first label. */
  origin: { x: number; y: number };
  /** Distance between the top left corners of adjacent labels. */
  pitch: { x: number; y: number };
}

export const INCH = 72;
export const MM = INCH / 25.4;

/**
 * The Avery figures are from the glabels-qt templates, except the horizontal figures of 5160
 * (Homebox) and L7163 (Snipe-IT).
 */
export const SHEETS: Record<SheetId, Sheet> = {
  plainA4: {
    paperId: 'a4',
    productName: null,
    columnCount: 2,
    rowCount: 3,
    labelSize: { width: 92 * MM, height: 88 * MM },
    origin: { x: 13 * MM, y: 16.5 * MM },
    pitch: { x: 92 * MM, y: 88 * MM },
  },
  averyL7160: {
    paperId: 'a4',
    productName: 'Avery L7160',
    columnCount: 3,
    rowCount: 7,
    labelSize: { width: 63.99 * MM, height: 38.1 * MM },
    origin: { x: 7.48 * MM, y: 15.49 * MM },
    pitch: { x: 66.04 * MM, y: 38.1 * MM },
  },
  averyL7163: {
    paperId: 'a4',
    productName: 'Avery L7163',
    columnCount: 2,
    rowCount: 7,
    labelSize: { width: 99.1 * MM, height: 38.1 * MM },
    origin: { x: 4.67 * MM, y: 15.17 * MM },
    pitch: { x: 101.6 * MM, y: 38.1 * MM },
  },
  averyL7165: {
    paperId: 'a4',
    productName: 'Avery L7165',
    columnCount: 2,
    rowCount: 4,
    labelSize: { width: 99.06 * MM, height: 67.73 * MM },
    origin: { x: 4.67 * MM, y: 13.04 * MM },
    pitch: { x: 101.64 * MM, y: 67.73 * MM },
  },
  plainLetter: {
    paperId: 'letter',
    productName: null,
    columnCount: 2,
    rowCount: 3,
    labelSize: { width: 3.75 * INCH, height: 3.25 * INCH },
    origin: { x: 0.5 * INCH, y: 0.625 * INCH },
    pitch: { x: 3.75 * INCH, y: 3.25 * INCH },
  },
  avery5160: {
    paperId: 'letter',
    productName: 'Avery 5160',
    columnCount: 3,
    rowCount: 10,
    labelSize: { width: 2.625 * INCH, height: 1 * INCH },
    origin: { x: 0.1875 * INCH, y: 0.5 * INCH },
    pitch: { x: 2.75 * INCH, y: 1 * INCH },
  },
  avery5163: {
    paperId: 'letter',
    productName: 'Avery 5163',
    columnCount: 2,
    rowCount: 5,
    labelSize: { width: 4 * INCH, height: 2 * INCH },
    origin: { x: 0.1625 * INCH, y: 0.5 * INCH },
    pitch: { x: 4.1875 * INCH, y: 2 * INCH },
  },
  avery5164: {
    paperId: 'letter',
    productName: 'Avery 5164',
    columnCount: 2,
    rowCount: 3,
    labelSize: { width: 4 * INCH, height: 3.3333 * INCH },
    origin: { x: 0.15625 * INCH, y: 0.5 * INCH },
    pitch: { x: 4.1875 * INCH, y: 3.3333 * INCH },
  },
};

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionPaperId(regionCode: string | null): PaperId {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

export function getPlainSheetId(paperId: PaperId): SheetId {
  return paperId === 'letter' ? 'plainLetter' : 'plainA4';
}
