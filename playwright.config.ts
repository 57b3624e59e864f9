import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

// The servers run in this process's workers. No test show or device is in this zone.
process.env.TZ = 'Pacific/Auckland';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'engines/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
