import type { Page } from '@playwright/test';
import type { EntitlementScenario } from '../../test/fakes/billing';
import { openTab } from '../support/controls';
import type { ScreenState } from './catalogue';

function createProStatusState(
  name: string,
  entitlement: EntitlementScenario,
  statusText: string,
): ScreenState {
  return {
    name,
    parameters: { entitlement },
    async reach({ page }) {
      await openTab(page, 'Settings');
      await page.getByText(statusText).waitFor();
    },
  };
}

async function pressRow(page: Page, name: string, expectedText: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
  await page.getByText(expectedText).waitFor();
}

export const states: ScreenState[] = [
  createProStatusState('free', 'free', 'Get Whichbox Pro'),
  createProStatusState('active', 'annual', 'Annual · renews'),
  createProStatusState('trial', 'trial', 'Free trial'),
  createProStatusState('grace-period', 'gracePeriod', 'The renewal didn’t go through'),
  createProStatusState('lifetime', 'lifetime', 'nothing to renew'),
  createProStatusState('lapsed', 'expired', 'Your boxes are all still here'),
  {
    name: 'nothing-to-restore',
    reach: ({ page }) => pressRow(page, 'Restore purchases', 'Nothing to restore'),
  },
  { name: 'language-sheet', reach: ({ page }) => pressRow(page, 'Language', 'Same as device') },
  { name: 'privacy', reach: ({ page }) => pressRow(page, 'Privacy', 'Camera and photos') },
  { name: 'terms', reach: ({ page }) => pressRow(page, 'Terms', 'Using Whichbox') },
];
