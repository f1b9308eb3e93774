import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { buildCsvFile, chooseImportFile, openCsvScreen } from './csv/actions';
import { openApp } from './support/app';
import { pressButton, pressButtons } from './support/controls';
import { expect, test } from './support/test';

const SPREADSHEET = [
  '\ufeffUmzug 2027;;;;',
  'Standort;Kiste;Raum;Inhalt;Notizen',
  'München;007;Küche;"- socks\n12"" pan, lid";=1+1',
].join('\r\n');

/** Exports all Spaces to `filePath`, and returns the rows without labelMethod and updatedAt. */
async function exportRows(page: Page, filePath: string) {
  await openCsvScreen(page, 'Export CSV');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export 6 boxes');
  await (await download).saveAs(filePath);
  await pressButton(page, 'Back');
  const { data } = Papa.parse<string[]>(await readFile(filePath, 'utf8'));
  return data.map((cells) => cells.slice(0, 6));
}

test('an export restores its boxes on an empty device, once', async ({ page, secondPage }) => {
  const exportPath = test.info().outputPath('first.csv');
  await openApp(page, { sample: 'free', entitlement: 'lifetime' });
  await chooseImportFile(page, buildCsvFile(SPREADSHEET));
  await pressButtons(page, 'Floor', 'Import 1 box', 'Go to Boxes');
  const rows = await exportRows(page, exportPath);
  expect(rows).toContainEqual([
    'München',
    'Küche',
    'Floor',
    '007',
    `'- socks\n12" pan, lid`,
    "'=1+1",
  ]);

  await openApp(secondPage, { entitlement: 'lifetime' });
  await chooseImportFile(secondPage, exportPath);
  await pressButtons(secondPage, 'Import 6 boxes', 'Go to Boxes');
  await expect(secondPage.getByRole('button', { name: /Camping gear/ })).toBeVisible();
  expect(await exportRows(secondPage, test.info().outputPath('second.csv'))).toEqual(rows);

  await chooseImportFile(secondPage, exportPath);
  await expect(secondPage.getByText('This file has no new boxes to add.')).toBeVisible();
});
