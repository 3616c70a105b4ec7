import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,server}/test/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['test/app/**', '**/node_modules/**'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
