import { DEMO_DRIVER } from '@fleet/dev/demo/demo-fleet';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { DRIVER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';

const path = '/driver/earnings';
const FIGURES_URL = /\/(performance|earnings)\?/;

test.describe('with the demo fleet', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('filled', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_DRIVER, path });
    await expect(page.getByText(/T-\d+/).first()).toBeVisible();
    await captureState(page, 'earnings/filled', [...DRIVER_DEVICES, 'phone-landscape']);

    await page.getByRole('radio', { name: '30 days' }).click();
    await page.getByRole('button', { name: /^5 Jan/ }).click();
    await expect(page.getByRole('heading', { name: '5 Jan' })).toBeVisible();
    await captureState(page, 'earnings/one-day-of-30', DRIVER_DEVICES);

    await page.getByRole('radio', { name: 'Today' }).click();
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await captureState(page, 'earnings/today', [...DRIVER_DEVICES, 'phone-landscape']);
  });
});

test('long text, offline', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  const customerName = 'Cooperativa Nacional de Productores de Leche del Litoral Oeste';
  await createTrip(backend, admin, { driver, state: 'delivered', customerName, driverPayMinor: 1_234_567_800 });
  const page = await openApp({ user: driver, path });
  await expect(page.getByText(customerName)).toBeVisible();
  await page.context().setOffline(true);
  await captureState(page, 'earnings/long-text-offline', DRIVER_DEVICES);
});

test('empty', async ({ backend, openApp }) => {
  const driver = await createDriver(backend, (await createAdmin(backend)).orgId);
  const page = await openApp({ user: driver, path });
  await expect(page.getByText('No deliveries')).toBeVisible();
  await captureState(page, 'earnings/empty', [...DRIVER_DEVICES, 'phone-landscape']);
});

test('loading', async ({ backend, openApp }) => {
  const driver = await createDriver(backend, (await createAdmin(backend)).orgId);
  const page = await openApp({
    user: driver,
    path,
    beforeLoad: (newPage) => newPage.route(FIGURES_URL, () => undefined),
  });
  await expect(page.getByRole('heading', { name: 'Earnings' })).toBeVisible();
  await captureState(page, 'earnings/loading', [...DRIVER_DEVICES, 'phone-landscape']);
});

test('error', async ({ backend, openApp }) => {
  const driver = await createDriver(backend, (await createAdmin(backend)).orgId);
  const page = await openApp({
    user: driver,
    path,
    beforeLoad: (newPage) => newPage.route(FIGURES_URL, (route) => route.abort()),
  });
  await expect(page.getByText("Couldn't load your earnings")).toBeVisible();
  await captureState(page, 'earnings/error', DRIVER_DEVICES);
});
