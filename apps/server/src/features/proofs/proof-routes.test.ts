import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields, createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

async function listQueue(admin) {
  return (await sendRequest(admin, 'GET', '/review-queue')).body.items;
}

it('puts a flagged proof before a later one in the queue', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  await createProof(testServer, trip, { source: 'gallery' });
  await createProof(testServer, await createTrip(testServer, admin, { driver, state: 'delivered' }));

  expect(await listQueue(admin)).toMatchObject([{ id: trip.id, hasFlaggedProof: true }, { hasFlaggedProof: false }]);
});

it('removes a reviewed trip from the queue', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  const proof = await createProof(testServer, trip);

  await sendRequest(admin, 'POST', `/trips/${trip.id}/review`, { proofIds: [proof.id] });

  expect(await listQueue(admin)).toEqual([]);
});

it('leaves a proof that the manager has not seen unreviewed', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  const photo = await createProof(testServer, trip);
  await createProof(testServer, trip, { kind: 'signature' });

  const response = await sendRequest(admin, 'POST', `/trips/${trip.id}/review`, { proofIds: [photo.id] });

  expect(response.body).toMatchObject({ hasUnreviewedProof: true, proofs: [{ reviewed: true }, { reviewed: false }] });
});

it('validates the proof again when the drop-off moves', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });
  await createProof(testServer, trip);

  const response = await sendRequest(admin, 'PUT', `/trips/${trip.id}`, buildTripFields({ dropoffLat: -34.8 }));

  expect(response.body).toMatchObject({ hasFlaggedProof: true, proofs: [{ flags: ['far_from_dropoff'] }] });
});

it("omits another organisation's proofs from the queue", async () => {
  const { trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  await createProof(testServer, trip);

  expect(await listQueue(await createAdmin(testServer))).toEqual([]);
});

it("answers the review of another organisation's proof with 404", async () => {
  const { trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  const proof = await createProof(testServer, trip);
  const otherAdmin = await createAdmin(testServer);

  const response = await sendRequest(otherAdmin, 'POST', `/trips/${trip.id}/review`, { proofIds: [proof.id] });

  expect(response.statusCode).toBe(404);
});
