import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { createDeliveredTrip } from '../support/delivered-trip.ts';
import { expect, test } from '../support/fixtures.ts';

test('a delivered trip lists its steps with times, and its proofs open full screen', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  await createDeliveredTrip(backend, admin, { driver, deliveredAt: '2027-01-12T13:00:00Z' });
  const page = await openApp({ user: admin });

  await page.getByRole('button', { name: /T-000001/ }).click();

  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toContainText([
    'Created09:36',
    'Assigned09:40',
    'Accepted09:44',
    'Arrived at pickup09:48',
    'Picked up09:52',
    'Arrived at drop-off09:56',
    'Delivered10:00Received by Ana Méndez',
  ]);

  await page.getByRole('button', { name: 'View photo' }).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo' }).last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  expect(await page.getByRole('dialog').boundingBox()).toMatchObject({ ...page.viewportSize() });

  await page.getByRole('button', { name: 'Next image' }).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Signature' }).last()).toHaveJSProperty(
    'naturalWidth',
    600,
  );

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  await expect(page.getByText('Proof of delivery · Reviewed')).toBeVisible();
});
