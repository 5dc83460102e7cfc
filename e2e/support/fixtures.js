import { test as baseTest, expect } from '@playwright/test';

import { servePreview } from '../../dev/previewBuild.js';
import { startRustBackend } from '../../integration/support/backends.js';
import { Device } from './Device.js';
import { copyPublishedCatalog, createEditor } from './editor.js';

export { expect };

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from this pattern, so it must be written out.
  // eslint-disable-next-line no-empty-pattern
  previewUrl: async ({}, provide) => {
    const preview = await servePreview();
    await provide(preview.url);
    preview.close();
  },

  /** The Rust server, with its own PostgreSQL database and SMTP server. */
  server: async ({ previewUrl }, provide) => {
    const backend = await startRustBackend({ env: { CORS_ALLOWED_ORIGINS: previewUrl } });
    await copyPublishedCatalog(backend.catalog.directory);
    await provide(backend);
    await backend.close();
  },

  editor: async ({ server }, provide, testInfo) => {
    await provide(
      await createEditor({
        sourceDirectory: testInfo.outputPath('catalog'),
        outputDirectory: server.catalog.directory,
      }),
    );
  },

  /** Launches a fresh install, with no server unless given `apiUrl`. An uncaught error fails the test. */
  launchDevice: async ({ browser, previewUrl }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async ({ apiUrl, path = '/' } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript((overrides) => (window.serviceOverrides = overrides), { apiUrl });
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(previewUrl + path);
      await expect(page.getByRole('tab', { name: 'Recipes' })).toBeVisible();
      return new Device(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  device: async ({ launchDevice }, provide) => provide(await launchDevice()),

  /** A device whose server offers the starter catalog and its pictures. */
  connectedDevice: async ({ launchDevice, server }, provide) =>
    provide(await launchDevice({ apiUrl: server.url })),
});
