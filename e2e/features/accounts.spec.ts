import { createAdmin, createDriver, createUser, TEST_PASSWORD } from '@fleet/dev/testing/user-factories';
import { logIn } from '@fleet/server/features/auth/login-service';
import { range } from 'es-toolkit';
import { deactivateUser } from '@fleet/server/features/users/user-service';
import { expect, test } from '../support/fixtures.ts';
import { fillFields, pressButton } from '../support/form-actions.ts';

const NEW_PASSWORD = 'a brand new password';

test('an invited driver signs in with the code that the admin sees', async ({ backend, openApp }) => {
  const adminPage = await openApp({ user: await createAdmin(backend) });
  await pressButton(adminPage, /Invite a driver/);
  await fillFields(adminPage, { Name: 'Mateo Silva', 'E-mail': 'mateo@northhaul.example' });
  await pressButton(adminPage, 'Send invitation');
  const oneTimeCode = await adminPage.getByText(/^\d{4} \d{4}$/).innerText();

  const driverPage = await openApp({ device: 'phone' });
  await pressButton(driverPage, 'I have a code');
  await fillFields(driverPage, {
    'E-mail': 'mateo@northhaul.example',
    'One-time code': oneTimeCode,
    'New password': NEW_PASSWORD,
  });
  await pressButton(driverPage, 'Set password and sign in');

  await expect(driverPage).toHaveURL('/driver');
});

test('a manager resets a forgotten password with the e-mailed code', async ({ backend, openApp }) => {
  const { email } = await createAdmin(backend);
  const page = await openApp();
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => backend.emailSender.listEmails(email)).toHaveLength(1);
  const oneTimeCode = /\d{8}/.exec(backend.emailSender.listEmails(email)[0]?.text ?? '')?.[0] ?? '';

  await fillFields(page, { 'One-time code': oneTimeCode, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Set password and sign in');

  await expect(page).toHaveURL('/dashboard');
});

test('a deactivated manager is returned to Sign-in without touching the app', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const manager = await createUser(backend, admin.orgId, 'manager');
  const page = await openApp({ user: manager, path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await deactivateUser(backend, admin, manager.userId);

  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
});

test('Sign-in explains the lock after 5 wrong passwords', async ({ backend, openApp }) => {
  const { email } = await createAdmin(backend);
  await Promise.allSettled(range(5).map(() => logIn(backend, { email, password: 'a wrong password' })));
  const page = await openApp();

  await fillFields(page, { 'E-mail': email, Password: TEST_PASSWORD });
  await pressButton(page, 'Sign in');

  await expect(page.getByText(/Sign-in is locked for 15 minutes/)).toBeVisible();
});

test('a driver who deletes the account is returned to Sign-in', async ({ backend, openApp }) => {
  const driver = await createDriver(backend, (await createAdmin(backend)).orgId);
  const page = await openApp({ user: driver, path: '/driver/settings' });

  await pressButton(page, /^Delete account/);
  await fillFields(page, { 'Your password': TEST_PASSWORD });
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
