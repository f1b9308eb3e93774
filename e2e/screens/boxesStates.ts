import type { Page } from '@playwright/test';
import { setDevOptions } from '../support/app';
import { pressButton, pressButtons } from '../support/controls';
import type { ScreenState } from './catalogue';
import { FREE_FIVE_BOXES, PRO_HOME, PRO_LONGEST } from './parameters';

async function selectTwoBoxes(page: Page) {
  await pressButton(page, 'Select boxes');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
}

export const states: ScreenState[] = [
  {
    name: 'first-launch',
    reach: ({ page }) => page.getByText('Create your first Space').waitFor(),
  },
  { name: 'new-space', reach: ({ page }) => pressButtons(page, 'Create your first Space', 'Save') },
  {
    name: 'empty-space',
    async reach({ page }) {
      await pressButtons(page, 'Create your first Space', 'Home', 'Save');
      await page.getByText('No boxes yet').waitFor();
    },
  },
  {
    name: 'list',
    parameters: PRO_HOME,
    reach: ({ page }) => page.getByText('Camping gear').waitFor(),
  },
  {
    name: 'list-free',
    parameters: FREE_FIVE_BOXES,
    reach: ({ page }) => page.getByText('Camping gear').waitFor(),
  },
  {
    name: 'list-longest',
    parameters: PRO_LONGEST,
    reach: ({ page }) => page.getByRole('heading').first().waitFor(),
  },
  {
    name: 'list-loading',
    parameters: FREE_FIVE_BOXES,
    async reach({ page }) {
      await page.getByText('Camping gear').waitFor();
      await setDevOptions(page, { storage: 'unresponsive' });
      await page.getByRole('radio', { name: 'Attic' }).click();
    },
  },
  {
    name: 'list-error',
    parameters: FREE_FIVE_BOXES,
    async reach({ page }) {
      await page.getByText('Camping gear').waitFor();
      await setDevOptions(page, { storage: 'unreadable' });
      await page.getByRole('radio', { name: 'Attic' }).click();
      await page.getByText('Retry').waitFor();
    },
  },
  {
    name: 'database-error',
    parameters: { storage: 'unreadable' },
    reach: ({ page }) => page.getByText('Retry').waitFor(),
  },
  {
    name: 'space-picker',
    parameters: PRO_HOME,
    reach: ({ page }) => pressButton(page, /switch Space/),
  },
  {
    name: 'empty-location',
    parameters: PRO_HOME,
    async reach({ page }) {
      await pressButton(page, /switch Space/);
      await page.getByRole('radio', { name: 'Storage unit' }).click();
      await page.getByText('Put the first box here').waitFor();
    },
  },
  {
    name: 'delete-space',
    parameters: FREE_FIVE_BOXES,
    reach: ({ page }) => pressButtons(page, /switch Space/, 'Edit Space', 'Delete Space'),
  },
  {
    name: 'location-options',
    parameters: FREE_FIVE_BOXES,
    reach: ({ page }) => pressButton(page, 'Options for Garage'),
  },
  {
    name: 'new-location',
    parameters: FREE_FIVE_BOXES,
    reach: ({ page }) => pressButton(page, 'Add Location'),
  },
  {
    name: 'edit-location',
    parameters: FREE_FIVE_BOXES,
    reach: ({ page }) => pressButtons(page, 'Options for Garage', 'Edit Location'),
  },
  { name: 'selection', parameters: PRO_HOME, reach: ({ page }) => selectTwoBoxes(page) },
  {
    name: 'move-location',
    parameters: PRO_HOME,
    async reach({ page }) {
      await selectTwoBoxes(page);
      await pressButton(page, 'Move');
    },
  },
  {
    name: 'move-shelf',
    parameters: FREE_FIVE_BOXES,
    async reach({ page }) {
      await selectTwoBoxes(page);
      await pressButton(page, 'Move');
      await page.getByRole('dialog').getByRole('radio', { name: 'Attic' }).click();
    },
  },
];
