import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';
import { fillFields, pressButton } from '../support/form-actions.ts';
import { chooseCsvFile } from '../support/trip-import.ts';

const { pickup, dropoff, farDriver } = KNOWN_ADDRESSES;

const LINES = [
  'Address;Customer;Date;Fee',
  `${dropoff.label};Clínica Sur;03/04/2027;1,500`,
  'Avenida Ita;Ferretería Malvín;03/04/2027;19,99',
];

/** Resolves the ambiguous date and amount, the missing pickup and the incomplete address of `LINES`. */
async function importFile(page: Page): Promise<void> {
  await chooseCsvFile(page, LINES);
  await pressButton(page, '3 April');
  await pressButton(page, '1500');
  await pressButton(page, 'Fill in once');
  await fillFields(page, { Pickup: '18 de julio' });
  await pressButton(page, `${pickup.label}, Montevideo`);
  await pressButton(page, 'Apply');
  await expect(page.getByRole('button', { name: 'Import 1 trip' })).toBeEnabled();
  await page.getByText(`Did you mean ${farDriver.label}?`).click();
  await pressButton(page, 'Save row');
  await pressButton(page, 'Import 2 trips');
}

test('imports a file after its questions are answered', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/trips/import' });

  await importFile(page);

  await expect(page.getByRole('heading', { name: '2 trips imported' })).toBeVisible();
  expect(await backend.database.selectFrom('trips').selectAll().orderBy('ref').execute()).toMatchObject([
    {
      pickupLat: pickup.lat,
      dropoffLat: dropoff.lat,
      feeMinor: 150_000,
      windowStart: expect.stringMatching(/^2027-04-03/),
    },
    { pickupLat: pickup.lat, dropoffLat: farDriver.lat, feeMinor: 1999, dropoffAddress: farDriver.label },
  ]);
});

test('flags the rows of a file that is chosen a second time', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/trips/import' });
  await importFile(page);

  await pressButton(page, 'Import another file');
  await chooseCsvFile(page, LINES);
  await pressButton(page, '3 April');

  await expect(page.getByText('2 already imported')).toBeVisible();
});

test('shows a preview that arrived while another tab was open', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/trips/import' });
  const tabChanged = Promise.withResolvers();
  await page.route('**/trip-imports/preview', (route) => tabChanged.promise.then(() => route.continue()));
  await chooseCsvFile(page, LINES);
  await expect(page.getByRole('progressbar', { name: 'Sending the file' })).toBeVisible();
  await page.getByRole('tab', { name: 'Vehicles' }).click();
  tabChanged.resolve(undefined);
  await page.waitForResponse('**/trip-imports/preview');

  await page.getByRole('tab', { name: 'Trips' }).click();

  await expect(page.getByRole('button', { name: '3 April' })).toBeEnabled();
});
