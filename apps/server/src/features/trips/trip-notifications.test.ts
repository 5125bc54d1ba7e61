import { createPushToken } from '@fleet/dev/testing/alert-factories';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields } from '@fleet/dev/testing/trip-factories';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest, runDueJobs, pushSender } = testServer;

it('tells the driver what an edit changed', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });
  const token = await createPushToken(testServer, driver);

  await sendRequest(admin, 'PUT', `/trips/${trip.id}`, buildTripFields({ dropoffAddress: 'Sarandí 675' }));
  await runDueJobs();

  expect(pushSender.listMessages(token)).toMatchObject([{ title: 'T-000001 was updated', body: 'Changed: drop-off' }]);
});

it('tells the driver what to do with the goods of a cancelled trip', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'picked_up' });
  const token = await createPushToken(testServer, driver);

  await sendTripEvent(testServer, admin, trip, 'cancelled');
  await runDueJobs();

  expect(pushSender.listMessages(token)).toMatchObject([{ body: 'Ask your manager where to take the goods.' }]);
});

it('raises an alert that needs attention for a failed trip', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });

  await sendTripEvent(testServer, driver, trip, 'failed', { note: 'Shop closed' });

  expect((await sendRequest(admin, 'GET', '/alerts')).body.items).toMatchObject([
    { kind: 'trip_event', body: 'Shop closed', needsAttention: true },
  ]);
});
