import { expect, type Page } from '@playwright/test';

/** Waits until the fake backend has logged a sign-in code for `email`, and returns the latest. */
export async function readFakeSignInCode(page: Page, email: string) {
  const prefix = `Sign-in code for ${email}: `;

  async function findLatestLine() {
    const lines = (await page.consoleMessages()).map((message) => message.text());
    return lines.findLast((line) => line.startsWith(prefix));
  }

  await expect.poll(findLatestLine).toBeDefined();
  return (await findLatestLine())!.slice(prefix.length);
}
