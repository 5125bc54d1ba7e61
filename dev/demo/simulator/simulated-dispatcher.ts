import type { Faker } from '@faker-js/faker';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import { sortBy } from 'es-toolkit';
import { pickTripFields } from '../demo-content.ts';
import { unwrap, type SignedInClient } from './api-client.ts';

export const DISPATCHER_TICK_MS = 30 * SECOND_MS;
// These many trips and drivers are always left for a person to dispatch.
const WAITING_TRIP_COUNT = 3;
const FREE_DRIVER_COUNT = 2;

/** Creates and dispatches the simulator's own trips. It leaves other people's trips and drivers alone. */
export async function runDispatcherTick(
  { api, userId }: SignedInClient,
  random: Faker,
  simulatedDriverIds: string[],
): Promise<void> {
  async function createTrip(): Promise<void> {
    const windowStart = addMilliseconds(new Date(), random.number.int({ min: 0, max: 40 }) * MINUTE_MS);
    await unwrap(api.POST('/trips', { body: pickTripFields(random, windowStart) }));
  }

  const { items } = await unwrap(api.GET('/trips', { params: { query: { scope: 'current', limit: 1000 } } }));
  const waitingTrips = items.filter((trip) => trip.state === 'unassigned' && trip.createdBy === userId);
  const [mostUrgentTrip] = sortBy(waitingTrips, ['windowEnd']);
  if (!mostUrgentTrip || waitingTrips.length < WAITING_TRIP_COUNT) return createTrip();

  const tripId = mostUrgentTrip.id;
  const { eligible } = await unwrap(api.GET('/trips/{id}/candidates', { params: { path: { id: tripId } } }));
  const freeDrivers = eligible.filter(({ driverId }) => simulatedDriverIds.includes(driverId));
  if (freeDrivers.length <= FREE_DRIVER_COUNT) return;
  await createTrip();
  await unwrap(api.POST('/dispatch', { body: { tripId, driverId: freeDrivers[0]?.driverId } }));
}
