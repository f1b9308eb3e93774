import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { BUILT_IN_ICON_KEYS } from '../src/matching/builtInIcons';
import { createQrPayload } from '../src/matching/qrPayload';
import { renderLabelDocument } from '../src/printing/labelDocument';
import { layoutLabel } from '../src/printing/labelLayout';
import { SHEET_IDS, SHEETS, type SheetId } from '../src/printing/sheets';
import type { LabelArtwork, PrintableLabel } from '../src/types/printableLabel';
import { listExpectedRegions } from './printing/expectedSheets';
import { detectQrCodes, findIconKeys } from './printing/labelReader';
import {
  PIXELS_PER_MM,
  POINTS_PER_MM,
  readPdfPages,
  readTextRuns,
  renderRegionPng,
  type Region,
} from './printing/pdfReader';
import { expect, test } from './support/test';

const MAX_POSITION_ERROR_MM = 0.5;
const UNUSUAL_NAMES = ['<b>&', '邮箱', '🎄', 'W'.repeat(60), '邮'.repeat(60), 'Ж'.repeat(60)];

function createPayload(index: number): string {
  const digest = createHash('md5').update(String(index)).digest('hex');
  return createQrPayload(digest.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'));
}

function buildLabel(artwork: LabelArtwork): PrintableLabel {
  return { artwork, boxName: 'Camping gear', description: 'Tent, stove, two sleeping bags, tarp' };
}

function buildQrLabels(labelCount: number): PrintableLabel[] {
  return Array.from({ length: labelCount }, (_, index) => ({
    ...buildLabel({ kind: 'qr', payload: createPayload(index) }),
    boxName: `Box ${index + 1}`,
  }));
}

async function renderPdf(page: Page, sheetId: SheetId, labels: PrintableLabel[], startIndex = 0) {
  const { html } = await renderLabelDocument({ labels, sheet: SHEETS[sheetId], startIndex });
  await page.setContent(html);
  return readPdfPages(await page.pdf({ preferCSSPageSize: true }));
}

/** Returns where the graphic of `label` lies when the label covers `region`, in millimetres. */
function locateGraphic(label: PrintableLabel, sheetId: SheetId, region: Region) {
  const { x, y, size } = layoutLabel(label, SHEETS[sheetId].labelSize).graphic!;
  return {
    centerX: region.left + (x + size / 2) / POINTS_PER_MM,
    centerY: region.top + (y + size / 2) / POINTS_PER_MM,
    size: size / POINTS_PER_MM,
  };
}

/** Returns the text that lies wholly inside each of the first `labels.length` positions. */
async function readLabelTexts(page: Page, sheetId: SheetId, labels: PrintableLabel[]) {
  const [pdfPage] = await renderPdf(page, sheetId, labels);
  const runs = await readTextRuns(pdfPage);
  return listExpectedRegions(sheetId)
    .slice(0, labels.length)
    .map(({ left, top, width, height }) =>
      runs
        .filter((run) => run.left > left && run.left + run.width < left + width)
        .filter((run) => run.top > top && run.top + run.height < top + height)
        .map((run) => run.text)
        .join(''),
    );
}

test('30 labels on Avery 5160 make one page and 31 make two', async ({ page }) => {
  expect(await renderPdf(page, 'avery5160', buildQrLabels(30))).toHaveLength(1);
  expect(await renderPdf(page, 'avery5160', buildQrLabels(31))).toHaveLength(2);
});

test('five labels from position 29 split two and three', async ({ page }) => {
  const pdfPages = await renderPdf(page, 'avery5160', buildQrLabels(5), 28);

  const runsByPage = await Promise.all(pdfPages.map(readTextRuns));
  const namesByPage = runsByPage.map((runs) =>
    runs.map((run) => run.text).filter((text) => text.startsWith('Box')),
  );
  expect(namesByPage).toEqual([
    ['Box 1', 'Box 2'],
    ['Box 3', 'Box 4', 'Box 5'],
  ]);
});

for (const sheetId of SHEET_IDS) {
  test.describe(sheetId, () => {
    const regions = listExpectedRegions(sheetId);

    test('every QR code decodes within 0.5 mm of its position', async ({ page }) => {
      const labels = buildQrLabels(regions.length + 1);
      const pdfPages = await renderPdf(page, sheetId, labels);

      expect(pdfPages).toHaveLength(2);
      for (const [index, label] of labels.entries()) {
        const region = regions[index % regions.length];
        const png = await renderRegionPng(pdfPages[Math.floor(index / regions.length)], region);
        const [{ rawValue, boundingBox }] = await detectQrCodes(png);
        const { centerX, centerY } = locateGraphic(label, sheetId, region);
        const errorMm = Math.hypot(
          region.left + (boundingBox.x + boundingBox.width / 2) / PIXELS_PER_MM - centerX,
          region.top + (boundingBox.y + boundingBox.height / 2) / PIXELS_PER_MM - centerY,
        );

        expect(rawValue).toBe(createPayload(index));
        expect(errorMm, label.boxName).toBeLessThan(MAX_POSITION_ERROR_MM);
      }
    });

    test('the visual matcher finds every built-in icon', async ({ page }) => {
      const labels = BUILT_IN_ICON_KEYS.map((iconKey) => buildLabel({ kind: 'icon', iconKey }));
      const pdfPages = await renderPdf(page, sheetId, labels);

      const foundKeys: string[][] = [];
      for (const [index, label] of labels.entries()) {
        const { centerX, centerY, size } = locateGraphic(
          label,
          sheetId,
          regions[index % regions.length],
        );
        // The icon fills 40% of the frame, so the frame includes the text beside it too.
        const side = size / 0.4;
        const frame = {
          left: centerX - side / 2,
          top: centerY - side / 2,
          width: side,
          height: side,
        };
        foundKeys.push(
          findIconKeys(await renderRegionPng(pdfPages[Math.floor(index / regions.length)], frame)),
        );
      }

      expect(foundKeys).toEqual(BUILT_IN_ICON_KEYS.map((iconKey) => [iconKey]));
    });

    test('unusual names print as text inside their labels', async ({ page }) => {
      const [qrLabel] = buildQrLabels(1);
      const labels = UNUSUAL_NAMES.map((boxName) => ({ ...qrLabel, boxName, description: '' }));

      expect(await readLabelTexts(page, sheetId, labels)).toEqual(UNUSUAL_NAMES);
    });

    test('the longest text label prints whole beside the longest name', async ({ page }) => {
      const [text, boxName] = ['W'.repeat(100), 'M'.repeat(60)];
      const label = { ...buildLabel({ kind: 'text', text }), boxName, description: '' };

      expect(await readLabelTexts(page, sheetId, [label])).toEqual([text + boxName]);
    });
  });
}
