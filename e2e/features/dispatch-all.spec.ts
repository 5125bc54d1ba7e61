import { createAvailableDriver } from '@fleet/dev/testing/fleet-factories';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { expect, test } from '../support/fixtures.ts';

const LNG = -56.17;

function getLat(northKm: number): number {
  return -34.91 + northKm / 111.195;
}

test('Dispatch all sends each driver to the pickup that minimises the total', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  await createAvailableDriver(backend, admin.orgId, { name: 'Sofía Cabrera', position: { lat: getLat(0), lng: LNG } });
  await createAvailableDriver(backend, admin.orgId, { name: 'Mateo Silva', position: { lat: getLat(3), lng: LNG } });
  await createTrip(backend, admin, { customerName: 'Librería Puerto', pickupLat: getLat(2), pickupLng: LNG });
  await createTrip(backend, admin, { customerName: 'Óptica Prado', pickupLat: getLat(5), pickupLng: LNG });
  const page = await openApp({ user: admin });

  await page.getByRole('button', { name: 'Dispatch all' }).click();
  await expect(page.getByLabel('Saved vs one by one: 2.0 km')).toBeVisible();
  await page.getByRole('button', { name: 'Dispatch 2 trips' }).click();

  await expect(page.getByRole('button', { name: /Librería Puerto.*Sofía Cabrera.*Assigned/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Óptica Prado.*Mateo Silva.*Assigned/ })).toBeVisible();
});
