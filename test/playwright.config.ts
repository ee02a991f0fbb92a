import { defineConfig } from '@playwright/test';
import { BROWSER_CONTEXT_OPTIONS, LAUNCH_OPTIONS } from './browser/chromium';

const STEP_TIMEOUT_MS = process.env.CI ? 60_000 : 20_000;

const previewPort = process.env.PREVIEW_PORT ?? '8190';
const previewUrl = `http://127.0.0.1:${previewPort}`;

export default defineConfig({
  outputDir: '../test-results',
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    ...BROWSER_CONTEXT_OPTIONS,
    baseURL: previewUrl,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
  // The last two visit the same states. See captureState in browser/fixtures.ts.
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'accessibility', testDir: 'screenStates' },
    {
      name: 'screenshots',
      testDir: 'screenStates',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: {
    command: 'node --import tsx dev/startDevelopment.ts',
    cwd: '..',
    // Tests that need Cloud Save start a server on a database of their own.
    env: { PREVIEW_PORT: previewPort, DATABASE_URL: '' },
    url: `${previewUrl}/app.js`,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  },
});
