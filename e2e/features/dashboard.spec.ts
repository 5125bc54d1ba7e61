import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { expect, test } from '../support/fixtures.ts';

test('a manager who was offline sees what changed meanwhile', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const trip = await createTrip(backend, admin);
  const page = await openApp({ user: admin });
  const dispatchButton = page.getByRole('button', { name: `Dispatch ${trip.ref}` });
  await expect(dispatchButton).toBeEnabled();

  await page.context().setOffline(true);
  await expect(dispatchButton).toBeDisabled();
  await createTrip(backend, admin, { customerName: 'Librería Puerto' });
  await page.context().setOffline(false);

  await expect(page.getByText('Librería Puerto')).toBeVisible();
  await expect(dispatchButton).toBeEnabled();
});

test('a trip is at risk while its driver is too far away to make the window', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId, { isOnShift: true, position: { lat: -34.7, lng: -56.18 } });
  await createTrip(backend, admin, { driver, state: 'accepted', windowEnd: '2027-01-12T13:50:00Z' });

  const page = await openApp({ user: admin });

  await expect(page.getByRole('button', { name: /Farmacia del Centro.*At risk/ })).toBeVisible();
});

test("dragging the phone's sheet up gives the list the whole screen", async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), device: 'phone' });
  await page.getByRole('button', { name: 'Expand panel' }).hover();

  await page.mouse.down();
  await page.mouse.move(195, 40, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show map' })).toBeVisible();
});
