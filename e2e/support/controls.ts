import type { Page } from '@playwright/test';

/** A string `name` must equal the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(page, name);
}
