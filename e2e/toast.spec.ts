import { getItemKey } from '../src/sync/storageFormat';
import { createAccount, expect, getButton, test } from './harness';

test('a toast appears just above an open sheet', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  const { page } = device;
  await page.evaluate((entries) => window.tendrilPreview.storage.setMany(entries), {
    [getItemKey('damaged')]: '{"typedText":"Call the plum',
  });
  await device.launchApp();
  await getButton(page, 'View').tap();
  await getButton(page, 'Copy').tap({ trial: true });

  // The toast expires, so the page checks each frame from before it appears.
  const isPlaced = page.waitForFunction(() => {
    const toast = document.querySelector('[role="status"]')?.getBoundingClientRect();
    const sheet = document.querySelector('[role="dialog"]')!.getBoundingClientRect();
    const gap = toast ? sheet.top - toast.bottom : NaN;
    return gap > 0 && gap < 50;
  });
  await getButton(page, 'Copy').tap();

  await expect(isPlaced).resolves.toBeTruthy();
});
