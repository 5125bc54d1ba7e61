import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { findOpenTrip } from '@fleet/server/features/trips/trip-queries';
import { expect, test } from '../support/fixtures.ts';

const { pickup, dropoff } = KNOWN_ADDRESSES;
const KM_PER_DEGREE = 111.195;

function getShiftNorthOfPickup(distanceKm: number) {
  return { isOnShift: true, position: { lat: pickup.lat + distanceKm / KM_PER_DEGREE, lng: pickup.lng } };
}

for (const device of ['tablet', 'phone'] as const) {
  test(`the 2 km driver ranks first and Auto assigns them on a ${device}`, async ({ backend, openApp }) => {
    const admin = await createAdmin(backend);
    await createDriver(backend, admin.orgId, { name: 'Andrés Vidal', ...getShiftNorthOfPickup(8) });
    const nearDriver = await createDriver(backend, admin.orgId, { name: 'Mateo Silva', ...getShiftNorthOfPickup(2) });
    const page = await openApp({ user: admin, device });

    await page.getByRole('button', { name: 'New trip' }).click();
    await page.getByLabel('Pickup', { exact: true }).fill(pickup.label);
    await expect(page.getByRole('button', { name: 'Adjust pin' })).toHaveCount(1);
    await page.getByLabel('Drop-off', { exact: true }).fill(dropoff.label);
    await expect(page.getByRole('button', { name: 'Adjust pin' })).toHaveCount(2);
    await page.getByLabel('Customer', { exact: true }).fill('Farmacia del Centro');
    await page.getByRole('button', { name: 'Save and dispatch' }).click();

    await expect(page.getByRole('button', { name: /trips today/ })).toHaveText([
      /Mateo Silva.*2\.0 km/,
      /Andrés Vidal.*8\.0 km/,
    ]);

    await page.getByRole('button', { name: 'Auto' }).click();

    await expect(page.getByRole('button', { name: /Farmacia del Centro.*Mateo Silva.*Assigned/ })).toBeVisible();
    const trip = await findOpenTrip(backend.database, { orgId: admin.orgId, driverId: nearDriver.userId });
    expect(trip?.state).toBe('assigned');
  });
}
