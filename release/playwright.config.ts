import { defineConfig } from '@playwright/test';
import { browserOptions } from '../scripts/lib/browser';

process.env.STAND_IN_PROJECT =
  require.resolve('../test/release/standInProject.json');

/** Builds what a release ships, and checks it. None of it needs the emulators. */
export default defineConfig({
  outputDir: '../.run/release/results',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  // `npm test` runs these at low priority, beside everything else.
  timeout: 15 * 60_000,
  expect: { timeout: 120_000 },
  reporter: 'list',
  reportSlowTests: null,
  use: { locale: 'en-GB', launchOptions: browserOptions() },
});
