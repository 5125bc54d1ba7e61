import { screen } from '@testing-library/react-native';
import { createErrorResponse, createPage, type ApiHandlers } from '../../../testing/fake-api';
import { confirmDialog, fillFields } from '../../../testing/form-actions';
import { renderScreen } from '../../../testing/render-screen';
import { buildSession } from '../../../testing/session-factories';
import { pressButton } from '../../../testing/user-actions';
import { text } from '../../platform/native/text';
import { TeamScreen } from './team-screen';

const admin = buildSession().user;
const manager = buildSession({ id: 'manager-id', role: 'manager', name: 'Bruno Paz' }).user;
const invitee = buildSession({ id: 'invitee-id', name: 'Irene Sosa', isInvitationPending: true }).user;

function renderTeam(api: ApiHandlers = {}) {
  return renderScreen(<TeamScreen />, { api: { 'GET /users': createPage([admin, manager, invitee]), ...api } });
}

it('shows a member as deactivated after confirmation', async () => {
  const deactivated = { ...manager, active: false };
  const { api } = await renderTeam({ 'POST /users/manager-id/deactivate': deactivated });
  await pressButton(/Bruno Paz/);
  api.setHandlers({ 'GET /users': createPage([admin, deactivated]) });

  await pressButton('Deactivate');
  await confirmDialog('Deactivate');

  expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
});

it("does not offer to deactivate the admin's own account", async () => {
  await renderTeam();

  await pressButton(/Marta Silva/);

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
});

it('breaks an e-mail address before the @ when the text is large', async () => {
  const api = { 'GET /users': createPage([{ ...manager, email: 'bruno@example.com' }]) };
  const platform = { text: { ...text, getFontScale: () => 2 } };
  await renderScreen(<TeamScreen />, { api, platform, windowSize: 'phone' });

  await pressButton(/Bruno Paz/);

  expect(screen.getByText(/@example/).children).toEqual(['bruno\n@example.com']);
});

it('shows the new code of a resent invitation', async () => {
  await renderTeam({
    'POST /users/invitee-id/invitation': { user: invitee, oneTimeCode: '87654321', isEmailSent: true },
  });

  await pressButton(/Irene Sosa/);
  await pressButton('Resend invitation');

  expect(await screen.findByText('8765 4321')).toBeOnTheScreen();
});

it('saves an edited member', async () => {
  const { api } = await renderTeam({ 'PATCH /users/manager-id': manager });
  await pressButton(/Bruno Paz/);

  await pressButton('Edit');
  await fillFields({ 'Phone (optional)': '099 123 456' });
  await pressButton('Save');

  expect(api.listRequests('PATCH /users/{id}')).toMatchObject([
    { body: { name: 'Bruno Paz', phone: '099 123 456', role: 'manager' } },
  ]);
});

it('loads the team again on Retry', async () => {
  const { api } = await renderTeam({ 'GET /users': createErrorResponse(403, 'forbidden') });
  await screen.findByText("Couldn't load the team");
  api.setHandlers({ 'GET /users': createPage([manager]) });

  await pressButton('Retry');

  expect(await screen.findByText('Bruno Paz')).toBeOnTheScreen();
});

it('sends a manager back to Settings', async () => {
  const { getPathname } = await renderScreen(<TeamScreen />, { role: 'manager', url: '/settings/team' });

  expect(getPathname()).toBe('/settings');
});
