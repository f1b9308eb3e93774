import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'captureScreens.ts',
  reporter: [['list'], ['./contactSheetReporter.ts']],
  use: { deviceScaleFactor: 2 },
});
