import { readFile } from 'node:fs/promises';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { expect, test } from '../support/fixtures.ts';

test("a manager exports last month's pay, which equals the report", async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  await createTrip(backend, admin, {
    driver,
    state: 'delivered',
    driverPayMinor: 1500,
    deliveredAt: '2026-12-01T12:00:00Z',
  });
  await createTrip(backend, admin, {
    driver,
    state: 'delivered',
    driverPayMinor: 2000,
    deliveredAt: '2026-12-31T12:00:00Z',
  });
  await createTrip(backend, admin, { driver, state: 'delivered', driverPayMinor: 9900 });
  const page = await openApp({ user: admin, path: '/reports' });

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: 'Last month' }).click();
  await expect(page.getByRole('radio', { name: 'Driver pay: $ 35.00' })).toBeVisible();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Driver pay' }).click();

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `Camila Rossi,${driver.email},2026-12-01,2026-12-31,2,2,0,35.00,USD`,
  );
});
