import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['faults/*.test.js'],
    // The scenarios share fixed ports, and would distort each other's recovery times.
    fileParallelism: false,
    disableConsoleIntercept: true,
    hookTimeout: 6 * 60_000,
  },
});
