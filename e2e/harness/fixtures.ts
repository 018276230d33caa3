import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { FONT_SCALE_KEY } from '../../dev/preview/fontScale';
import { PHONE_FRAME_NAME } from '../../dev/preview/phoneFrame';
import { CREDENTIALS_KEY } from '../../dev/preview/services/keychain';
import type { Language } from '../../src/domain/languages';
import { i18n } from '../../src/i18n/i18n';
import type { Credentials } from '../../src/services/keychain';
import { Device } from './Device';
import { PREVIEW_URL } from './environment.mts';

const LOCALES: Record<Language, string> = { en: 'en-GB', he: 'he-IL', es: 'es-ES', ja: 'ja-JP' };

export interface TestOptions {
  /** The language of `t`, and of each device that does not name its own. */
  language: Language;
  /** The system text size of each device: 2 is 200%. */
  fontScale: number;
}

export interface DeviceOptions extends BrowserContextOptions {
  language?: Language;
  /** A deep link that launches the app. */
  initialUrl?: string;
}

interface Fixtures {
  /** Translates with the app's own resources, for locators that work in every language. */
  t: typeof i18n.t;
  /** Launches the app on a new device: signed in and synced, or signed out if `account` is null. */
  openDevice(account: Credentials | null, options?: DeviceOptions): Promise<Device>;
}

function createStorageState(account: Credentials | null, fontScale: number) {
  const localStorage = [{ name: FONT_SCALE_KEY, value: String(fontScale) }];
  if (account) {
    const { userId, token } = account;
    localStorage.push({ name: CREDENTIALS_KEY, value: JSON.stringify({ userId, token }) });
  }
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],

  t: async ({ language }, use) => {
    await i18n.changeLanguage(language);
    await use(i18n.t);
  },

  openDevice: async ({ browser, language: defaultLanguage, fontScale }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (account, { language = defaultLanguage, initialUrl, ...options } = {}) => {
      const context = await browser.newContext({
        locale: LOCALES[language],
        storageState: createStorageState(account, fontScale),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (event) =>
        pageErrors.push(event.error().stack || String(event.error())),
      );
      await context.addInitScript((name) => (window.name = name), PHONE_FRAME_NAME);

      const device = new Device(await context.newPage());
      await device.launchApp(initialUrl);
      if (account) {
        await device.waitUntilSynced();
      }
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'Uncaught errors in the app').toEqual([]);
  },
});
