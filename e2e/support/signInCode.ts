import { expect, type Page } from '@playwright/test';

/** Waits until the log has a sign-in code for `email`, and returns the latest. */
export async function waitForSignInCode(readLog: () => string | Promise<string>, email: string) {
  const prefix = `Sign-in code for ${email}: `;
  await expect.poll(readLog).toContain(prefix);
  const log = await readLog();
  return log.slice(log.lastIndexOf(prefix) + prefix.length).split(/\s/)[0];
}

/** The fake backend prints its codes to the browser console. */
export function readFakeSignInCode(page: Page, email: string) {
  const readConsole = async () =>
    (await page.consoleMessages()).map((message) => message.text()).join('\n');
  return waitForSignInCode(readConsole, email);
}
