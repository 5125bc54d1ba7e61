import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorResponse, type ApiHandler } from '../../../testing/fake-api';
import { fillFields } from '../../../testing/form-actions';
import { renderScreen } from '../../../testing/render-screen';
import { buildSession } from '../../../testing/session-factories';
import { pressButton } from '../../../testing/user-actions';
import { CreateOrganisationScreen } from './create-organisation-screen';

const ADMIN_FIELDS = {
  'Your name': 'Marta Silva',
  'E-mail': 'marta@example.com',
  Password: 'a long password',
  'Setup code': '4F0A-91C2-7BD3-E658',
};

async function chooseOption(label: string, searchText: string) {
  await pressButton(new RegExp(`^${label}:`));
  await fillFields({ Search: searchText });
  await pressButton(new RegExp(`^${searchText}`));
}

async function renderFilledSteps(handler: ApiHandler = buildSession()) {
  const result = await renderScreen(<CreateOrganisationScreen />, {
    role: 'signed_out',
    api: { 'POST /organisations': handler },
  });
  await fillFields({ 'Organisation name': 'North Haul' });
  await chooseOption('Time zone', 'Chicago');
  await chooseOption('Currency', 'JPY');
  await pressButton('Continue');
  await fillFields(ADMIN_FIELDS);
  return result;
}

it('sends the fields of both steps', async () => {
  const { api } = await renderFilledSteps();

  await pressButton('Create organisation');

  expect(api.listRequests('POST /organisations')).toMatchObject([
    { body: { name: 'North Haul', timeZone: 'America/Chicago', currency: 'JPY', admin: { name: 'Marta Silva' } } },
  ]);
});

it('stays on the first step while it has an invalid field', async () => {
  await renderScreen(<CreateOrganisationScreen />, { role: 'signed_out' });

  await pressButton('Continue');

  expect(screen.getByText('Choose a currency')).toBeOnTheScreen();
});

it('keeps the values of both steps after going back', async () => {
  await renderFilledSteps();

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Marta Silva');
});

it('returns to the first step when navigation would leave the second', async () => {
  await renderFilledSteps();

  await act(() => router.replace('/sign-in'));

  expect(await screen.findByLabelText('Organisation name')).toHaveDisplayValue('North Haul');
});

it("shows a time zone's UTC offset", async () => {
  await renderScreen(<CreateOrganisationScreen />, { role: 'signed_out' });

  await pressButton(/^Time zone:/);
  await fillFields({ Search: 'Kolkata' });

  expect(screen.getByText('UTC+05:30 · Asia')).toBeOnTheScreen();
});

it('accepts a corrected setup code after a refusal', async () => {
  const { api } = await renderFilledSteps(createErrorResponse(400, 'invalid_setup_code'));
  await pressButton('Create organisation');
  await screen.findByText('That setup code is wrong or has been used.');

  await fillFields({ 'Setup code': '4F0A-91C2-7BD3-E659' });
  await pressButton('Create organisation');

  expect(api.listRequests('POST /organisations')).toHaveLength(2);
});
