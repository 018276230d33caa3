import { buildTaskUrl } from '../../src/domain/tasks/taskLink';
import { setPermission } from '../data/contexts';
import { generateYearOfData, storeRecords } from '../data/yearOfData';
import { closeSheet, createAccount, expect, getButton, saveScreenshot, test } from '../harness';

test('an account with a year of data', async ({ openDevice, t }) => {
  test.slow();
  const account = await createAccount();
  const { records, goalId, sharedTaskId } = generateYearOfData(account);
  const device = await openDevice(account);
  const { page } = device;
  await setPermission(page, 'notifications', 'granted');
  await storeRecords(device, records);
  // The server has none of the records, so it would refuse every write.
  await page.route('**/notifications/**', () => {});
  await device.launchApp();

  await expect(getButton(page, t('garden:review.title'))).toBeVisible();
  await saveScreenshot(page, 'garden');
  await getButton(page, t('notifications:title')).tap();
  await expect(getButton(page, t('notifications:markAllRead'))).toBeVisible();
  await saveScreenshot(page, 'notifications');
  await getButton(page, t('actions.back')).tap();
  await getButton(page, t('garden:review.title')).tap();
  await expect(getButton(page, t('garden:review.rescheduleAll'))).toBeVisible();
  await saveScreenshot(page, 'review');
  await getButton(page, t('actions.close')).tap();

  await page.getByRole('tab', { name: t('tabs.feed') }).tap();
  await expect(page.getByText(t('dates.yesterday')).last()).toBeAttached();
  await saveScreenshot(page, 'feed');

  await page.getByRole('tab', { name: t('tabs.next') }).tap();
  await expect(page.getByText(t('next:sections.attention'))).toBeVisible();
  await saveScreenshot(page, 'next');
  await getButton(page, t('next:filters.goalId')).tap();
  await expect(page.getByRole('radio')).toHaveCount(42);
  await saveScreenshot(page, 'goalFilter');
  await closeSheet(page);
  await getButton(page, t('actions.search')).tap();
  await page.getByRole('searchbox').fill('venue');
  await expect(page.getByRole('checkbox', { name: /venue/ }).last()).toBeAttached();
  await saveScreenshot(page, 'search');

  await device.openUrl(`tendril://goals/${goalId}`);
  await expect(page.getByRole('heading', { name: t('garden:detail.tasks') })).toBeVisible();
  await saveScreenshot(page, 'goal');
  await getButton(page, t('actions.more')).tap();
  await getButton(page, t('garden:archive.action')).tap();
  await expect(getButton(page, t('actions.cancel'))).toBeVisible();
  await saveScreenshot(page, 'archiveGoal');
  await closeSheet(page);

  await device.openUrl(buildTaskUrl(sharedTaskId));
  await expect(getButton(page, t('actions.share'))).toBeVisible();
  await saveScreenshot(page, 'conversation');
  await getButton(page, t('actions.share')).tap();
  await expect(page.getByText(t('sharing:people.title'))).toBeVisible();
  await saveScreenshot(page, 'shareReview');
});
