import { act, screen } from '@testing-library/react-native';
import { neverRespond } from '../../../testing/fake-api';
import { renderDriverApp } from '../../../testing/render-driver-app';
import { TEST_USER_ID } from '../../../testing/session-factories';
import { pressButton } from '../../../testing/user-actions';

async function renderWithUnsentIssue() {
  const { platform, services } = await renderDriverApp({
    url: '/driver/settings',
    api: { 'POST /shift/issues': neverRespond },
  });
  const { outbox } = services.getDriverServices(TEST_USER_ID);
  await act(() => outbox.enqueue([{ kind: 'issue', id: platform.createId(), fields: { reason: 'Flat tyre' } }]));
}

it('warns of unsent work before signing out', async () => {
  await renderWithUnsentIssue();

  await pressButton('Sign out');

  expect(screen.getByText(/1 item not yet uploaded/)).toBeOnTheScreen();
});

it('does not offer account deletion while work is unsent', async () => {
  await renderWithUnsentIssue();

  await pressButton('Delete account');

  expect(screen.getByText("Can't delete your account yet")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your password')).toBeNull();
});
