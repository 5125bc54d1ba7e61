import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { tripDetailSchema } from '@fleet/contract/trips';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof, createProofForm } from '@fleet/dev/testing/proof-factories';
import type { Actor } from '@fleet/server/actor';
import { once } from 'es-toolkit';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createDeployment } from './support/deployment.ts';

const UNAVAILABLE = { statusCode: 503, retryAfter: '30' };

const deployment = await createDeployment();
afterAll(() => deployment.stop());
const { sendRequest } = await deployment.startInstance();

/** Replaces the storage directory with a regular file, which fails for root too. Resolves to the undo function. */
async function makeStorageUnavailable() {
  const storageDirectory = deployment.config.STORAGE_DIRECTORY;
  await rename(storageDirectory, `${storageDirectory}-moved`);
  await writeFile(storageDirectory, '');
  const restoreStorage = once(async () => {
    await rm(storageDirectory);
    await rename(`${storageDirectory}-moved`, storageDirectory);
  });
  onTestFinished(restoreStorage);
  return restoreStorage;
}

async function listProofUrls(admin: Actor, tripId: string) {
  const { body } = await sendRequest(admin, 'GET', `/trips/${tripId}`);
  return tripDetailSchema.parse(body).proofs.map(({ url }) => url);
}

it('answers an upload with 503 and Retry-After', async () => {
  const { driver, trip } = await createFleetWithTrip(deployment, { state: 'at_dropoff' });
  await makeStorageUnavailable();

  const response = await sendRequest(driver, 'POST', '/uploads', await createProofForm(trip.id));

  expect(response).toMatchObject(UNAVAILABLE);
});

it('does not complete a delivery whose proof was refused', async () => {
  const { driver, trip } = await createFleetWithTrip(deployment, { state: 'at_dropoff' });
  await makeStorageUnavailable();
  await sendRequest(driver, 'POST', '/uploads', await createProofForm(trip.id));

  const response = await sendRequest(driver, 'POST', `/trips/${trip.id}/events`, {
    id: randomUUID(),
    type: 'delivered',
  });

  expect(response.body).toMatchObject({ errorCode: 'photo_required' });
});

it('stores the repeated upload once after the storage is restored', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(deployment, { state: 'at_dropoff' });
  const form = await createProofForm(trip.id);
  const restoreStorage = await makeStorageUnavailable();
  await sendRequest(driver, 'POST', '/uploads', form);
  await restoreStorage();

  await sendRequest(driver, 'POST', '/uploads', form);

  const proofUrls = await listProofUrls(admin, trip.id);
  expect(await Promise.all(proofUrls.map((url) => sendRequest(null, 'GET', url)))).toMatchObject([{ statusCode: 200 }]);
});

it('answers a download with 503 and Retry-After', async () => {
  const { admin, trip } = await createFleetWithTrip(deployment, { state: 'at_dropoff' });
  await createProof(deployment, trip);
  const [proofUrl] = await listProofUrls(admin, trip.id);
  await makeStorageUnavailable();

  expect(await sendRequest(null, 'GET', proofUrl)).toMatchObject(UNAVAILABLE);
});

it('still dispatches trips', async () => {
  const { admin, trip } = await createFleetWithTrip(deployment);
  await makeStorageUnavailable();

  const response = await sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id });

  expect(response.body).toMatchObject({ state: 'assigned' });
});
