// The browser tests. `npm test` builds the app, starts the emulators and sets APP_URL.

import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.local/test-results',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  use: { launchOptions: launchOptions(), screenshot: 'only-on-failure', actionTimeout: 20_000 },
  // The alert feed and the pool are shared by all drivers, so the tests that change them run alone.
  projects: [
    { name: 'shared', testMatch: 'shared.spec.js', teardown: 'own' },
    { name: 'own', testIgnore: 'shared.spec.js', fullyParallel: true },
  ],
});
