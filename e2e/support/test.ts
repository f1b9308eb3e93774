import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { type ApiServer, startApiServer } from './apiServer';
import { createTestCamera, type TestCamera } from './camera';
import { findChromiumPath } from './chromium';

interface TestFixtures {
  /** A page in a browser context of its own: another device. */
  secondPage: Page;
}

interface WorkerFixtures {
  temporaryDirectory: string;
  camera: TestCamera;
  /** The dev server on its own port and database. It starts when a test first uses it. */
  apiServer: ApiServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  temporaryDirectory: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'whichbox-e2e-'));
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  camera: [
    async ({ temporaryDirectory }, provide) => {
      await provide(await createTestCamera(path.join(temporaryDirectory, 'camera.y4m')));
    },
    { scope: 'worker' },
  ],
  apiServer: [
    async ({ temporaryDirectory }, provide) => {
      const apiServer = await startApiServer(path.join(temporaryDirectory, 'media'));
      await provide(apiServer);
      await apiServer.stop();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    async ({ camera }, provide) => {
      await camera.clearImage();
      await provide({
        executablePath: findChromiumPath(),
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${camera.videoPath}`,
          '--deny-permission-prompts',
        ],
      });
    },
    { scope: 'worker' },
  ],
  page: async ({ page, camera }, provide) => {
    await provide(page);
    await camera.clearImage();
    expect(await page.pageErrors(), 'uncaught errors in the page').toEqual([]);
  },
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
