import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/controls';
import type { ScreenState } from './catalogue';

async function navigateToPaywall(page: Page, settingsButtonName = 'Get Whichbox Pro') {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: settingsButtonName }).click();
  await page.getByText('Unlimited boxes and Spaces').waitFor();
}

async function pressPaywallButton(page: Page, name: string) {
  await navigateToPaywall(page);
  await pressButton(page, name);
}

export const states: ScreenState[] = [
  {
    name: 'usage-over-limit',
    parameters: { sample: 12, entitlement: 'expired' },
    reach: ({ page }) => page.getByText('new ones need Pro').waitFor(),
  },
  {
    name: 'paywall',
    parameters: { sample: 'free' },
    async reach({ page }) {
      await pressButton(page, 'Add Box');
      await page.getByText('3-day free trial').waitFor();
    },
  },
  {
    name: 'paywall-without-trial',
    parameters: { entitlement: 'trialUsed' },
    async reach({ page }) {
      await navigateToPaywall(page, 'Export CSV');
      await page.getByRole('radio', { name: 'Lifetime' }).click();
    },
  },
  {
    name: 'paywall-loading',
    parameters: { store: 'unresponsive' },
    reach: ({ page }) => navigateToPaywall(page, 'Import CSV'),
  },
  {
    name: 'paywall-store-unavailable',
    parameters: { store: 'offline' },
    async reach({ page }) {
      await navigateToPaywall(page);
      await page.getByText('The store is unavailable').waitFor();
    },
  },
  {
    name: 'paywall-pending',
    parameters: { store: 'pending' },
    async reach({ page }) {
      await pressPaywallButton(page, 'Buy Annual');
      await page.getByText('waiting for approval').waitFor();
    },
  },
  {
    name: 'paywall-purchase-failed',
    parameters: { store: 'decline' },
    async reach({ page }) {
      await pressPaywallButton(page, 'Buy Annual');
      await page.getByText('The purchase didn’t go through').waitFor();
    },
  },
  {
    name: 'paywall-nothing-to-restore',
    async reach({ page }) {
      await pressPaywallButton(page, 'Restore');
      await page.getByText('Nothing to restore').waitFor();
    },
  },
  {
    name: 'paywall-success',
    async reach({ page }) {
      await pressPaywallButton(page, 'Buy Annual');
      await page.getByText('Welcome to Pro').waitFor();
    },
  },
];
