import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/release/**',
  globalSetup: './dev/testing/setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 3),
  timeout: 180_000,
  expect: { timeout: 20_000, toPass: { timeout: 20_000 } },
  reporter: 'list',
  use: {
    // A test's page closes before V8's optimising compilers have paid for themselves.
    launchOptions: launchOptions('--max-opt=1'),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
