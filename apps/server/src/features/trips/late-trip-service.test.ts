import { createAlert } from '@fleet/dev/testing/alert-factories';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields } from '@fleet/dev/testing/trip-factories';
import { expect, it } from 'vitest';
import { raiseLateTripAlerts } from './late-trip-service.ts';

const testServer = await startTestServer();
const { sendRequest, clock } = testServer;
const PAST_WINDOW = { windowEnd: '2027-01-11T12:59:00Z' };

async function listAlerts(admin) {
  return (await sendRequest(admin, 'GET', '/alerts')).body.items;
}

it.each(['unassigned', 'at_pickup'])('raises one alert for a late %s trip, even when it runs twice', async (state) => {
  const { admin, trip } = await createFleetWithTrip(testServer, { state, ...PAST_WINDOW });

  await Promise.all([raiseLateTripAlerts(testServer), raiseLateTripAlerts(testServer)]);

  expect(await listAlerts(admin)).toMatchObject([{ kind: 'late_trip', refId: trip.id }]);
});

it.each([
  ['before its deadline', {}],
  ['that is picked up', { state: 'picked_up', ...PAST_WINDOW }],
  ['that is cancelled', { state: 'cancelled', ...PAST_WINDOW }],
])('raises no alert for a trip %s', async (_name, options) => {
  const { admin } = await createFleetWithTrip(testServer, options);

  await raiseLateTripAlerts(testServer);

  expect(await listAlerts(admin)).toEqual([]);
});

it('raises another alert when an extended window is missed too', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, PAST_WINDOW);
  await raiseLateTripAlerts(testServer);
  await sendRequest(admin, 'PUT', `/trips/${trip.id}`, buildTripFields({ windowEnd: '2027-01-11T13:30:00Z' }));
  await clock.setTime('2027-01-11T13:31:00Z');

  await raiseLateTripAlerts(testServer);

  expect(await listAlerts(admin)).toHaveLength(2);
});

it('raises no second alert when the deadline of a late trip is moved earlier', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, PAST_WINDOW);
  await raiseLateTripAlerts(testServer);
  await sendRequest(admin, 'PUT', `/trips/${trip.id}`, buildTripFields({ windowEnd: '2027-01-11T12:45:00Z' }));

  await raiseLateTripAlerts(testServer);

  expect(await listAlerts(admin)).toHaveLength(1);
});

it('raises no second alert when the deadline of a late trip is moved later, but still into the past', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, PAST_WINDOW);
  await raiseLateTripAlerts(testServer);
  await clock.setTime('2027-01-11T13:40:00Z');
  await sendRequest(admin, 'PUT', `/trips/${trip.id}`, buildTripFields({ windowEnd: '2027-01-11T13:35:00Z' }));

  await raiseLateTripAlerts(testServer);

  expect(await listAlerts(admin)).toHaveLength(1);
});

it('raises no second alert for a trip that was reported before is_reported_late existed', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, PAST_WINDOW);
  const deduplicationKey = `late-trip:${trip.id}:1799672340.000000`;
  await createAlert(testServer, trip.orgId, { refId: trip.id, deduplicationKey });

  await raiseLateTripAlerts(testServer);

  expect(await listAlerts(admin)).toHaveLength(1);
});
