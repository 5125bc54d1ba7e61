import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, type ApiHandler } from '../../../testing/fake-api';
import { fillFields } from '../../../testing/form-actions';
import { renderScreen } from '../../../testing/render-screen';
import { buildSession } from '../../../testing/session-factories';
import { pressButton } from '../../../testing/user-actions';
import { InviteSheet } from './invite-sheet';

const INVITATION = { user: buildSession({ name: 'Mateo Silva' }).user, oneTimeCode: '12345678', isEmailSent: true };

async function renderFilledSheet(handler: ApiHandler, invitee: 'driver' | 'team' = 'driver') {
  const result = await renderScreen(<InviteSheet invitee={invitee} onClose={jest.fn()} />, {
    api: { 'POST /invite': handler },
  });
  await fillFields({ Name: 'Mateo Silva', 'E-mail': 'mateo@example.com' });
  return result;
}

it('shows the code after inviting', async () => {
  await renderFilledSheet(INVITATION);

  await pressButton('Send invitation');

  expect(await screen.findByText('1234 5678')).toBeOnTheScreen();
});

it('says when the e-mail was not sent', async () => {
  await renderFilledSheet({ ...INVITATION, isEmailSent: false });

  await pressButton('Send invitation');

  expect(await screen.findByText("The e-mail wasn't sent")).toBeOnTheScreen();
});

it('invites a teammate with the chosen role', async () => {
  const { api } = await renderFilledSheet(INVITATION, 'team');

  await userEvent.press(screen.getByRole('radio', { name: 'Admin' }));
  await pressButton('Send invitation');

  expect(api.listRequests('POST /invite')).toMatchObject([{ body: { role: 'admin', phone: null } }]);
});

it('says that an address is in use', async () => {
  await renderFilledSheet(createErrorResponse(409, 'email_in_use'));

  await pressButton('Send invitation');

  expect(await screen.findByText('That e-mail address already has an account.')).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await renderFilledSheet(INVITATION);

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('cannot be sent while offline', async () => {
  await renderScreen(<InviteSheet invitee="driver" onClose={jest.fn()} />, { device: { isOnline: false } });

  expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
});
