import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { getTrip } from '@fleet/server/features/trips/trip-queries';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`no bounding box: locator=${String(locator)}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragDown(page: Page, { x, y }: { x: number; y: number }): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 150, { steps: 15 });
  await page.mouse.up();
}

test('pins follow a pan of the grid', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const trip = await createTrip(backend, admin);
  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}`, hasStreetMap: false });
  const pin = page.getByRole('img', { name: /^Pickup pin/ });
  await pin.hover();
  const centerBeforePan = await getCenter(pin);

  await dragDown(page, { x: 400, y: 150 });

  await expect.poll(async () => (await getCenter(pin)).y).toBeGreaterThan(centerBeforePan.y + 100);
});

for (const hasStreetMap of [true, false]) {
  test(`dragging a pin moves its stop, with hasStreetMap=${hasStreetMap}`, async ({ backend, openApp }) => {
    const admin = await createAdmin(backend);
    const trip = await createTrip(backend, admin);
    const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}/edit`, hasStreetMap });
    const pin = page.getByRole('img', { name: /^Pickup pin/ });
    await pin.hover();

    await dragDown(page, await getCenter(pin));
    await page.getByRole('button', { name: /^Save( changes)?$/ }).click();

    await expect.poll(async () => (await getTrip(backend.database, trip)).pickupLat).toBeLessThan(trip.pickupLat);
  });
}
