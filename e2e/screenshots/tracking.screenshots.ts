import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { createTrackingLink } from '@fleet/server/features/tracking/tracking-service';
import { captureState } from '../support/capture.ts';
import { DRIVER_DEVICES } from '../support/devices.ts';
import { test } from '../support/fixtures.ts';

async function openTrackingPage(backend, page, state) {
  const { admin, trip } = await createFleetWithTrip(backend, { state });
  if (state === 'delivered') await createProof(backend, trip);
  await page.goto((await createTrackingLink(backend, admin, trip.id)).trackingUrl);
}

test('tracking page', async ({ backend, page }) => {
  for (const state of ['unassigned', 'picked_up', 'delivered', 'failed']) {
    await openTrackingPage(backend, page, state);
    await captureState(page, `tracking/${state}`, DRIVER_DEVICES);
  }
  await page.goto(`${backend.apiUrl}/track/expired`);
  await captureState(page, 'tracking/expired', DRIVER_DEVICES);
});
