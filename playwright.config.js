import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/previewBuild.js';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
