import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES, type Device } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { chooseOption, fillFields, pressButton } from '../support/form-actions.ts';

const ALL_DEVICES: Device[] = [...MANAGER_DEVICES, 'small-phone'];

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await captureState(page, 'sign-in/empty', ALL_DEVICES);

  await pressButton(page, 'Sign in');
  await expect(page.getByText('Enter your password')).toBeVisible();
  await captureState(page, 'sign-in/validation', ALL_DEVICES);

  await fillFields(page, { 'E-mail': 'elena@northhaul.example', Password: 'wrong password' });
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await captureState(page, 'sign-in/error', ALL_DEVICES);

  await page.context().setOffline(true);
  await pressButton(page, 'Sign in');
  await expect(page.getByText("Can't reach sign-in")).toBeVisible();
  await captureState(page, 'sign-in/offline', ALL_DEVICES);
});

test('one-time code', async ({ openApp }) => {
  const page = await openApp({ path: '/redeem-code' });
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await captureState(page, 'one-time-code/empty', ALL_DEVICES);

  await fillFields(page, {
    'E-mail': 'mateo@northhaul.example',
    'One-time code': '1234 5678',
    'New password': 'a long password',
  });
  await pressButton(page, 'Set password and sign in');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await captureState(page, 'one-time-code/error', ALL_DEVICES);
});

test('forgot password', async ({ openApp }) => {
  const page = await openApp({ path: '/forgot-password' });
  await fillFields(page, { 'E-mail': 'elena@northhaul.example' });
  await captureState(page, 'forgot-password/filled', ALL_DEVICES);

  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await captureState(page, 'forgot-password/sent', ALL_DEVICES);
});

test('create organisation', async ({ openApp }) => {
  const page = await openApp({ path: '/create-organisation' });
  await expect(page.getByRole('heading', { name: 'Create organisation' })).toBeVisible();
  await captureState(page, 'create-organisation/empty', MANAGER_DEVICES);

  await pressButton(page, 'Continue');
  await expect(page.getByText('Choose a currency')).toBeVisible();
  await captureState(page, 'create-organisation/validation', MANAGER_DEVICES);

  await fillFields(page, { 'Organisation name': 'Andes Cargo' });
  await chooseOption(page, 'Currency', 'CLP');
  await pressButton(page, /^Time zone:/);
  await page.getByRole('searchbox').fill('san');
  await expect(page.getByText('Santiago')).toBeVisible();
  await captureState(page, 'create-organisation/time-zone', MANAGER_DEVICES);

  await pressButton(page, /^Santiago/);
  await pressButton(page, 'Continue');
  await fillFields(page, { 'Your name': 'Elena Duarte', 'E-mail': 'elena@andes.example', Password: 'a long password' });
  await captureState(page, 'create-organisation/account', MANAGER_DEVICES);

  await fillFields(page, { 'Setup code': '4F0A-91C2-7BD3-E658' });
  await pressButton(page, 'Create organisation');
  await expect(page.getByText('That setup code is wrong or has been used.')).toBeVisible();
  await captureState(page, 'create-organisation/error', MANAGER_DEVICES);
});

test('create organisation with large text', async ({ openApp }) => {
  const page = await openApp({ path: '/create-organisation', fontScale: 2 });
  await expect(page.getByRole('heading', { name: 'Create organisation' })).toBeVisible();
  await captureState(page, 'large-text/create-organisation', ['tablet', 'phone']);
});
