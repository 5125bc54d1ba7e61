import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { EXPIRE_OFFER_QUEUE } from '@fleet/server/features/dispatch/offer-service';
import { SEND_PUSH_QUEUE } from '@fleet/server/features/push/push-queues';
import { range } from 'es-toolkit';
import { afterAll, expect, it } from 'vitest';
import { createDeployment } from './support/deployment.ts';
import { makeJobsDue, waitForJobs } from './support/job-table.ts';
import { connectSocket } from './support/socket-client.ts';

const OFFER_COUNT = 20;

const deployment = await createDeployment();
afterAll(() => deployment.stop());
const { database, expoApi } = deployment;
const [firstInstance, secondInstance] = await Promise.all([deployment.startInstance(), deployment.startInstance()]);

async function offerTrip(instance = firstInstance) {
  const { admin, driver, trip } = await createFleetWithTrip(deployment);
  const token = `ExponentPushToken[${driver.userId}]`;
  await instance.sendRequest(driver, 'PUT', '/push-token', { token });
  await instance.sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id });
  return { admin, tripId: trip.id, token };
}

it("sends one process's change to a socket of the other", async () => {
  const { admin, driver, trip } = await createFleetWithTrip(deployment);
  const client = await connectSocket(deployment, secondInstance, driver);

  await firstInstance.sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id });

  expect(await client.waitForMessage({ type: 'changed', resource: 'trip' })).toMatchObject({ ids: [trip.id] });
});

it("sends one process's position to a socket of the other", async () => {
  const { admin, driver } = await createFleetWithTrip(deployment);
  const client = await connectSocket(deployment, secondInstance, admin);
  const { lat, lng } = KNOWN_ADDRESSES.pickup;

  await firstInstance.sendRequest(driver, 'POST', '/pings', {
    pings: [{ lat, lng, accuracyM: 10, recordedAt: new Date().toISOString() }],
  });

  expect(await client.waitForMessage({ type: 'positions' })).toMatchObject({ positions: [{ lat, lng }] });
});

// A push is not idempotent, so a job that ran twice would show as a second message.
it('runs each job once', async () => {
  const offers = await Promise.all(range(OFFER_COUNT).map(() => offerTrip()));

  await waitForJobs(database, SEND_PUSH_QUEUE.name);

  expect(offers.map(({ token }) => expoApi.listMessages(token).length)).toEqual(Array(OFFER_COUNT).fill(1));
});

it('times out the offer of a process that was killed', async () => {
  const killedInstance = await deployment.startInstance();
  const { admin, tripId } = await offerTrip(killedInstance);
  await killedInstance.stop('SIGKILL');

  await makeJobsDue(database, EXPIRE_OFFER_QUEUE.name);
  await waitForJobs(database, EXPIRE_OFFER_QUEUE.name);

  const response = await secondInstance.sendRequest(admin, 'GET', `/trips/${tripId}`);
  expect(response.body).toMatchObject({ state: 'unassigned' });
});
