import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

const SCREENSHOT_PROJECT = {
  testMatch: 'screenshots/**/*.spec.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  globalSetup: './e2e/support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    {
      name: 'benchmarks',
      testMatch: 'benchmarks/**/*.spec.ts',
      fullyParallel: false,
      timeout: 600_000,
    },
    { ...SCREENSHOT_PROJECT, name: 'screenshots' },
    {
      ...SCREENSHOT_PROJECT,
      name: 'large-text',
      use: { ...SCREENSHOT_PROJECT.use, fontScale: 2 },
    },
  ],
});
