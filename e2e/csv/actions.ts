import type { FileChooser, Page } from '@playwright/test';
import { openTab, pressButton } from '../support/controls';

export async function openCsvScreen(page: Page, title: 'Export CSV' | 'Import CSV') {
  await openTab(page, 'Settings');
  await pressButton(page, title);
  await page.getByRole('heading', { name: title }).waitFor();
}

export function buildCsvFile(contents: string | Buffer, name = 'Moving boxes.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(contents) };
}

/** Opens Import CSV from the tabs and picks `file`. */
export async function chooseImportFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  await openCsvScreen(page, 'Import CSV');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  await (await fileChooser).setFiles(file);
}
