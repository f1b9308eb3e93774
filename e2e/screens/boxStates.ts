import type { Page } from '@playwright/test';
import { setDevOptions } from '../support/app';
import { pressButton, pressButtons } from '../support/controls';
import type { ScreenState } from './catalogue';
import { PRO_FIVE_BOXES, PRO_HOME, PRO_LONGEST } from './parameters';

function openTextLabelledBox(page: Page) {
  return page
    .getByRole('button', { name: /, Text$/ })
    .first()
    .click();
}

export const states: ScreenState[] = [
  { name: 'new', parameters: PRO_FIVE_BOXES, reach: ({ page }) => pressButton(page, 'Add Box') },
  {
    name: 'new-invalid',
    parameters: { ...PRO_FIVE_BOXES, photoLibrary: 'denied' },
    reach: ({ page }) => pressButtons(page, 'Add Box', 'Save'),
  },
  {
    name: 'new-first-location',
    reach: ({ page }) =>
      pressButtons(page, 'Create your first Space', 'Home', 'Save', 'Add Box', /^Location/),
  },
  {
    name: 'new-another',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await pressButtons(page, 'Options for Garage', 'Add a box here', 'Under the bench');
      await page.getByLabel('Name').fill('Kitchen 3');
      await pressButton(page, 'Save and add another');
      await page.getByText('Saved Kitchen 3').waitFor();
    },
  },
  {
    name: 'edit',
    parameters: PRO_FIVE_BOXES,
    reach: ({ page }) => pressButtons(page, /^Camping gear/, 'Edit'),
  },
  {
    name: 'edit-five-photos',
    parameters: PRO_HOME,
    async reach({ page }) {
      await page.getByRole('radio', { name: 'Basement' }).click();
      await pressButtons(page, /^Power tools/, 'Edit');
    },
  },
  {
    name: 'edit-save-failed',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await pressButtons(page, /^Camping gear/, 'Edit', 'Under the bench');
      await setDevOptions(page, { storage: 'full' });
      await pressButton(page, 'Save');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'edit-discard',
    parameters: PRO_FIVE_BOXES,
    reach: ({ page }) => pressButtons(page, /^Camping gear/, 'Edit', 'Under the bench', 'Close'),
  },
  {
    name: 'edit-longest',
    parameters: PRO_LONGEST,
    async reach({ page }) {
      await openTextLabelledBox(page);
      await pressButton(page, 'Edit');
    },
  },
  {
    name: 'detail',
    parameters: PRO_FIVE_BOXES,
    reach: ({ page }) => pressButton(page, /^Camping gear/),
  },
  {
    name: 'detail-minimal',
    parameters: PRO_HOME,
    async reach({ page }) {
      await page.getByRole('radio', { name: 'Basement' }).click();
      await pressButton(page, /^Jam jars/);
    },
  },
  {
    name: 'detail-longest',
    parameters: PRO_LONGEST,
    reach: ({ page }) => openTextLabelledBox(page),
  },
  {
    name: 'detail-delete',
    parameters: PRO_FIVE_BOXES,
    reach: ({ page }) => pressButtons(page, /^Cables/, 'Delete box'),
  },
  {
    name: 'photo-viewer',
    parameters: PRO_FIVE_BOXES,
    reach: ({ page }) => pressButtons(page, /^Camping gear/, 'Photo 1 of 3'),
  },
];
