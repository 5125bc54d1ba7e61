import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { createVehicle } from '@fleet/dev/testing/vehicle-factories';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';
import { captureRequestStates } from '../support/request-states.ts';

test.describe('with the demo fleet', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('table, no results, panel and offline', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/vehicles' });
    await expect(page.getByText('Camila Rossi')).toBeVisible();
    await captureState(page, 'vehicles/filled', MANAGER_DEVICES);

    await page.getByRole('searchbox').fill('zzz');
    await expect(page.getByText('No matches')).toBeVisible();
    await captureState(page, 'vehicles/no-results', MANAGER_DEVICES);

    await pressButton(page, 'Show all');
    await page.getByText('Camila Rossi').click();
    await expect(page.getByText('Registration')).toBeVisible();
    await captureState(page, 'vehicles/panel', MANAGER_DEVICES);

    await pressButton(page, 'Assign a driver');
    await captureState(page, 'vehicles/assign-driver', MANAGER_DEVICES);

    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await page.context().setOffline(true);
    await expect(page.getByRole('button', { name: 'Edit' })).toBeDisabled();
    await captureState(page, 'vehicles/offline', MANAGER_DEVICES);
  });

  test('selected vehicle with large text', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/vehicles', fontScale: 2 });
    await page.getByText('SAX 3318').click();
    await expect(page.getByText('Insurance')).toBeVisible();
    await captureState(page, 'large-text/vehicle-panel', ['tablet', 'phone']);
  });
});

test('empty and validation', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/vehicles' });
  await expect(page.getByText('Add your first vehicle')).toBeVisible();
  await captureState(page, 'vehicles/empty', MANAGER_DEVICES);

  await pressButton(page, 'Add a vehicle');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter the make and model')).toBeVisible();
  await captureState(page, 'vehicles/validation', MANAGER_DEVICES);
});

test('long text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const makeModel = 'Mercedes-Benz Sprinter 516 CDI extra long wheelbase, refrigerated';
  const { id } = await createVehicle(backend, admin, {
    plate: 'WWW 88888 WW',
    makeModel,
    capacityKg: 44_000,
    status: 'maintenance',
  });
  const name = 'María de los Ángeles Fernández-Etcheverry de la Santa Cruz II';
  await createDriver(backend, admin.orgId, { name, vehicleId: id });
  const page = await openApp({ user: admin, path: `/vehicles?id=${id}` });
  await expect(page.getByText('No documents yet.')).toBeVisible();
  await captureState(page, 'vehicles/long-text', MANAGER_DEVICES);
});

captureRequestStates({ name: 'vehicles', role: 'admin', path: '/vehicles', apiPath: '/vehicles' });
