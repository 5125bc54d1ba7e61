import { createDriverDevice, restartServices } from '../../testing/driver-device';
import { createErrorResponse } from '../../testing/fake-api';
import { buildDriverPerformance } from '../../testing/report-factories';
import { buildOwnTrip, buildShift } from '../../testing/shift-factories';

const EVENTS = 'POST /trips/{id}/events';
const PERFORMANCE = 'GET /drivers/{id}/performance';

it('restores the trip with its unsent steps after a restart', async () => {
  const trip = buildOwnTrip('accepted');
  const { platform, driver } = await createDriverDevice({ openTrip: trip });
  platform.setOnline(false);

  driver.tripActions.recordStep(trip, 'at_pickup');
  driver.tripActions.recordStep(trip, 'picked_up');

  expect(restartServices(platform).driver.shift.findActiveTrip().state).toBe('picked_up');
});

it('discards a response that is older than an acknowledged step', async () => {
  const trip = buildOwnTrip('accepted');
  const { api, driver } = await createDriverDevice({ openTrip: trip });
  const staleResponse = Promise.withResolvers();
  const responses = [staleResponse.promise, buildShift({ openTrip: buildOwnTrip('at_pickup', { version: 2 }) })];
  api.setHandlers({ 'GET /shift': () => responses.shift() });
  const refresh = driver.shift.refresh();
  driver.tripActions.recordStep(trip, 'at_pickup');
  await driver.sendQueued();

  staleResponse.resolve(buildShift({ openTrip: trip }));
  await refresh;

  expect(driver.shift.findActiveTrip().state).toBe('at_pickup');
});

it('keeps the local state of a trip that was cancelled while offline', async () => {
  const trip = buildOwnTrip('at_pickup');
  const { api, driver } = await createDriverDevice({ openTrip: trip });
  api.setHandlers({ [EVENTS]: createErrorResponse(409, 'trip_cancelled'), 'GET /shift': buildShift() });

  driver.tripActions.recordStep(trip, 'picked_up');
  await driver.sendQueued();

  expect(driver.shift.store.getState().withdrawnTrip).toMatchObject({ id: trip.id, state: 'picked_up' });
});

it("deletes the customer's details at sign-out", async () => {
  const { platform, services } = await createDriverDevice({ openTrip: buildOwnTrip('accepted') });

  await services.session.signOut();

  expect(restartServices(platform).driver.shift.store.getState().shift).toBeNull();
});

it('restores the day totals after a restart', async () => {
  const { platform, api, driver } = await createDriverDevice();
  api.setHandlers({ [PERFORMANCE]: buildDriverPerformance() });

  await driver.shift.refreshDayTotals('2027-01-11');

  const { dayTotals } = restartServices(platform).driver.shift.store.getState();
  expect(dayTotals).toEqual({ date: '2027-01-11', earningsMinor: 3500, tripCount: 2 });
});

it('discards day totals that arrive after sign-out', async () => {
  const { platform, api, services, driver } = await createDriverDevice();
  const response = Promise.withResolvers();
  api.setHandlers({ [PERFORMANCE]: () => response.promise });
  const refresh = driver.shift.refreshDayTotals('2027-01-11');
  await jest.advanceTimersByTimeAsync(0);
  await services.session.signOut();

  response.resolve(buildDriverPerformance());
  await refresh;

  expect(restartServices(platform).driver.shift.store.getState().dayTotals).toBeNull();
});

it('reads a stored shift that has no dayTotals field', async () => {
  const { platform } = await createDriverDevice();
  const shift = buildShift({ vehiclePlate: 'SBB 2040' });

  platform.database.query('UPDATE shifts SET json = ?', [JSON.stringify({ shift, withdrawnTrip: null })]);

  expect(restartServices(platform).driver.shift.store.getState().shift).toEqual(shift);
});
