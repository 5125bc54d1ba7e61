import { screen } from '@testing-library/react-native';
import { createErrorResponse, type ApiHandler } from '../../../testing/fake-api';
import { fillFields } from '../../../testing/form-actions';
import { renderScreen } from '../../../testing/render-screen';
import { buildSession } from '../../../testing/session-factories';
import { pressButton } from '../../../testing/user-actions';
import { SignInScreen } from './sign-in-screen';

const CREDENTIALS = { 'E-mail': ' Marta@Example.com ', Password: 'correct horse battery' };

function renderSignIn(login: ApiHandler = buildSession()) {
  return renderScreen(<SignInScreen />, { role: 'signed_out', api: { 'POST /auth/login': login } });
}

it('starts a session with the entered credentials', async () => {
  const { api, services } = await renderSignIn();

  await fillFields(CREDENTIALS);
  await pressButton('Sign in');

  expect(api.listRequests('POST /auth/login')).toMatchObject([
    { body: { email: 'marta@example.com', password: 'correct horse battery' } },
  ]);
  expect(services.session.store.getState().account?.user.name).toBe('Marta Silva');
});

it('names the missing fields and sends nothing', async () => {
  const { api } = await renderSignIn();

  await pressButton('Sign in');

  expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/login')).toEqual([]);
});

it.each([
  ['a wrong password', createErrorResponse(401, 'invalid_credentials'), 'Wrong e-mail or password.'],
  ['a locked account', createErrorResponse(429, 'account_locked'), /locked for 15 minutes/],
  ['no network', () => Promise.reject(new TypeError('Network request failed')), "Can't reach sign-in"],
])('explains %s', async (_cause, login, expectedText) => {
  await renderSignIn(login);

  await fillFields(CREDENTIALS);
  await pressButton('Sign in');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('passes the typed address to the password reset', async () => {
  const { getPathnameWithParams } = await renderSignIn();

  await fillFields({ 'E-mail': 'marta@example.com' });
  await pressButton('Forgot password?');

  expect(decodeURIComponent(getPathnameWithParams())).toBe('/forgot-password?email=marta@example.com');
});
