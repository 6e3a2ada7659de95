import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each worker holds up to about 25 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Each file connects to a database of its own, so the files of one worker can share their loaded modules.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
