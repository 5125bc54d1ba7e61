import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev,e2e,benchmarks}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/preview/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
