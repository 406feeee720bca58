import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium.ts';

export default defineConfig({
  testDir: 'journeys',
  testMatch: '*.journey.ts',
  outputDir: '../test-results',
  globalSetup: ['./support/build-web-app.ts', './support/prepare-run.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 4,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(
      // A journey's page lives for seconds, which repays none of V8's work in the background.
      '--js-flags=--no-turbofan --no-maglev --single-threaded-gc --max-lazy',
      // A key that is pressed while the last one's scroll still glides may stop short.
      '--disable-smooth-scrolling',
    ),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not Paris, so that any time-zone arithmetic in the app would show.
    timezoneId: 'Europe/London',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
