import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../testing/fake-api';
import { fillFields } from '../../../testing/form-actions';
import { renderScreen } from '../../../testing/render-screen';
import { buildSession } from '../../../testing/session-factories';
import { pressButton } from '../../../testing/user-actions';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { RedeemCodeScreen } from './redeem-code-screen';

const CODE_FIELDS = { 'One-time code': '1234 5678', 'New password': 'a long password' };
const REDEEM_OPTIONS = { role: 'signed_out', url: '/redeem-code?email=marta@example.com' } as const;

it('redeems a code that was entered in two groups', async () => {
  const { api } = await renderScreen(<RedeemCodeScreen />, {
    ...REDEEM_OPTIONS,
    api: { 'POST /auth/redeem-code': buildSession() },
  });

  await fillFields(CODE_FIELDS);
  await pressButton('Set password and sign in');

  expect(api.listRequests('POST /auth/redeem-code')).toMatchObject([
    { body: { email: 'marta@example.com', oneTimeCode: '12345678', password: 'a long password' } },
  ]);
});

it('keeps the fields when the code is refused', async () => {
  await renderScreen(<RedeemCodeScreen />, {
    ...REDEEM_OPTIONS,
    api: { 'POST /auth/redeem-code': createErrorResponse(400, 'invalid_code') },
  });

  await fillFields(CODE_FIELDS);
  await pressButton('Set password and sign in');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a long password');
});

it('asks for the code after a reset request', async () => {
  const { getPathname } = await renderScreen(<ForgotPasswordScreen />, {
    role: 'signed_out',
    api: { 'POST /auth/forgot-password': {} },
  });

  await fillFields({ 'E-mail': 'marta@example.com' });
  await pressButton('Send code');

  expect(getPathname()).toBe('/redeem-code');
});
