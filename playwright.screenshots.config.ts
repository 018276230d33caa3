import { defineConfig, type PlaywrightTestOptions } from '@playwright/test';
import type { TestOptions } from './e2e/harness/fixtures';
import baseConfig from './playwright.config';

const VARIANTS: Record<string, Partial<PlaywrightTestOptions & TestOptions>> = {
  light: {},
  dark: { colorScheme: 'dark' },
  hebrew: { language: 'he' },
  narrow: { viewport: { width: 320, height: 693 } },
  largeText: { fontScale: 2 },
  spanish: { language: 'es' },
  japanese: { language: 'ja' },
};

const variantNames = (process.env.VARIANTS ?? 'light,dark,hebrew').split(',');

export default defineConfig<TestOptions>(baseConfig, {
  testMatch: '*.screenshots.ts',
  // Two workers that sign in as the same test login would read each other's codes.
  workers: 1,
  use: { deviceScaleFactor: 2 },
  projects: variantNames.map((name) => {
    if (!(name in VARIANTS)) {
      throw new Error(`VARIANTS accepts ${Object.keys(VARIANTS).join(', ')}, got "${name}".`);
    }
    return { name, use: VARIANTS[name] };
  }),
});
