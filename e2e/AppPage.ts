import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import { TEST_NOW } from '@test/testTime';

import { createLocalizer, type Localizer } from '@/i18n/createLocalizer';
import type { Event } from '@/lib/event/Event';
import type { Locale } from '@/lib/settings/Preferences';

import { PREVIEW_STORAGE_KEYS } from '../dev/preview/previewStorageKeys';
import { API_URL } from './ports';

/** The safe-area insets of a phone with a notch and a home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

export interface LaunchOptions {
  path?: string;
  events?: Event[] | 'samples';
  /** The time at launch; the clock then runs. Null keeps the real clock. */
  now?: Date | null;
  /** Initial localStorage entries, which hold the app's settings and the state of the fakes. */
  storage?: Record<string, string>;
}

/** The app in one browser page, operated by visible names as a user would. */
export class AppPage {
  readonly localizer: Localizer;
  readonly t: Localizer['t'];

  constructor(
    readonly page: Page,
    locale: Locale = 'ar',
    /** Apps with the same account sync with each other. */
    readonly cloudAccount: string = randomUUID(),
  ) {
    this.localizer = createLocalizer({ locale, numerals: null });
    this.t = this.localizer.t;
  }

  async launchApp({ path = '/', events, now = TEST_NOW, storage }: LaunchOptions = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    if (now) await this.page.clock.setSystemTime(now);
    await this.initializeStorage({
      preferences: JSON.stringify({ locale: this.localizer.locale }),
      installation: JSON.stringify({ isOnboarded: true }),
      [PREVIEW_STORAGE_KEYS.apiUrl]: API_URL,
      [PREVIEW_STORAGE_KEYS.cloudAccount]: this.cloudAccount,
      [PREVIEW_STORAGE_KEYS.notificationPermission]: 'granted',
      ...storage,
    });
    await this.page.goto(path);
    await expect(this.page.getByRole('main').getByRole('button').first()).toBeVisible();

    if (events === 'samples') await this.page.evaluate(() => window.preview.loadSampleEvents());
    else if (events) await this.page.evaluate((values) => window.preview.storeEvents(values), events);
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Presses the last match, which is in the topmost sheet or dialog. */
  pressButton(name: string | RegExp) {
    return this.getControl('button', name).last().click();
  }

  selectOption(name: string | RegExp) {
    return this.getControl('radio', name).click();
  }

  selectTab(name: string) {
    return this.getControl('tab', new RegExp(`^${name}`)).click();
  }

  enterText(label: string, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  /** Presses the picker field or row whose name starts with `label`. */
  openField(label: string) {
    return this.pressButton(new RegExp(`^${label}`));
  }

  selectDate(date: string) {
    return this.selectOption(new RegExp(`^${this.localizer.formatDualDate(date)}`));
  }

  async chooseFile(openPicker: () => Promise<void>, filePath: string) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(filePath);
  }

  async scrollToEnd() {
    await this.page.mouse.move(8, 400);
    await this.page.mouse.wheel(0, 5000);
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate((value) => window.preview.services.network.setOnline(value), isOnline);
  }

  waitUntilSheetCloses() {
    return expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  private async initializeStorage(entries: Record<string, string>) {
    await this.page.addInitScript((initialEntries) => {
      // The script also runs on a reload, which must keep what the app has stored.
      if (sessionStorage.getItem('isInitialized')) return;
      sessionStorage.setItem('isInitialized', 'true');
      for (const [key, value] of Object.entries(initialEntries)) localStorage.setItem(key, value);
    }, entries);
  }
}
