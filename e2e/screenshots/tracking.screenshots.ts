import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import type { TripOptions } from '@fleet/dev/testing/trip-factories';
import { MINUTE_MS } from '@fleet/domain/time';
import { TRIP_STATES } from '@fleet/domain/trip-state';
import { createTrackingLink } from '@fleet/server/features/tracking/tracking-service';
import type { Page } from '@playwright/test';
import type { Backend } from '../support/backend.ts';
import { captureState } from '../support/capture.ts';
import type { Device } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';

const CUSTOMER_DEVICES: Device[] = ['tablet', 'phone', 'small-phone'];
const LONG_NAME = 'Maximiliano Alejandro Fernández de la Fuente y Etchegoyen Jr';

async function openTrackingPage(backend: Backend, page: Page, options: TripOptions, proofFields = {}): Promise<void> {
  const { admin, trip } = await createFleetWithTrip(backend, options);
  if (trip.state === 'delivered') await createProof(backend, trip, proofFields);
  await page.goto((await createTrackingLink(backend, admin, trip.id)).trackingUrl);
}

// The page of an assigned trip equals that of an unassigned one.
for (const state of TRIP_STATES.filter((tripState) => tripState !== 'assigned')) {
  test(state, async ({ backend, page }) => {
    await openTrackingPage(backend, page, { state });
    await captureState(page, `tracking/${state}`, CUSTOMER_DEVICES);
  });
}

test('long text', async ({ backend, page }) => {
  const dropoffAddress = `Avenida ${LONG_NAME} 12345, apartamento 1204`;
  await openTrackingPage(backend, page, { state: 'delivered', dropoffAddress }, { recipientName: LONG_NAME });
  await captureState(page, 'tracking/long-text', CUSTOMER_DEVICES);
});

test('stale position and offline', async ({ backend, page }) => {
  await page.clock.install();
  await openTrackingPage(backend, page, { state: 'picked_up' });
  await backend.clock.advance(5 * MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByText('Updating…')).toBeVisible();
  await captureState(page, 'tracking/stale', CUSTOMER_DEVICES);

  await page.context().setOffline(true);
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByRole('status')).toBeVisible();
  await captureState(page, 'tracking/offline', CUSTOMER_DEVICES);
});

test('expired', async ({ backend, page }) => {
  await page.goto(`${backend.apiUrl}/track/expired`);
  await captureState(page, 'tracking/expired', CUSTOMER_DEVICES);
});
