import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields, pressButton } from '../support/form-actions.ts';
import { captureRequestStates } from '../support/request-states.ts';

test.describe('with the demo fleet', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('table and profile', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/drivers' });
    await expect(page.getByText('Camila Rossi')).toBeVisible();
    await captureState(page, 'drivers/filled', MANAGER_DEVICES);

    await page.getByText('Camila Rossi').click();
    await expect(page.getByText('Earnings, last 7 days')).toBeVisible();
    await captureState(page, 'drivers/profile', MANAGER_DEVICES);

    await pressButton(page, 'More actions');
    await captureState(page, 'drivers/actions', MANAGER_DEVICES);

    await pressButton(page, 'Flag issue');
    await expect(page.getByText('Flag an issue')).toBeVisible();
    await pressButton(page, 'Flag issue');
    await expect(page.getByText('Give a reason')).toBeVisible();
    await captureState(page, 'drivers/flag-issue-validation', MANAGER_DEVICES);
  });

  test('no results and offline', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/drivers' });
    await page.getByRole('searchbox').fill('zzz');
    await expect(page.getByText('No matches')).toBeVisible();
    await captureState(page, 'drivers/no-results', MANAGER_DEVICES);

    await pressButton(page, 'Show all');
    await page.getByRole('radio', { name: '30 days' }).click();
    await page.getByText('Julián Mora').click();
    await expect(page.getByText('Earnings, last 30 days')).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByRole('button', { name: 'Invite a driver' })).toBeDisabled();
    await captureState(page, 'drivers/offline-with-issue', MANAGER_DEVICES);
  });
});

test('empty', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/drivers' });
  await expect(page.getByText('Invite your first driver')).toBeVisible();
  await captureState(page, 'drivers/empty', MANAGER_DEVICES);

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('tab', { name: 'More' }).click();
  await captureState(page, 'navigation/more', ['phone']);
});

test('invited driver', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/drivers' });
  await expect(page.getByText('Invite your first driver')).toBeVisible();
  await pressButton(page, 'Invite a driver');
  await fillFields(page, { Name: 'Mateo Silva', 'E-mail': 'mateo@northhaul.example' });
  await pressButton(page, 'Send invitation');
  await pressButton(page, 'Done');
  await pressButton(page, /Mateo Silva/);
  await expect(page.getByText('No documents yet.')).toBeVisible();
  await captureState(page, 'drivers/invited', MANAGER_DEVICES);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Assign a vehicle');
  await expect(page.getByText('No active vehicles')).toBeVisible();
  await captureState(page, 'drivers/assign-vehicle-empty', MANAGER_DEVICES);
});

captureRequestStates({ name: 'drivers', role: 'admin', path: '/drivers', apiPath: '/drivers' });

test('long text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const name = 'María de los Ángeles Fernández-Etcheverry de la Santa Cruz II';
  const email = 'maria.fernandez-etcheverry@northhaul.example';
  const driver = await createDriver(backend, admin.orgId, { name, email, isOnShift: true, phone: '+598 99 123 456' });
  await createTrip(backend, admin, { driver, state: 'delivered', driverPayMinor: 1_234_567_800 });
  await createTrip(backend, admin, { driver, state: 'picked_up' });
  const page = await openApp({ user: admin, path: '/drivers' });
  await expect(page.getByText(name)).toBeVisible();
  await captureState(page, 'drivers/long-text', MANAGER_DEVICES);

  await page.getByText(name).click();
  await expect(page.getByText('Earnings, last 7 days')).toBeVisible();
  await captureState(page, 'drivers/profile-long-text', MANAGER_DEVICES);
});
