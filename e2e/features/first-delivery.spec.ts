import { createGazetteerGeocoder } from '@fleet/server/adapters/gazetteer-geocoder';
import { createSetupCode } from '@fleet/server/features/organisations/setup-code-service';
import type { Page } from '@playwright/test';
import { takePhoto } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { chooseOption, fillFields, pressButton } from '../support/form-actions.ts';

const PASSWORD = 'correct horse battery';
const DRIVER_EMAIL = 'lukasz@wisla.example';
const DROPOFF = { lat: 50.0517, lng: 19.9449 };

test.use({
  backendOptions: {
    createAdapters: ({ database, config }) => ({ geocoder: createGazetteerGeocoder(database, config.DATABASE_URL) }),
  },
});

async function createOrganisation(page: Page, setupCode: string): Promise<void> {
  await pressButton(page, 'Create organisation');
  await fillFields(page, { 'Organisation name': 'Wisła Kurier' });
  await chooseOption(page, 'Time zone', 'Warsaw');
  await chooseOption(page, 'Currency', 'PLN');
  await pressButton(page, 'Continue');
  await fillFields(page, {
    'Your name': 'Zofia Nowak',
    'E-mail': 'zofia@wisla.example',
    Password: PASSWORD,
    'Setup code': setupCode,
  });
  await pressButton(page, 'Create organisation');
}

async function addVehicle(page: Page): Promise<void> {
  await pressButton(page, /Add a vehicle/);
  await fillFields(page, { Plate: 'KR 4821A', 'Make and model': 'Fiat Doblò', 'Capacity (kg)': '750' });
  await pressButton(page, 'Save');
}

/** Returns the one-time code. */
async function inviteDriver(page: Page): Promise<string> {
  await pressButton(page, /Invite a driver/);
  await fillFields(page, { Name: 'Łukasz Wójcik', 'E-mail': DRIVER_EMAIL });
  await pressButton(page, 'Send invitation');
  const oneTimeCode = await page.getByText(/^\d{4} \d{4}$/).innerText();
  await pressButton(page, 'Done');
  return oneTimeCode;
}

async function startFirstShift(page: Page, oneTimeCode: string): Promise<void> {
  await pressButton(page, 'I have a code');
  await fillFields(page, { 'E-mail': DRIVER_EMAIL, 'One-time code': oneTimeCode, 'New password': PASSWORD });
  await pressButton(page, 'Set password and sign in');
  await page.getByRole('switch', { name: 'On shift' }).click();
  await pressButton(page, 'Continue');
}

/** The gazetteer has no streets of Kraków, so the pickup gets the town's position. */
async function createTrip(page: Page): Promise<void> {
  await pressButton(page, 'New trip');
  await fillFields(page, { Pickup: 'Floriańska 12, Kraków' });
  await pressButton(page, /^Kraków/);
  await fillFields(page, { 'Drop-off': `${DROPOFF.lat}, ${DROPOFF.lng}` });
  await expect(page.getByRole('button', { name: 'Adjust pin' })).toHaveCount(2);
  await fillFields(page, { Customer: 'Księgarnia Pod Globusem', Fee: '45,50', 'Driver pay': '28' });
  await pressButton(page, 'Save');
}

async function deliverTrip(page: Page): Promise<void> {
  for (const step of ['Accept', 'Arrived at pickup', 'Picked up', 'Arrived at drop-off', 'Add proof of delivery']) {
    await pressButton(page, step);
  }
  await takePhoto(page);
  await pressButton(page, 'Delivered');
}

test('a new organisation in Kraków goes from its setup code to a reviewed proof', async ({ backend, openApp }) => {
  const managerPage = await openApp();
  await createOrganisation(managerPage, await createSetupCode(backend));
  await addVehicle(managerPage);
  const oneTimeCode = await inviteDriver(managerPage);
  const driverPage = await openApp({ device: 'phone', position: DROPOFF });
  await startFirstShift(driverPage, oneTimeCode);
  await expect(managerPage.getByLabel('Łukasz Wójcik · Available', { exact: true })).toBeVisible();
  await createTrip(managerPage);

  // Two taps from the Dashboard.
  await pressButton(managerPage, 'Dispatch T-000001');
  await pressButton(managerPage, /^Auto/);
  await deliverTrip(driverPage);

  // One tap from the Dashboard.
  await pressButton(managerPage, /Księgarnia Pod Globusem.*Delivered/);
  await expect(managerPage.getByRole('button', { name: 'View photo' })).toBeVisible();
  await pressButton(managerPage, 'Mark reviewed');

  await expect(managerPage.getByText('Proof of delivery · Reviewed')).toBeVisible();
  await expect(managerPage.getByLabel(/^Fee: .*45\.50/)).toBeVisible();
  await driverPage.getByRole('tab', { name: 'Earnings' }).click();
  await expect(
    driverPage
      .getByText(/zł\s28\.00/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});
