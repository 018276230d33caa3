import { expect, type Page } from '@playwright/test';
import { INITIAL_URL_PARAMETER } from '../../dev/preview/services/deepLinks';
import { CURSOR_KEY, getItemKey } from '../../src/sync/storageFormat';

/** One phone: a browser context with its own storage, keychain and network state. */
export class Device {
  constructor(readonly page: Page) {}

  /** Kills the app, if it is running, and starts it. `url` is a deep link that launches it. */
  async launchApp(url?: string): Promise<void> {
    await this.page.goto(url ? `/?${INITIAL_URL_PARAMETER}=${encodeURIComponent(url)}` : '/');
    await this.page.waitForFunction(() => 'tendrilPreview' in window);
  }

  /** Delivers a deep link to the running app. */
  async openUrl(url: string): Promise<void> {
    await this.page.evaluate((link) => window.tendrilPreview.deepLinks.openUrl(link), url);
  }

  /** The device stays offline through `launchApp`. */
  async goOffline(): Promise<void> {
    await this.page.evaluate(() => window.tendrilPreview.network.setOnline(false));
  }

  async goOnline(): Promise<void> {
    await this.page.evaluate(() => window.tendrilPreview.network.setOnline(true));
  }

  /**
   * Waits until the first pull is stored, the outbox is empty and no request is pending. To wait
   * for another device's change, assert on the screen instead.
   */
  async waitUntilSynced(): Promise<void> {
    await expect
      .poll(() => this.getSyncState(), { message: 'The device did not finish syncing' })
      .toEqual({ hasCursor: true, outboxItemCount: 0, pendingRequestCount: 0 });
  }

  private getSyncState() {
    return this.page.evaluate(
      async ({ cursorKey, outboxPrefix }) => {
        const { server, storage } = window.tendrilPreview;
        const keys = Object.keys(await storage.getAll());
        return {
          hasCursor: keys.includes(cursorKey),
          outboxItemCount: keys.filter((key) => key.startsWith(outboxPrefix)).length,
          pendingRequestCount: server.getPendingRequestCount(),
        };
      },
      { cursorKey: CURSOR_KEY, outboxPrefix: getItemKey('') },
    );
  }
}
