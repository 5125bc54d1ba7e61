import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

async function listAlertTitles(admin) {
  return (await sendRequest(admin, 'GET', '/alerts')).body.items.map(({ title }) => title);
}

it('alerts the managers to a pickup after reassignment', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_pickup' });
  await createAvailableDriver(testServer, admin.orgId, { name: 'Mateo Silva' });
  await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});

  await sendTripEvent(testServer, driver, trip, 'picked_up');

  expect(await listAlertTitles(admin)).toEqual(['Camila Rossi picked up T-000001 after it was reassigned']);
});

it('alerts the managers to a delivery whose proof arrived before the cancellation', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });
  await createProof(testServer, trip);
  await sendTripEvent(testServer, admin, trip, 'cancelled');

  await sendTripEvent(testServer, driver, trip, 'delivered');

  expect(await listAlertTitles(admin)).toEqual(['Camila Rossi delivered T-000001 after it was cancelled']);
});

it('raises one alert for the proof and the step of one delivery', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'cancelled' });

  await createProof(testServer, trip);
  await sendTripEvent(testServer, driver, trip, 'delivered');

  expect(await listAlertTitles(admin)).toHaveLength(1);
});

it('raises no alert for a step that moves no goods', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'cancelled' });

  await sendTripEvent(testServer, driver, trip, 'at_pickup');

  expect(await listAlertTitles(admin)).toEqual([]);
});
