import { logIn } from '@fleet/server/features/auth/login-service';
import { TEST_PASSWORD } from '@fleet/dev/testing/user-factories';
import type { Browser, Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/preview-globals.ts';
import type { Backend } from './backend.ts';
import { VIEWPORTS, type Device } from './devices.ts';

export interface AppOptions extends PreviewOptions {
  /** Starts signed in as this user. */
  user?: { email: string; role: string; password?: string };
  /** Defaults to a phone for a driver and to a tablet otherwise. */
  device?: Device;
  path?: string;
  /** Runs before the app loads, for example to delay or fail a request with `page.route`. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Opens the app as a separate device. Its time zone differs from the organisation's on purpose. */
export async function openApp(browser: Browser, backend: Backend, options: AppOptions): Promise<Page> {
  const { user, device = user?.role === 'driver' ? 'phone' : 'tablet', path = '/', beforeLoad, ...preview } = options;
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: VIEWPORTS[device],
    timezoneId: 'Asia/Tokyo',
  });
  const session = user && (await logIn(backend, { email: user.email, password: user.password ?? TEST_PASSWORD }));
  await context.addInitScript(
    (previewOptions) => {
      window.previewOptions = previewOptions;
    },
    { apiUrl: backend.apiUrl, routeUrl: '', initialSession: session, ...preview },
  );
  // A development server would otherwise reload the page whenever a source file is saved.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

  const page = await context.newPage();
  await beforeLoad?.(page);
  await page.goto(path, { timeout: 180_000 });
  return page;
}
