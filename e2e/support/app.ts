import type { Page } from '@playwright/test';
import type { DevOptions, Sample } from '../../dev/devOptions';

export type AppParameters = Partial<DevOptions> & { sample?: Sample };

const LAUNCH_TIMEOUT_MS = 150_000;

/** Opens the app without the dev menu, on the fake backend unless `apiUrl` is given. */
export async function openApp(page: Page, parameters: AppParameters = {}) {
  const backend = parameters.apiUrl ? 'server' : 'fake';
  const entries = Object.entries({ menu: 'hidden', backend, ...parameters });
  const query = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));

  // Metro would otherwise reload the page whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.goto(`/?${query}`, { timeout: LAUNCH_TIMEOUT_MS });
  await waitForLaunch(page);
}

export async function reloadApp(page: Page) {
  await page.reload({ timeout: LAUNCH_TIMEOUT_MS });
  await waitForLaunch(page);
}

/** Changes the fake store, the backend or a fault while the app runs. */
export async function setDevOptions(page: Page, options: Partial<DevOptions>) {
  await page.evaluate((changedOptions) => window.setDevOptions!(changedOptions), options);
}

async function waitForLaunch(page: Page) {
  if (!(await page.evaluate(() => '__r' in window))) {
    const bundleUrl = await page.locator('script[src]').last().getAttribute('src');
    const response = await page.request.get(bundleUrl!);
    throw new Error(`The bundle did not load: ${(await response.text()).slice(0, 1000)}`);
  }
  await page.waitForFunction(() => 'setDevOptions' in window, null, { timeout: LAUNCH_TIMEOUT_MS });
}
