import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,scripts}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/app/**', 'dev/dovecot/**'],
    globalSetup: 'dev/testing/setup.ts',
    setupFiles: 'dev/testing/seed.ts',
    // Each test has a town of its own, so files can share their loaded modules.
    isolate: false,
    // A town can hold 15 of PostgreSQL's 100 connections.
    maxWorkers: 3,
    // `npm test` shares two cores between these, Jest and Metro.
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
