import { randomUUID } from 'node:crypto';
import { formatInstant } from '@fleet/domain/calendar';
import { getElapsedMs, HOUR_MS, MINUTE_MS } from '@fleet/domain/time';
import { recordTripEvent } from '@fleet/server/features/trips/trip-event-service';
import { getTrip } from '@fleet/server/features/trips/trip-queries';
import type { Page } from '@playwright/test';
import { createDriverOnTrip, drawSignature, setAirplaneMode, takePhoto } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

async function captureProofOffline(page: Page): Promise<void> {
  await pressButton(page, 'Continue trip');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Arrived at drop-off');
  await pressButton(page, 'Add proof of delivery');
  await takePhoto(page);
  await page.getByLabel('Received by').fill('Ana Méndez');
  await drawSignature(page);
}

test('a proof draft survives a restart without signal', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'picked_up', proofRequired: 'both' });
  const page = await openApp({ user: driver });
  await captureProofOffline(page);

  await page.goto('/');

  await expect(page.getByLabel('Received by')).toHaveValue('Ana Méndez');
  await pressButton(page, 'Delivered');
  await expect(page.getByText('Saved, waiting to upload')).toBeVisible();
});

test('a delivery that is uploaded an hour and two restarts later keeps its time', async ({ backend, openApp }) => {
  const { admin, driver, trip } = await createDriverOnTrip(backend, { state: 'picked_up', proofRequired: 'both' });
  const page = await openApp({ user: driver });
  await captureProofOffline(page);
  await page.goto('/');
  await pressButton(page, 'Delivered');
  const pressedAt = backend.clock.now();
  await expect(page.getByText('Saved, waiting to upload')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Saved, waiting to upload')).toBeVisible();

  await backend.clock.advance(HOUR_MS);
  await setAirplaneMode(page, false);

  await expect.poll(async () => (await getTrip(backend.database, trip)).state).toBe('delivered');
  const { deliveredAt } = await getTrip(backend.database, trip);
  expect(Math.abs(getElapsedMs(pressedAt, deliveredAt))).toBeLessThan(MINUTE_MS);
  const managerPage = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}` });
  await expect(managerPage.getByText(formatInstant(deliveredAt, 'America/Montevideo', 'HH:mm')).first()).toBeVisible();
  await expect(managerPage.getByText('Ana Méndez').first()).toBeVisible();
});

test('proof of a trip that was cancelled meanwhile is stored, and both sides are told', async ({
  backend,
  openApp,
}) => {
  const { admin, driver, trip } = await createDriverOnTrip(backend, { state: 'picked_up', proofRequired: 'both' });
  const page = await openApp({ user: driver });
  await captureProofOffline(page);
  await pressButton(page, 'Delivered');
  await expect(page.getByText('Saved, waiting to upload')).toBeVisible();

  await recordTripEvent(backend, admin, trip.id, { id: randomUUID(), type: 'cancelled' });
  await setAirplaneMode(page, false);

  await expect(page.getByText('2 updates not accepted')).toBeVisible();
  await expect(page.getByText('This trip was cancelled.')).toBeVisible();
  const proofs = await backend.database.selectFrom('proofs').select('kind').orderBy('kind').execute();
  expect(proofs).toEqual([{ kind: 'photo' }, { kind: 'signature' }]);
  const managerPage = await openApp({ user: admin, path: '/alerts' });
  await expect(managerPage.getByText(/sent proof for T-\d+ after it was cancelled/)).toBeVisible();
});
