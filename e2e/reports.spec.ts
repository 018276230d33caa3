import { expect, test } from './harness';
import { createReportAccount, subscribeAccount } from './data/reports';

test('Acceptance check 9: Paywall', async ({ openDevice }) => {
  const { page } = await openDevice(await createReportAccount(), { initialUrl: 'tendril://next' });
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();

  await tapButton('Reports');
  await tapButton('Generate AI report');
  await expect(page.getByRole('radio', { name: '$29.99 a year' })).toBeChecked();
  await tapButton('Subscribe');
  await tapButton('Continue');
  for (const group of ['Launch', 'Kitchen', 'Shared with you']) {
    await page.getByLabel(`Select all in ${group}`).tap();
  }
  await tapButton('Generate');

  await expect(page.getByRole('button', { name: /^\d / })).toContainText([
    'Order the tiles',
    'Book venue',
    'Look at row 14',
    'Confirm the deposit',
    'Review the budget',
  ]);
  await expect(page.getByRole('button', { name: /^\d / })).toHaveCount(5);
  await expect(page.getByRole('heading', { name: 'Delegated' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Print the posters Noa says this is done/ }),
  ).toBeVisible();
});

test('a saved report opens offline after a restart, and leads to its source', async ({
  openDevice,
}) => {
  const account = await createReportAccount();
  await subscribeAccount(account);
  const device = await openDevice(account, { initialUrl: 'tendril://reports' });
  const { page } = device;
  await page.getByRole('button', { name: 'Generate AI report' }).tap();
  await page.getByLabel('Select all in Shared with you').tap();
  await page.getByRole('button', { name: 'Generate', exact: true }).tap();
  await page.getByRole('button', { name: 'Save report' }).tap();
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await device.goOffline();
  await device.launchApp('tendril://reports');
  await page.getByRole('button', { name: '2 to do' }).tap();
  await page.getByRole('button', { name: 'Look at row 14' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Catering came in lower' }).tap();

  await expect(page.getByRole('heading', { name: 'Review the budget' })).toBeVisible();
});
