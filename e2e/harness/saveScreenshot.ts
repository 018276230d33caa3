import { test, type Page } from '@playwright/test';
import path from 'node:path';

const MAX_ATTEMPT_COUNT = 8;

/** Saves `out/screenshots/<feature>/<state>.<variant>.png` once the screen has stopped changing. */
export async function saveScreenshot(page: Page, state: string): Promise<void> {
  const { file, project } = test.info();
  const feature = path.basename(file, '.screenshots.ts');
  const filePath = path.join('out/screenshots', feature, `${state}.${project.name}.png`);

  let previousImage: Buffer | undefined;
  // A spinner never stops, so the last attempt stands.
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}
