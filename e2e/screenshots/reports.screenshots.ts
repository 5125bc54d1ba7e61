import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureRequestStates } from '../support/request-states.ts';

test.describe('with the demo fleet', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('report, dates and export', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/reports' });
    await expect(page.getByText('Lucía Ferreira')).toBeVisible();
    await captureState(page, 'reports/filled', [...MANAGER_DEVICES, 'phone-landscape']);

    await page.getByRole('radio', { name: 'Today' }).click();
    await expect(page.getByText('Lucía Ferreira')).toBeVisible();
    await captureState(page, 'reports/today', MANAGER_DEVICES);

    await page.getByRole('button', { name: 'Export' }).click();
    await captureState(page, 'reports/export', MANAGER_DEVICES);

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('radio', { name: 'Custom' }).click();
    await captureState(page, 'reports/dates', MANAGER_DEVICES);
  });
});

test('long text and a loss, offline', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  const customerName = 'Cooperativa Nacional de Productores de Leche del Litoral Oeste';
  await createTrip(backend, admin, { driver, state: 'delivered', customerName, feeMinor: 1_234_567_800 });
  await createTrip(backend, admin, {
    driver,
    state: 'delivered',
    deliveredAt: '2027-01-10T15:00:00Z',
    driverPayMinor: 400_000_000,
  });
  const page = await openApp({ user: admin, path: '/reports' });
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('radio', { name: /^Margin/ }).click();
  await page.getByRole('tab', { name: 'By customer' }).click();
  await expect(page.getByText(customerName)).toBeVisible();
  await page.context().setOffline(true);
  await captureState(page, 'reports/long-text-offline', MANAGER_DEVICES);
});

test('empty', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/reports' });
  await expect(page.getByText('No deliveries in this period')).toBeVisible();
  await captureState(page, 'reports/empty', [...MANAGER_DEVICES, 'phone-landscape']);
});

captureRequestStates({ name: 'reports', role: 'admin', path: '/reports', apiPath: '/reports/summary' });
