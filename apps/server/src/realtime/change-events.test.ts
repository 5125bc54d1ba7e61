import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { subscribeSocket } from '@fleet/dev/testing/test-socket';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

it.each(['user', 'driver', 'trip', 'vehicle', 'document'])(
  'publishes a change of %s when a driver is renamed',
  async (resource) => {
    const { admin, driver } = await createFleetWithTrip(testServer);
    const socket = await subscribeSocket(testServer, admin);

    await sendRequest(driver, 'PATCH', '/me', { name: 'Camila Duarte' });

    await socket.waitForMessage({ type: 'changed', resource });
  },
);

it('publishes a change of alert when a trip is deleted with its alerts', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer);
  const socket = await subscribeSocket(testServer, admin);

  await sendRequest(admin, 'DELETE', `/trips/${trip.id}`);

  await socket.waitForMessage({ type: 'changed', resource: 'alert' });
});

it('publishes the previous trip when the trip that continues it is deleted', async () => {
  const { admin, trip: previousTrip } = await createFleetWithTrip(testServer, { state: 'failed' });
  const trip = await createTrip(testServer, admin, { previousTripId: previousTrip.id });
  const socket = await subscribeSocket(testServer, admin);

  await sendRequest(admin, 'DELETE', `/trips/${trip.id}`);

  await socket.waitForMessage({ type: 'changed', resource: 'trip', ids: [trip.id, previousTrip.id] });
});
