import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { expect, test } from '../support/fixtures.ts';

test("two deliveries with pay 1500 and 2000 show 35.00 in today's profile", async ({ backend, openApp }) => {
  const admin = await createAdmin(backend, { currency: 'USD' });
  const driver = await createDriver(backend, admin.orgId);
  await createTrip(backend, admin, { driver, state: 'delivered', driverPayMinor: 1500 });
  await createTrip(backend, admin, { driver, state: 'delivered', driverPayMinor: 2000 });
  const page = await openApp({ user: admin, path: '/drivers' });

  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('button', { name: driver.name }).click();

  await expect(page.getByRole('region', { name: 'Driver profile' })).toContainText('Earnings today$ 35.00');
});
