import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { getDriver } from '@fleet/server/features/drivers/driver-queries';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

const POSITION = { lat: -34.9012, lng: -56.1645 };

test("starting a shift puts an available pin on the manager's map within 20 s", async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId, { name: 'Camila Rossi' });
  const managerPage = await openApp({ user: admin });
  await expect(managerPage.getByRole('button', { name: 'New trip' }).first()).toBeVisible();
  const driverPage = await openApp({ user: driver, position: POSITION });

  await driverPage.getByRole('switch', { name: 'On shift' }).click();
  await pressButton(driverPage, 'Continue');

  await expect(managerPage.getByLabel('Camila Rossi · Available', { exact: true })).toBeVisible({ timeout: 20_000 });
  expect(await getDriver(backend.database, { orgId: admin.orgId, driverId: driver.userId })).toMatchObject(POSITION);
});
