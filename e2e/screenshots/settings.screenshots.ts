import { createAdmin, createDriver, createUser } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { DRIVER_DEVICES, MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields, pressButton } from '../support/form-actions.ts';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo';

test('admin settings', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend, {}, { email: 'elena@northhaul.example' });
  const page = await openApp({ user: admin, path: '/settings' });
  await expect(page.getByRole('switch', { name: 'Trip events' })).toBeVisible();
  await captureState(page, 'settings/admin', MANAGER_DEVICES);

  await pressButton(page, 'Edit organisation');
  await captureState(page, 'settings/edit-organisation', MANAGER_DEVICES);
  await pressButton(page, 'Close');

  await pressButton(page, 'Delete account');
  await expect(page.getByRole('heading', { name: 'Delete organisation?' })).toBeVisible();
  await captureState(page, 'settings/delete-organisation', MANAGER_DEVICES);
});

test('manager settings', async ({ backend, openApp }) => {
  const { orgId } = await createAdmin(backend, {
    name: 'Cooperativa de Transportes y Mudanzas del Río de la Plata SRL',
  });
  const manager = await createUser(backend, orgId, 'manager', { name: LONG_NAME, email: 'maria@northhaul.example' });
  const page = await openApp({ user: manager, path: '/settings', notificationPermission: 'blocked' });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureState(page, 'settings/long-text-and-permission-denied', MANAGER_DEVICES);

  await page.context().setOffline(true);
  await pressButton(page, 'Edit profile');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await captureState(page, 'settings/offline', MANAGER_DEVICES);
});

test('driver settings', async ({ backend, openApp }) => {
  const { orgId } = await createAdmin(backend);
  const driver = await createDriver(backend, orgId, { email: 'camila@northhaul.example' });
  const page = await openApp({ user: driver, path: '/driver/settings' });
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureState(page, 'driver-settings/filled', DRIVER_DEVICES);

  await pressButton(page, 'Delete account');
  await captureState(page, 'driver-settings/delete-account', DRIVER_DEVICES);
  await pressButton(page, 'Close');

  await pressButton(page, 'Change password');
  await fillFields(page, { 'Current password': 'wrong password', 'New password': 'a brand new password' });
  await pressButton(page, 'Save password');
  await expect(page.getByText('That password is wrong.')).toBeVisible();
  await captureState(page, 'driver-settings/change-password', DRIVER_DEVICES);
});
