import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.ts';

export default defineConfig({
  globalSetup: './support/serve-preview.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  // Each worker runs a server and a browser that renders the map in software.
  workers: Math.min(Math.ceil(availableParallelism() / 2), 4),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 30_000 },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts', timeout: 600_000 },
  ],
});
