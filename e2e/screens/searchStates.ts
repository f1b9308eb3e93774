import type { Page } from '@playwright/test';
import { setDevOptions, type AppParameters } from '../support/app';
import { openTab } from '../support/controls';
import type { ScreenState } from './catalogue';
import { FREE_FIVE_BOXES, PRO_HOME } from './parameters';

async function searchFor(page: Page, query: string) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(query);
}

function createQueryState(
  name: string,
  parameters: AppParameters,
  query: string,
  expectedText: string,
): ScreenState {
  return {
    name,
    parameters,
    async reach({ page }) {
      await searchFor(page, query);
      await page.getByText(expectedText, { exact: true }).first().waitFor();
    },
  };
}

export const states: ScreenState[] = [
  createQueryState('no-boxes', {}, '', 'Nothing to search yet'),
  createQueryState('prompt', FREE_FIVE_BOXES, '', 'What are you looking for?'),
  createQueryState('results', PRO_HOME, 'light', 'Contents'),
  createQueryState('similar', FREE_FIVE_BOXES, 'garage chargres', 'Similar matches'),
  createQueryState('no-match', FREE_FIVE_BOXES, 'trombone', 'No boxes match'),
  createQueryState('longest', { sample: 'longest' }, 'passport', 'Notes'),
  createQueryState(
    'too-long',
    FREE_FIVE_BOXES,
    'tent '.repeat(21),
    'Shorten your search to 100 characters.',
  ),
  {
    name: 'loading',
    parameters: FREE_FIVE_BOXES,
    async reach({ page }) {
      await searchFor(page, '');
      await setDevOptions(page, { storage: 'unresponsive' });
      await searchFor(page, 'tent');
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'error',
    parameters: FREE_FIVE_BOXES,
    async reach({ page }) {
      await searchFor(page, '');
      await setDevOptions(page, { storage: 'unreadable' });
      await searchFor(page, 'tent');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
