import { createSetupCode } from '@fleet/server/features/organisations/setup-code-service';
import { expect, test } from '../support/fixtures.ts';
import { chooseOption, fillFields, pressButton } from '../support/form-actions.ts';

test('the first admin creates "North Haul" and gets an empty Dashboard with its prompts', async ({
  backend,
  openApp,
}) => {
  const setupCode = await createSetupCode(backend);
  const page = await openApp();

  await pressButton(page, 'Create organisation');
  await fillFields(page, { 'Organisation name': 'North Haul' });
  await chooseOption(page, 'Time zone', 'Chicago');
  await chooseOption(page, 'Currency', 'USD');
  await pressButton(page, 'Continue');
  await fillFields(page, {
    'Your name': 'Elena Duarte',
    'E-mail': 'elena@northhaul.example',
    Password: 'correct horse battery',
    'Setup code': setupCode,
  });
  await pressButton(page, 'Create organisation');

  await expect(page.getByRole('heading', { name: 'North Haul' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Invite a driver/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Add a vehicle/ })).toBeVisible();
  await expect(page.locator('.maplibregl-canvas')).toBeVisible();
  await expect(page.locator('.maplibregl-marker')).toHaveCount(0);
});
