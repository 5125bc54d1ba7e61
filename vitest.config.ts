import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    exclude: ['**/node_modules/**', 'dev/preview/**'],
    // Each worker runs servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        // Importing the server takes 2 s, so each worker does it once. Every file still has its own database.
        test: { name: 'server', include: ['{packages,apps/server}/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'tooling', include: ['{dev,e2e,benchmarks}/**/*.test.ts'] } },
    ],
  },
});
