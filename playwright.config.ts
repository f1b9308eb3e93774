import { defineConfig } from '@playwright/test';

const STATIC_PREVIEW_PORT = 8090;
const STATIC_PREVIEW_URL = `http://127.0.0.1:${STATIC_PREVIEW_PORT}`;

/** Set PREVIEW_URL to test a preview that is already running instead of a fresh export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

// Workers inherit the variable, so that simultaneous runs keep their results apart.
process.env.E2E_RUN_ID ??= runningPreviewUrl ? String(process.pid) : 'static';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: `${__dirname}/test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: runningPreviewUrl ? 1 : '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: runningPreviewUrl ?? STATIC_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    permissions: ['camera'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run export:preview && sirv dev/dist --quiet --etag --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}`,
        cwd: __dirname,
        url: STATIC_PREVIEW_URL,
        timeout: 600_000,
      },
});
