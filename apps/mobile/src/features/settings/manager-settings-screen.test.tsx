import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createPage, neverRespond } from '../../../testing/fake-api';
import { confirmDialog, fillFields } from '../../../testing/form-actions';
import { renderScreen } from '../../../testing/render-screen';
import { buildSession } from '../../../testing/session-factories';
import { pressButton } from '../../../testing/user-actions';
import { AccountSync } from './account-sync';
import { ManagerSettingsScreen } from './manager-settings-screen';

const { user, organisation } = buildSession();

function getTripEventsSwitch() {
  return screen.getByRole('switch', { name: 'Trip events' });
}

it('updates a toggle before the server responds', async () => {
  const { api } = await renderScreen(<ManagerSettingsScreen />, { api: { 'PATCH /me': neverRespond } });

  await userEvent.press(getTripEventsSwitch());

  expect(getTripEventsSwitch()).not.toBeChecked();
  expect(api.listRequests('PATCH /me')).toMatchObject([{ body: { alertPrefs: { tripEvents: false } } }]);
});

it('reverts a toggle when the request fails', async () => {
  await renderScreen(<ManagerSettingsScreen />, {
    api: { 'PATCH /me': createErrorResponse(503, 'service_unavailable') },
  });

  await userEvent.press(getTripEventsSwitch());

  await waitFor(() => expect(getTripEventsSwitch()).toBeChecked());
});

it('hides the organisation and the team from a manager', async () => {
  await renderScreen(<ManagerSettingsScreen />, { role: 'manager' });

  expect(screen.queryByRole('button', { name: /Edit organisation|Team/ })).toBeNull();
});

it('shows the saved distance unit', async () => {
  await renderScreen(<ManagerSettingsScreen />, {
    api: { 'PATCH /organisation': { ...organisation, distanceUnit: 'mi' } },
  });

  await pressButton('Edit organisation');
  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Kilometres')).toBeNull());
  expect(screen.getByText('Miles')).toBeOnTheScreen();
});

it('locks the currency once trips exist', async () => {
  await renderScreen(<ManagerSettingsScreen />, {
    api: { 'GET /organisation': { ...organisation, isCurrencyLocked: true } },
  });

  await pressButton('Edit organisation');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Currency: USD' })).toBeDisabled());
});

it('shows a change that was made on another device', async () => {
  const account = { user, organisation: { ...organisation, name: 'South Haul' } };

  await renderScreen(
    <>
      <AccountSync />
      <ManagerSettingsScreen />
    </>,
    { api: { 'GET /me': account } },
  );

  expect(await screen.findByText('South Haul')).toBeOnTheScreen();
});

it('signs out after confirmation', async () => {
  const { services } = await renderScreen(<ManagerSettingsScreen />);

  await pressButton('Sign out');
  await confirmDialog('Sign out');

  expect(services.session.store.getState().account).toBeNull();
});

it('signs out after deleting the account', async () => {
  const { services } = await renderScreen(<ManagerSettingsScreen />, {
    role: 'manager',
    api: { 'POST /me/deletion': null },
  });

  await pressButton('Delete account');
  await fillFields({ 'Your password': 'a long password' });
  await pressButton('Delete my account');

  expect(services.session.store.getState().account).toBeNull();
});

it('offers organisation deletion to the last admin', async () => {
  await renderScreen(<ManagerSettingsScreen />, { api: { 'GET /users': createPage([user]) } });

  await pressButton('Delete account');

  expect(await screen.findByLabelText('Type “North Haul” to confirm')).toBeOnTheScreen();
});
