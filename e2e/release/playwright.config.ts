import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

/** Checks of what `npm run build` and the phone builds ship. They install packages, so `npm test` leaves them out. */
export default defineConfig({
  ...browserTests,
  testDir: '.',
  testIgnore: [],
  globalSetup: '../../dev/testing/setup.ts',
  workers: 1,
  timeout: 900_000,
});
