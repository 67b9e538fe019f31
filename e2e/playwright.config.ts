import { defineConfig } from '@playwright/test';
import { launchOptions, SIZES } from '../dev/browser';

export default defineConfig({
  globalSetup: './support/shared-server.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'app', testIgnore: 'operations/*' },
    // These also need PostgreSQL, SeaweedFS, Kannel and the npm registry.
    { name: 'operations', testMatch: 'operations/*' },
  ],
  use: {
    ...SIZES.phone,
    launchOptions: launchOptions(),
    // Each would copy the whole app into its browser. The tests of starting offline allow it.
    serviceWorkers: 'block',
    locale: 'en',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
