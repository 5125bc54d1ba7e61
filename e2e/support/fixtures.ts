import { test as baseTest, expect, type ConsoleMessage, type Page } from '@playwright/test';
import { startBackend, type Backend, type BackendOptions } from './backend.ts';
import { openApp, type AppOptions } from './open-app.ts';

// The browser's own reports of failed requests and of software rendering. The app logs neither.
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource|^WebSocket connection to|GL Driver Message/;

interface Fixtures {
  backendOptions: BackendOptions;
  backend: Backend;
  /** The test fails if the app logs an error or a warning. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

function isAppErrorOrWarning(message: ConsoleMessage): boolean {
  return ['error', 'warning'].includes(message.type()) && !BROWSER_MESSAGE_PATTERN.test(message.text());
}

export const test = baseTest.extend<Fixtures>({
  backendOptions: [{}, { option: true }],

  backend: async ({ backendOptions }, use) => {
    const backend = await startBackend(backendOptions);
    await use(backend);
    await backend.stop();
  },

  openApp: async ({ browser, backend }, use, testInfo) => {
    const pages: Page[] = [];
    const loggedErrors = new Set<string>();

    await use((options = {}) =>
      openApp(browser, backend, {
        ...options,
        async beforeLoad(page) {
          pages.push(page);
          page.on('pageerror', (error) => loggedErrors.add(error.stack ?? error.message));
          page.on('console', (message) => isAppErrorOrWarning(message) && loggedErrors.add(message.text()));
          await options.beforeLoad?.(page);
        },
      }),
    );

    for (const [index, page] of pages.entries()) {
      const hasFailed = testInfo.status !== testInfo.expectedStatus;
      if (hasFailed && !page.isClosed()) await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
      await page.context().close();
    }
    expect([...loggedErrors], 'console errors and warnings').toEqual([]);
  },
});

export { expect };
