import type { Page } from '@playwright/test';
import { setDevOptions } from '../support/app';
import { pressButton, pressButtons } from '../support/controls';
import type { ScreenState } from './catalogue';

const FREE = { sample: 'free' } as const;
const HOME = { sample: 'home', entitlement: 'lifetime' } as const;
const LONGEST = { sample: 'longest', entitlement: 'lifetime' } as const;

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
  { name: 'list', parameters: HOME, reach: ({ page }) => page.getByText('Camping gear').waitFor() },
  {
    name: 'list-free',
    parameters: FREE,
    reach: ({ page }) => page.getByText('Camping gear').waitFor(),
  },
  {
    name: 'list-longest',
    parameters: LONGEST,
    reach: ({ page }) => page.getByRole('heading').first().waitFor(),
  },
  {
    name: 'list-loading',
    parameters: FREE,
    async reach({ page }) {
      await page.getByText('Camping gear').waitFor();
      await setDevOptions(page, { storage: 'unresponsive' });
      await page.getByRole('radio', { name: 'Attic' }).click();
    },
  },
  {
    name: 'list-error',
    parameters: FREE,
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
    parameters: HOME,
    reach: ({ page }) => pressButton(page, /switch Space/),
  },
  {
    name: 'empty-location',
    parameters: HOME,
    async reach({ page }) {
      await pressButton(page, /switch Space/);
      await page.getByRole('radio', { name: 'Storage unit' }).click();
      await page.getByText('Put the first box here').waitFor();
    },
  },
  {
    name: 'delete-space',
    parameters: FREE,
    reach: ({ page }) => pressButtons(page, /switch Space/, 'Edit Space', 'Delete Space'),
  },
  {
    name: 'location-options',
    parameters: FREE,
    reach: ({ page }) => pressButton(page, 'Options for Garage'),
  },
  {
    name: 'new-location',
    parameters: FREE,
    reach: ({ page }) => pressButton(page, 'Add Location'),
  },
  {
    name: 'edit-location',
    parameters: FREE,
    reach: ({ page }) => pressButtons(page, 'Options for Garage', 'Edit Location'),
  },
  { name: 'selection', parameters: HOME, reach: ({ page }) => selectTwoBoxes(page) },
  {
    name: 'move-location',
    parameters: HOME,
    async reach({ page }) {
      await selectTwoBoxes(page);
      await pressButton(page, 'Move');
    },
  },
  {
    name: 'move-shelf',
    parameters: FREE,
    async reach({ page }) {
      await selectTwoBoxes(page);
      await pressButton(page, 'Move');
      await page.getByRole('dialog').getByRole('radio', { name: 'Attic' }).click();
    },
  },
];
