import type { Page } from '@playwright/test';

/** A string `name` must equal the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(page, name);
}

export function openTab(page: Page, name: 'Boxes' | 'Scan' | 'Search' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
