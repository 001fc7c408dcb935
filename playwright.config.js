import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/support/prerequisites.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Each worker runs a server, and more than four could exceed PostgreSQL's connection limit.
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // The server is plain ES modules, which Playwright has no need to transpile.
  build: { external: ['**/server/**'] },
  use: {
    viewport: { width: 390, height: 844 },
    // The sample surveys are in °C, which the app takes from the region.
    locale: 'en-CA',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
