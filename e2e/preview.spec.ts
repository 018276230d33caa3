import { expect, getButton, test } from './harness';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

test('the preview panel signs in as a test login', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Empty account').click();

  const app = page.frameLocator('iframe');
  await expect(app.getByRole('heading', { name: 'Garden', exact: true })).toBeVisible();
});

test('the phone fits a laptop window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });

  await page.goto('/');

  await expect(page.locator('iframe')).toBeInViewport({ ratio: 1 });
});
