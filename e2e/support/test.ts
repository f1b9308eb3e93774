/* eslint-disable no-empty-pattern -- Playwright requires a destructured first parameter */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { type ServerProcess, startServerProcess } from '../../test/support/serverProcess';
import { createTestCamera, type TestCamera } from './camera';
import { findChromiumPath } from './chromium';

interface TestFixtures {
  /** A page in a browser context of its own: another device. */
  secondPage: Page;
}

interface WorkerFixtures {
  camera: TestCamera;
  /** The dev server on its own port and database. It starts when a test first uses it. */
  apiServer: ServerProcess;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  camera: [
    async ({}, provide) => {
      const videoDirectory = await mkdtemp(path.join(tmpdir(), 'whichbox-camera-'));
      await provide(await createTestCamera(path.join(videoDirectory, 'camera.y4m')));
      await rm(videoDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  apiServer: [
    async ({}, provide) => {
      const apiServer = await startServerProcess();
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
