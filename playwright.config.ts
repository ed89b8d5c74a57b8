import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'bench/browser', testMatch: '*.bench.ts', workers: 1 },
  ],
  webServer: {
    command: `npx tsx dev/servePreview.ts ${port}`,
    url: baseURL,
    // Only a port that was asked for may have a preview on it already.
    reuseExistingServer: Boolean(process.env.PREVIEW_PORT),
    // The first build transforms and minifies every module.
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
