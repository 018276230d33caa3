import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT } from './dev/preview/phoneFrame';
import { API_URL, PREVIEW_URL } from './e2e/harness/environment.mts';
import { findChromium } from './e2e/harness/findChromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    // Without a GPU, the swaying plants of one device occupy a whole core.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: {
    command: 'node --import tsx e2e/harness/serve.mts',
    url: `${API_URL}/health`,
    reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
});
