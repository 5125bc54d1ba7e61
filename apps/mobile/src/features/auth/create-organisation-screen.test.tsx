import { screen } from '@testing-library/react-native';
import { createErrorResponse, type ApiHandler } from '../../../testing/fake-api';
import { fillFields } from '../../../testing/form-actions';
import { renderScreen } from '../../../testing/render-screen';
import { buildSession } from '../../../testing/session-factories';
import { pressButton } from '../../../testing/user-actions';
import { CreateOrganisationScreen } from './create-organisation-screen';

async function chooseOption(label: string, searchText: string) {
  await pressButton(new RegExp(`^${label}:`));
  await fillFields({ Search: searchText });
  await pressButton(new RegExp(`^${searchText}`));
}

async function submitForm(handler: ApiHandler) {
  const result = await renderScreen(<CreateOrganisationScreen />, {
    role: 'signed_out',
    api: { 'POST /organisations': handler },
  });
  await fillFields({
    'Setup code': '4F0A-91C2-7BD3-E658',
    'Organisation name': 'North Haul',
    'Your name': 'Marta Silva',
    'E-mail': 'marta@example.com',
    Password: 'a long password',
  });
  await chooseOption('Time zone', 'Chicago');
  await chooseOption('Currency', 'JPY');
  await pressButton('Create organisation');
  return result;
}

it('sends the chosen time zone and currency', async () => {
  const { api } = await submitForm(buildSession());

  expect(api.listRequests('POST /organisations')).toMatchObject([
    { body: { name: 'North Haul', timeZone: 'America/Chicago', currency: 'JPY' } },
  ]);
});

it('accepts a corrected setup code after a refusal', async () => {
  const { api } = await submitForm(createErrorResponse(400, 'invalid_setup_code'));
  await screen.findByText('That setup code is wrong or has been used.');

  await fillFields({ 'Setup code': '4F0A-91C2-7BD3-E659' });
  await pressButton('Create organisation');

  expect(api.listRequests('POST /organisations')).toHaveLength(2);
});
