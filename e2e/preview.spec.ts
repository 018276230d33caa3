import { expect, test } from './harness';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

test('the preview panel signs in as a test login', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Empty account' }).click();

  const app = page.frameLocator('iframe');
  await expect(app.getByRole('heading', { name: 'Garden', exact: true })).toBeVisible();
});
