import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { createDeliveredTrip } from '../support/delivered-trip.ts';
import { VIEWPORTS } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';

test('a double tap zooms into a proof photo', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  await createDeliveredTrip(backend, admin, { driver: await createDriver(backend, admin.orgId) });
  const page = await openApp({ user: admin });
  await page.getByRole('button', { name: /T-000001/ }).click();
  await page.getByRole('button', { name: 'View photo' }).click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo' }).last();
  await expect(photo).toBeVisible();

  await page.getByRole('dialog').dblclick({ delay: 30 });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * VIEWPORTS.tablet.width);
});
