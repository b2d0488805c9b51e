import { defineConfig } from '@playwright/test';
import { testChromium } from '../dev/browser/host/chromium';
import { PHONE } from './support/phone';

export default defineConfig<{ sheetShadows: boolean }>({
  tsconfig: '../tsconfig.json',
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: testChromium(),
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', use: { sheetShadows: false } },
    {
      name: 'screenshots',
      testMatch: '*.shots.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
