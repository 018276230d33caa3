import { expect, type Locator, type Page } from '@playwright/test';

/** Returns the button whose accessible name is exactly `name`. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Taps the backdrop of the only open sheet, and waits until the sheet has unmounted. */
export async function closeSheet(page: Page): Promise<void> {
  await page.touchscreen.tap(160, 20);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}
