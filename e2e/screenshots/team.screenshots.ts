import { createAdmin, createUser } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields, pressButton } from '../support/form-actions.ts';
import { captureRequestStates } from '../support/request-states.ts';

const PATH = '/settings/team';
const ADMIN_CONTACT = { email: 'elena@northhaul.example', phone: '+598 99 204 118' };

test('team', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend, {}, ADMIN_CONTACT);
  await createUser(backend, admin.orgId, 'manager', {
    name: 'Bruno Paz',
    email: 'bruno@northhaul.example',
    phone: '+598 99 123 456',
  });
  await createUser(backend, admin.orgId, 'manager', {
    name: 'Paula Acosta',
    email: 'paula@northhaul.example',
    active: false,
  });
  await createUser(backend, admin.orgId, 'admin', {
    name: 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo',
    email: 'maria.fernandez@northhaul.example',
  });
  const page = await openApp({ user: admin, path: PATH });

  await pressButton(page, 'Invite a teammate');
  await fillFields(page, { Name: 'Irene Sosa', 'E-mail': admin.email });
  await pressButton(page, 'Send invitation');
  await expect(page.getByText('That e-mail address already has an account.')).toBeVisible();
  await captureState(page, 'invitation/validation', MANAGER_DEVICES);

  await fillFields(page, { 'E-mail': 'irene@northhaul.example' });
  await pressButton(page, 'Send invitation');
  await expect(page.getByText('One-time code', { exact: true })).toBeVisible();
  await captureState(page, 'invitation/code', MANAGER_DEVICES);

  await pressButton(page, 'Done');
  await expect(page.getByText('Invited')).toBeVisible();
  await captureState(page, 'team/filled', MANAGER_DEVICES);

  await pressButton(page, /Bruno Paz/);
  await captureState(page, 'team/member', MANAGER_DEVICES);

  await pressButton(page, 'Deactivate');
  await captureState(page, 'team/deactivate', MANAGER_DEVICES);

  await pressButton(page, 'Cancel');
  await pressButton(page, /Irene Sosa/);
  await captureState(page, 'team/invited-member', MANAGER_DEVICES);

  await pressButton(page, 'Edit');
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await captureState(page, 'team/edit-offline', MANAGER_DEVICES);
});

test('team and invitation with large text', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend, {}, ADMIN_CONTACT), path: PATH, fontScale: 2 });
  await pressButton(page, 'Invite a teammate');
  await fillFields(page, { Name: 'Irene Sosa', 'E-mail': 'irene@northhaul.example' });
  await pressButton(page, 'Send invitation');
  await expect(page.getByText('One-time code', { exact: true })).toBeVisible();
  await captureState(page, 'large-text/invitation-code', ['tablet', 'phone']);

  await pressButton(page, 'Done');
  await pressButton(page, /Irene Sosa/);
  await captureState(page, 'large-text/team-member', ['tablet', 'phone']);
});

captureRequestStates({ name: 'team', role: 'admin', path: PATH, apiPath: '/users' });
