import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { expect, test } from '../support/fixtures.ts';
import { fillFields, pressButton } from '../support/form-actions.ts';

const { pickup, dropoff } = KNOWN_ADDRESSES;

test('creates a trip from a suggestion and a pin placed by hand', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/dashboard/new-trip' });

  await fillFields(page, { Pickup: '18 de julio' });
  await pressButton(page, `${pickup.label}, Montevideo`);
  await fillFields(page, { 'Drop-off': 'Gate 4 of the port' });
  await pressButton(page, 'Place a pin on the map');
  await expect(page.getByText('Tap the map to place the drop-off')).toBeVisible();
  await page.mouse.click(250, 600);
  await pressButton(page, 'Done');
  await fillFields(page, { Customer: 'Farmacia del Centro', Fee: '420', 'Driver pay': '250.50' });
  await pressButton(page, 'Save and dispatch');

  await expect(page).toHaveURL(/\/dispatch$/);
  const trip = await backend.database.selectFrom('trips').selectAll().executeTakeFirstOrThrow();
  expect(trip).toMatchObject({ pickupLat: pickup.lat, dropoffAddress: 'Gate 4 of the port', driverPayMinor: 25_050 });
  expect(trip.dropoffLat).toBeLessThan(pickup.lat);
});

test('saves a dragged pin', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const { id, ref } = await createTrip(backend, admin);
  const page = await openApp({ user: admin, path: `/dashboard/trips/${id}/edit` });

  await page.getByLabel(/^Drop-off pin/).hover();
  await page.mouse.down();
  await page.mouse.move(500, 150, { steps: 5 });
  await page.mouse.up();
  await pressButton(page, 'Save');

  await expect(page.getByText(`${ref} saved`)).toBeVisible();
  const trip = await backend.database.selectFrom('trips').selectAll().executeTakeFirstOrThrow();
  expect(trip.dropoffAddress).toBe(dropoff.label);
  expect(trip.dropoffLat).toBeGreaterThan(pickup.lat);
});

test('tries a cancelled trip again as a linked trip', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const { id, customerName } = await createTrip(backend, admin, { state: 'cancelled' });
  const page = await openApp({ user: admin, path: `/dashboard/trips/${id}` });

  await pressButton(page, 'Try again');
  await pressButton(page, 'Save');

  await expect
    .poll(() => backend.database.selectFrom('trips').selectAll().where('previousTripId', '=', id).execute())
    .toMatchObject([{ state: 'unassigned', customerName }]);
});
