import { defineConfig } from '@playwright/test';
import { browserOptions } from './scripts/lib/browser';
import { adoptRunningBackend } from './test/runningBackend';

adoptRunningBackend();
if (!process.env.WEB_URL) {
  throw new Error('These tests need the emulators: run `npm run backend`.');
}

/** Its tests change the carrier's settings, which every other test would feel. */
const ALONE = 'carrier.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.run/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  // The emulator takes seconds to start each function.
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: browserOptions(),
  },
  projects: [
    { name: 'together', testIgnore: ALONE },
    {
      name: 'alone',
      testMatch: ALONE,
      dependencies: ['together'],
      fullyParallel: false,
    },
  ],
  webServer: {
    command: 'tsx scripts/serveTestWeb.ts',
    url: process.env.WEB_URL,
    timeout: 180_000,
  },
});
