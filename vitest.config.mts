import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,server}/test/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['test/app/**', '**/node_modules/**'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    // Server tests mostly wait on I/O. More workers could exceed PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
