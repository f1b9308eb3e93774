import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { listExpectedRegions } from './printing/expectedSheets';
import { detectQrCodes, findIconKeys } from './printing/labelReader';
import { readPdfPages, renderRegionPng } from './printing/pdfReader';
import { openShowLabel } from './scanning/actions';
import { openApp } from './support/app';
import { pressButton, pressButtons } from './support/controls';
import { expect, test } from './support/test';

const BOX_QR_CODE = { rawValue: expect.stringMatching(/^box:[\da-f-]{36}$/) };

async function exportFile(page: Page, actionName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, actionName);
  return readFile(await (await download).path());
}

test.beforeEach(({ page }) => openApp(page, { sample: 'free', entitlement: 'lifetime' }));

test('the exported PNG and PDF of a QR label hold the same box code', async ({ page }) => {
  await openShowLabel(page, 'Christmas lights');

  const pngCodes = await detectQrCodes(await exportFile(page, 'Export PNG'));
  const [pdfPage] = await readPdfPages(await exportFile(page, 'Export PDF'));
  const pdfCodes = await detectQrCodes(
    await renderRegionPng(pdfPage, listExpectedRegions('plainLetter')[0]),
  );

  expect(pngCodes).toMatchObject([BOX_QR_CODE]);
  expect(pdfCodes).toMatchObject([{ rawValue: pngCodes[0].rawValue }]);
});

test('the visual matcher finds the icon in the exported PNG', async ({ page }) => {
  await openShowLabel(page, 'Camping gear');

  expect(findIconKeys(await exportFile(page, 'Export PNG'))).toEqual(['bonfire']);
});

test('a Location prints from the tapped position of a sticker sheet', async ({
  page,
  secondPage,
}) => {
  await pressButtons(page, 'Options for Garage', 'Print labels', 'Paper, Plain Letter paper');
  await page.getByRole('radio', { name: 'Avery 5160' }).click();
  await page.getByRole('radio', { name: 'Row 10, column 2' }).click();
  await expect(page.getByText('3 labels · 2 pages')).toBeVisible();

  await pressButton(page, 'Print');

  const html = await page.locator('iframe[name=print-document]').getAttribute('srcdoc');
  await secondPage.setContent(html!);
  const pdfPages = await readPdfPages(await secondPage.pdf({ preferCSSPageSize: true }));
  const firstLabel = await renderRegionPng(pdfPages[0], listExpectedRegions('avery5160')[28]);
  expect(pdfPages).toHaveLength(2);
  expect(await detectQrCodes(firstLabel)).toMatchObject([BOX_QR_CODE]);
});

test.describe('in the United Kingdom', () => {
  test.use({ locale: 'en-GB' });

  test('the default paper is A4', async ({ page }) => {
    await pressButtons(page, 'Options for Garage', 'Print labels');

    await expect(page.getByRole('button', { name: 'Paper, Plain A4 paper' })).toBeVisible();
  });
});
