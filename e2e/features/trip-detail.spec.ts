import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { recordTripEvent } from '@fleet/server/features/trips/trip-event-service';
import { expect, test } from '../support/fixtures.ts';

test('a customer follows the shared link until the delivery', async ({ backend, openApp, page: customerPage }) => {
  const { admin, driver, trip } = await createFleetWithTrip(backend, { state: 'picked_up' });
  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}` });
  await page.getByRole('button', { name: 'Share link' }).click();
  const sharedUrl = await page.waitForFunction(() => window.previewControls.listSharedTexts()[0]?.split(' ').at(-1));
  await customerPage.clock.install();
  await customerPage.goto(await sharedUrl.jsonValue());
  await expect(customerPage.getByText('1.1 km')).toBeVisible();

  await recordTripEvent(backend, driver, trip.id, { id: randomUUID(), type: 'at_dropoff' });
  await createProof(backend, trip);
  await recordTripEvent(backend, driver, trip.id, { id: randomUUID(), type: 'delivered' });
  await customerPage.clock.fastForward('10');

  await expect(customerPage.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await expect(customerPage.getByText('Ana Méndez')).toBeVisible();
});

test('the receipt reaches the share sheet as a PDF', async ({ backend, openApp }) => {
  const { admin, trip } = await createFleetWithTrip(backend, { state: 'delivered' });
  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}` });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Receipt' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('receipt-T-000001.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test("the scrubber moves the driver's pin along the path", async ({ backend, openApp }) => {
  const { admin, driver, trip } = await createFleetWithTrip(backend, { state: 'delivered' });
  const ping = { orgId: admin.orgId, driverId: driver.userId, tripId: trip.id, accuracyM: 5 };
  await backend.database
    .insertInto('locationPings')
    .values([
      { ...ping, lat: trip.pickupLat, lng: trip.pickupLng, recordedAt: '2027-01-12T13:00:00Z' },
      { ...ping, lat: trip.dropoffLat, lng: trip.dropoffLng, recordedAt: '2027-01-12T13:20:00Z' },
    ])
    .execute();
  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}` });
  const scrubber = page.getByRole('slider', { name: 'Replay position' });
  const getPinX = async () => (await page.getByLabel('Camila Rossi · On trip').boundingBox()).x;
  await scrubber.fill('0');
  const startX = await getPinX();

  await scrubber.fill('600000');

  await expect(page.getByText('10:10')).toBeVisible();
  await expect.poll(getPinX).toBeGreaterThan(startX + 100);
});

test('Try again creates a trip that is linked to the failed one', async ({ backend, openApp }) => {
  const { admin, trip } = await createFleetWithTrip(backend, { state: 'failed' });
  const page = await openApp({ user: admin, path: `/trips?id=${trip.id}` });

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Dispatch T-000002' })).toBeVisible();
  await page.getByRole('tab', { name: 'Trips', exact: true }).first().click();

  await expect(page.getByRole('button', { name: 'Continued as T-000002' })).toBeVisible();
});
