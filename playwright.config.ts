import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/release/**',
  globalSetup: './dev/testing/setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
  },
});
