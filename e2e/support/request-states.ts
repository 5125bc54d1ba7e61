import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import type { Route } from '@playwright/test';
import { captureState } from './capture.ts';
import { DRIVER_DEVICES, MANAGER_DEVICES } from './devices.ts';
import { expect, test } from './fixtures.ts';

interface RequestStateOptions {
  /** The screenshots are `<name>/loading` and `<name>/error`. */
  name: string;
  role: 'admin' | 'driver';
  path: string;
  /** The path of the request that the screen waits for. */
  apiPath: string;
}

/** Declares one test that holds a screen's request and then fails it. */
export function captureRequestStates({ name, role, path, apiPath }: RequestStateOptions): void {
  test(`${name} while loading and after an error`, async ({ backend, openApp }) => {
    const devices = role === 'driver' ? DRIVER_DEVICES : MANAGER_DEVICES;
    const admin = await createAdmin(backend);
    const loadingCaptured: PromiseWithResolvers<void> = Promise.withResolvers();
    const isHeldRequest = (url: URL): boolean => url.origin === backend.apiUrl && url.pathname === apiPath;
    const failLater = (route: Route): Promise<void> => loadingCaptured.promise.then(() => route.abort());
    const page = await openApp({
      user: role === 'driver' ? await createDriver(backend, admin.orgId) : admin,
      path,
      beforeLoad: (newPage) => newPage.route(isHeldRequest, failLater),
    });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureState(page, `${name}/loading`, devices);

    loadingCaptured.resolve();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureState(page, `${name}/error`, devices);
  });
}
