import { expect, test as baseTest } from '@playwright/test';

import type { Locale } from '@/lib/settings/Preferences';

import { AppPage } from './AppPage';

export interface AppOptions {
  appLocale: Locale;
  /** Matches the console errors and warnings that a test causes on purpose. Any other fails the test. */
  expectedConsolePattern: RegExp | null;
}

export const test = baseTest.extend<AppOptions & { app: AppPage }>({
  appLocale: ['ar', { option: true }],
  expectedConsolePattern: [null, { option: true }],

  app: async ({ page, appLocale, expectedConsolePattern }, runTest) => {
    const consoleMessages: string[] = [];
    page.on('pageerror', (error) => consoleMessages.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleMessages.push(message.text());
    });

    await runTest(new AppPage(page, appLocale));

    expect(consoleMessages.filter((message) => !expectedConsolePattern?.test(message))).toEqual([]);
  },
});

export { expect };
