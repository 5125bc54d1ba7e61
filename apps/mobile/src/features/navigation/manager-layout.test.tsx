import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../testing/render-screen';

it('opens a destination from the rail', async () => {
  const { getPathname } = await renderApp({ url: '/drivers' });

  await userEvent.press(await screen.findByRole('tab', { name: 'Reports' }));

  expect(getPathname()).toBe('/reports');
});

it('opens a secondary destination from More on a phone', async () => {
  const { getPathname } = await renderApp({ url: '/drivers', windowSize: 'phone' });

  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await userEvent.press(screen.getByRole('button', { name: 'Reports' }));

  await waitFor(() => expect(getPathname()).toBe('/reports'));
});

it('marks More as selected on a secondary destination', async () => {
  await renderApp({ url: '/reports', windowSize: 'phone' });

  expect(await screen.findByRole('tab', { name: 'More' })).toBeSelected();
});

it('shows the unread count on Alerts', async () => {
  await renderApp({ url: '/drivers', api: { 'GET /alerts/unread-count': { unreadCount: 3 } } });

  expect(await screen.findByRole('tab', { name: 'Alerts, 3 unread' })).toBeOnTheScreen();
});
