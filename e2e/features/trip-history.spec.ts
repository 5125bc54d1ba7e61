import { buildTripFields } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { insertUnassignedTrips } from '@fleet/server/features/trips/trip-service';
import { createDeliveredTrip } from '../support/delivered-trip.ts';
import { expect, test } from '../support/fixtures.ts';

test('a search finds a trip beyond the first page', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const oldestTrip = buildTripFields({ customerName: 'Panadería Núñez' });
  const trips = [oldestTrip, ...Array(60).fill(buildTripFields())];
  await backend.database
    .transaction()
    .execute((transaction) => insertUnassignedTrips(backend, transaction, admin, trips));
  const page = await openApp({ user: admin, path: '/trips' });

  await page.getByRole('searchbox').fill('nunez');
  await page.getByRole('button', { name: /Panadería Núñez/ }).click();

  await expect(page.getByRole('heading', { name: 'T-000001' })).toBeVisible();
});

test('the review queue starts with the flagged proof and steps to the end', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  await createDeliveredTrip(backend, admin, { driver }, { lat: -34.9 });
  await createDeliveredTrip(backend, admin, { driver });
  const page = await openApp({ user: admin, path: '/trips' });

  await page.getByRole('button', { name: 'Review proofs' }).click();
  await expect(page.getByText('Taken 1.2 km from the drop-off.')).toBeVisible();
  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  await expect(page.getByRole('heading', { name: 'T-000002' })).toBeVisible();
  await page.getByRole('button', { name: 'Mark reviewed' }).click();

  await expect(page.getByText('Every proof is reviewed')).toBeVisible();
});
