import type { Page } from '@playwright/test';
import { fillField, openTab, pressButton, pressButtons } from '../support/controls';

interface Backend {
  readSignInCode(email: string): Promise<string>;
}

const FIRST_SYNC_TIMEOUT_MS = 90_000;

export async function toggleSync(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Sync' }).click();
}

/** Turns sync on as far as the request for a code. */
export async function submitEmail(page: Page, email: string) {
  await toggleSync(page);
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
}

export async function signIn(page: Page, backend: Backend, email: string) {
  await submitEmail(page, email);
  await page.getByText('Check your email').waitFor();
  await fillField(page, 'Code', await backend.readSignInCode(email));
}

export function waitUntilUpToDate(page: Page) {
  return page.getByText(/^Up to date/).waitFor({ timeout: FIRST_SYNC_TIMEOUT_MS });
}

export async function openBox(page: Page, boxName: string) {
  await openTab(page, 'Boxes');
  await pressButton(page, new RegExp(`^${boxName}`));
}

/** Edits a box and returns to Settings. */
export async function saveContents(page: Page, boxName: string, contents: string) {
  await openBox(page, boxName);
  await pressButton(page, 'Edit');
  await fillField(page, 'Contents', contents);
  await pressButtons(page, 'Save', 'Back');
  await openTab(page, 'Settings');
}
