import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import type { Page } from '@playwright/test';
import { createDeliveredTrip } from '../support/delivered-trip.ts';
import { expect, test as baseTest } from '../support/fixtures.ts';

// `page` shows a delivered trip, opened from the Dashboard.
const test = baseTest.extend({
  page: async ({ backend, openApp }, use) => {
    const admin = await createAdmin(backend);
    const driver = await createDriver(backend, admin.orgId);
    await createDeliveredTrip(backend, admin, { driver, deliveredAt: '2027-01-12T13:00:00Z' });
    const page = await openApp({ user: admin });
    await page.getByRole('button', { name: /T-000001/ }).click();
    await use(page);
  },
});

function getViewerImage(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('img', { name }).last();
}

test('a delivered trip lists its steps with times', async ({ page }) => {
  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toContainText([
    'Created09:36',
    'Assigned09:40',
    'Accepted09:44',
    'Arrived at pickup09:48',
    'Picked up09:52',
    'Arrived at drop-off09:56',
    'Delivered10:00Received by Ana Méndez',
  ]);
});

test('its proofs open full screen', async ({ page }) => {
  await page.getByRole('button', { name: 'View photo' }).click();
  await expect(getViewerImage(page, 'Photo')).toHaveJSProperty('naturalWidth', 800);
  expect(await page.getByRole('dialog').boundingBox()).toMatchObject({ ...page.viewportSize() });

  await page.getByRole('button', { name: 'Next image' }).click();
  await expect(getViewerImage(page, 'Signature')).toHaveJSProperty('naturalWidth', 600);
});

test('it is marked reviewed after the viewer is closed', async ({ page }) => {
  await page.getByRole('button', { name: 'View photo' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Mark reviewed' }).click();

  await expect(page.getByText('Proof of delivery · Reviewed')).toBeVisible();
});
