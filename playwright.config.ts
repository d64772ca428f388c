import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/findChromium';
import type { AppOptions } from './e2e/fixtures';
import { API_PORT, PREVIEW_PORT } from './e2e/ports';

const SCREENSHOT_VARIANTS = [
  { appLocale: 'ar', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { appLocale: 'ar', colorScheme: 'dark', viewport: { width: 320, height: 693 } },
  { appLocale: 'en', colorScheme: 'light', viewport: { width: 320, height: 693 } },
  { appLocale: 'en', colorScheme: 'dark', viewport: { width: 430, height: 932 } },
] as const;

export default defineConfig<AppOptions>({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'bench', testDir: 'bench/screens' },
    ...SCREENSHOT_VARIANTS.map((variant) => ({
      name: `screenshots-${variant.appLocale}-${variant.colorScheme}-${variant.viewport.width}`,
      testDir: 'e2e/screenshots',
      use: { ...variant, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    { command: `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
    {
      command: 'tsx dev/server.ts',
      port: API_PORT,
      env: {
        PORT: String(API_PORT),
        DEV_DATABASE_NAME: 'mawajeeb_e2e',
        DEV_CLOUD_DIRECTORY: 'test-results/cloud',
      },
    },
  ],
});
