import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { createDriverOnTrip } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

test('a trip that misses its pickup window raises an alert that opens it', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const windowEnd = addMilliseconds(backend.clock.now(), 5 * MINUTE_MS).toISOString();
  const trip = await createTrip(backend, admin, { windowEnd });
  const page = await openApp({ user: admin, path: '/alerts' });

  await backend.clock.advance(6 * MINUTE_MS);
  await pressButton(page, new RegExp(`^Unread · ${trip.ref} is late for pickup`));

  await expect(page.getByRole('heading', { name: trip.ref })).toBeVisible();
});

test('a driver without a fix for 5 minutes raises an alert that opens the profile', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId, { isOnShift: true, position: KNOWN_ADDRESSES.pickup });
  const page = await openApp({ user: admin, path: '/alerts' });
  const alertRow = page.getByRole('button', { name: new RegExp(`^Unread · No location from ${driver.name}`) });

  // One large jump would look like a server outage, after which the alert is postponed.
  await expect(async () => {
    await backend.clock.advance(MINUTE_MS);
    await expect(alertRow).toBeVisible({ timeout: 3000 });
  }).toPass();
  await alertRow.click();

  await expect(page.getByRole('heading', { name: driver.name })).toBeVisible();
});

test("the manager sees a driver's reason for failing a trip", async ({ backend, openApp }) => {
  const { admin, driver } = await createDriverOnTrip(backend, { state: 'at_dropoff' });
  const managerPage = await openApp({ user: admin, path: '/alerts' });
  const driverPage = await openApp({ user: driver, path: '/driver/trip' });

  await pressButton(driverPage, 'Problem');
  await pressButton(driverPage, /Can't complete the trip/);
  await driverPage.getByRole('dialog').getByRole('textbox').fill('The gate is locked');
  await pressButton(driverPage, 'End trip as failed');

  await expect(managerPage.getByText(/The gate is locked/)).toBeVisible();
});
