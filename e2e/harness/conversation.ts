import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './controls';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Write a comment' });
}

export async function sendComment(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await getButton(page, 'Send').tap();
  await expect(getComposer(page)).toHaveValue('');
}

export async function renameTask(page: Page, currentTitle: string, title: string): Promise<void> {
  await getButton(page, currentTitle).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}
