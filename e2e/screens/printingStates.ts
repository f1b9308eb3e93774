import type { Page } from '@playwright/test';
import { MAX_LABEL_COUNT } from '../../src/printing/labelDocument';
import { openShowLabel } from '../scanning/actions';
import { setDevOptions } from '../support/app';
import { pressButton, pressButtons } from '../support/controls';
import type { ScreenState } from './catalogue';
import { PRO_FIVE_BOXES, PRO_HOME, PRO_LONGEST } from './parameters';

async function openSpaceLabels(page: Page, sheetName?: string) {
  await pressButtons(page, /switch Space/, 'Print labels');
  await page.getByText('Start at').waitFor();
  if (!sheetName) return;
  await pressButton(page, /^Paper,/);
  await page.getByRole('radio', { name: sheetName }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function openWithStorageFault(page: Page, storage: 'unresponsive' | 'unreadable') {
  await pressButton(page, 'Options for Garage');
  await setDevOptions(page, { storage });
  await pressButton(page, 'Print labels');
  await page.getByRole('heading', { name: 'Print labels' }).waitFor();
}

export const states: ScreenState[] = [
  { name: 'plain-paper', parameters: PRO_FIVE_BOXES, reach: ({ page }) => openSpaceLabels(page) },
  {
    name: 'sheet-picker',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openSpaceLabels(page);
      await pressButton(page, /^Paper,/);
      await page.getByText('Avery 5160').waitFor();
    },
  },
  {
    name: 'part-used-sheet',
    parameters: PRO_HOME,
    async reach({ page }) {
      await openSpaceLabels(page, 'Avery 5160');
      await page.getByRole('radio', { name: 'Row 2, column 2' }).click();
    },
  },
  {
    name: 'longest',
    parameters: PRO_LONGEST,
    reach: ({ page }) => openSpaceLabels(page, 'Avery 5163'),
  },
  {
    name: 'single-label',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openShowLabel(page, 'Camping gear');
      await pressButton(page, 'Use a sticker sheet');
      await page.getByText('cut between the crosses').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'progress',
    parameters: PRO_HOME,
    async reach({ page }) {
      await openSpaceLabels(page);
      // The browser's PDF writer decodes each page as an image, so this keeps the job pending.
      await page.evaluate(() => {
        HTMLImageElement.prototype.decode = () => new Promise(() => {});
      });
      await pressButton(page, 'Export PDF');
      await page.getByText('Creating the PDF').waitFor();
    },
  },
  {
    name: 'export-error',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openSpaceLabels(page);
      await setDevOptions(page, { storage: 'full' });
      await pressButton(page, 'Export PDF');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'loading',
    parameters: PRO_FIVE_BOXES,
    reach: ({ page }) => openWithStorageFault(page, 'unresponsive'),
  },
  {
    name: 'too-many-labels',
    parameters: { sample: MAX_LABEL_COUNT + 1, entitlement: 'lifetime' },
    async reach({ page }) {
      await pressButtons(page, /switch Space/, 'Print labels');
      await page.getByText('You can print up to 1,000 at a time').waitFor();
    },
  },
  {
    name: 'read-error',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openWithStorageFault(page, 'unreadable');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'label-actions',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openShowLabel(page, 'Christmas lights');
      await page.getByText('Use a sticker sheet').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'label-actions-error',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openShowLabel(page, 'Christmas lights');
      await setDevOptions(page, { storage: 'full' });
      await pressButton(page, 'Export PNG');
      await page.getByRole('alert').waitFor();
    },
  },
];
