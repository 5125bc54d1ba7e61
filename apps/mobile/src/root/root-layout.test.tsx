import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../testing/render-screen';
import { buildSession } from '../../testing/session-factories';

it.each([
  ['signed_out', '/', '/sign-in'],
  ['manager', '/', '/dashboard'],
  ['driver', '/', '/driver'],
  ['manager', '/vehicles', '/vehicles'],
  ['signed_out', '/vehicles', '/sign-in'],
  ['driver', '/vehicles', '/driver'],
  ['manager', '/driver/earnings', '/dashboard'],
  ['manager', '/sign-in', '/dashboard'],
])('routes role=%s from url=%s to %s', async (role, url, expectedPath) => {
  const app = await renderApp({ role, url });

  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});

it.each([
  ['manager', '/dashboard'],
  ['driver', '/driver'],
])('redirects role=%s to %s after sign-in', async (role, expectedPath) => {
  const app = await renderApp({ role: 'signed_out', url: '/sign-in' });

  await act(() => app.services.session.signIn(buildSession({ role })));

  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});

it('returns to sign-in after a sign-out', async () => {
  const app = await renderApp({ url: '/vehicles' });

  await act(() => app.services.session.signOut());

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});

it('navigates from an unknown link to the home screen', async () => {
  const app = await renderApp({ url: '/unknown' });

  await userEvent.press(screen.getByRole('button', { name: 'Go to start' }));

  await waitFor(() => expect(app.getPathname()).toBe('/dashboard'));
});

it('recovers from a crash', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = jest.fn(() => {
    throw new Error('map failed');
  });
  await renderApp({ url: '/dashboard', platform: { streetMap: { View: MapView } } });
  MapView.mockImplementation(() => null);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
