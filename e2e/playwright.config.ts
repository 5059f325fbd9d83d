import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS, ensureChromium } from '../cli/src/system/browsers';

export default defineConfig({
  testDir: '.',
  testMatch: '**/*.spec.ts',
  outputDir: 'test-results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  // Generous, because a limit is only there to end a hang, and a busy machine must not trip it.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    // When a service worker takes a page over, its requests can slip past `route()`. web-app.spec.ts allows it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: await ensureChromium(), args: CHROMIUM_ARGS },
  },
});
