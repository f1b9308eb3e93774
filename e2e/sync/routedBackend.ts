import type { Page } from '@playwright/test';
import { createTestCloud } from '../../test/sync/support/testCloud';
import { createTestTransport } from '../../test/sync/support/testTransport';

export const ROUTED_API_URL = 'https://api.whichbox.test';

export type RoutedBackend = Awaited<ReturnType<typeof routeToFakeBackend>>;

/**
 * Serves the page's requests to `ROUTED_API_URL` from a fake backend in the test process, where
 * single requests can be intercepted and a headless second device can join.
 */
export async function routeToFakeBackend(page: Page) {
  const cloud = createTestCloud();
  const transport = createTestTransport(cloud.fetch);
  cloud.advanceTime(Date.now() - cloud.getCurrentTime());

  await page.route(`${ROUTED_API_URL}/**`, async (route, request) => {
    const body = request.postDataBuffer();
    const response = await transport
      .fetch(request.url(), {
        method: request.method(),
        headers: request.headers(),
        body: body && new Uint8Array(body),
      })
      .catch(() => null);
    if (!response) return route.abort();
    await route.fulfill({
      status: response.status,
      contentType: response.headers.get('Content-Type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  return { cloud, transport };
}
