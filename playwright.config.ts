import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/driver/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/global-setup.ts',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
});
