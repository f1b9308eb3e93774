import { createCanvas } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist';

export const POINTS_PER_MM = 72 / 25.4;
export const PIXELS_PER_MM = 8;

/** In millimetres from the top left corner of the page. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

export async function readPdfPages(bytes: Uint8Array): Promise<PDFPageProxy[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, pageIndex) => pdf.getPage(pageIndex + 1)),
  );
}

/** Returns each run of selectable text with its region. */
export async function readTextRuns(page: PDFPageProxy): Promise<(Region & { text: string })[]> {
  const pageHeight = page.getViewport({ scale: 1 }).height;
  const { items } = await page.getTextContent({ disableNormalization: true });
  return items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim() !== '')
    .map(({ str, transform: [, , , , x, baselineY], width, height }) => ({
      text: str,
      left: x / POINTS_PER_MM,
      top: (pageHeight - baselineY - height) / POINTS_PER_MM,
      width: width / POINTS_PER_MM,
      height: height / POINTS_PER_MM,
    }));
}

export async function renderRegionPng(page: PDFPageProxy, region: Region): Promise<Buffer> {
  const canvas = createCanvas(region.width * PIXELS_PER_MM, region.height * PIXELS_PER_MM);
  const viewport = page.getViewport({
    scale: PIXELS_PER_MM / POINTS_PER_MM,
    offsetX: -region.left * PIXELS_PER_MM,
    offsetY: -region.top * PIXELS_PER_MM,
  });
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  // The asynchronous encode() can use a freed canvas: Brooooooklyn/canvas#1314.
  return canvas.toBuffer('image/png');
}
