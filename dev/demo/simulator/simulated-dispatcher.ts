import type { Faker } from '@faker-js/faker';
import type { Trip } from '@fleet/contract/trips';
import { addMilliseconds, getElapsedMs, MINUTE_MS } from '@fleet/domain/time';
import { sortBy } from 'es-toolkit';
import { pickTripFields } from '../demo-content.ts';
import { getResponseBody, type SignedInClient } from './api-client.ts';

// This many trips and drivers are always left for a person to dispatch.
const RESERVED_TRIP_COUNT = 3;
const RESERVED_DRIVER_COUNT = 2;
// About the time that a driver needs to reach the pickup.
const DISPATCH_LEAD_TIME_MS = 5 * MINUTE_MS;
const WINDOW_OFFSET_MS = { min: 10 * MINUTE_MS, max: 60 * MINUTE_MS };

function createTrip({ api }: SignedInClient, random: Faker, windowOffsetMs: number): Promise<Trip> {
  const body = pickTripFields(random, addMilliseconds(new Date(), windowOffsetMs));
  return getResponseBody(api.POST('/trips', { body }));
}

/** The simulator's own unassigned trips, earliest window first. */
async function listUnassignedTrips({ api, userId }: SignedInClient): Promise<Trip[]> {
  const { items } = await getResponseBody(api.GET('/trips', { params: { query: { scope: 'current', limit: 1000 } } }));
  const ownTrips = items.filter(({ state, createdBy }) => state === 'unassigned' && createdBy === userId);
  return sortBy(ownTrips, ['windowStart']);
}

async function listEligibleDriverIds({ api }: SignedInClient, { id }: Trip, driverIds: string[]): Promise<string[]> {
  const { eligible } = await getResponseBody(api.GET('/trips/{id}/candidates', { params: { path: { id } } }));
  return eligible.map(({ driverId }) => driverId).filter((driverId) => driverIds.includes(driverId));
}

/** Creates and dispatches the simulator's own trips. It leaves other people's trips and drivers alone. */
export async function runDispatcherTick(client: SignedInClient, random: Faker, driverIds: string[]): Promise<void> {
  const unassignedTrips = await listUnassignedTrips(client);
  const [firstTrip] = unassignedTrips;
  if (!firstTrip || unassignedTrips.length < RESERVED_TRIP_COUNT) {
    await createTrip(client, random, random.number.int(WINDOW_OFFSET_MS));
    return;
  }
  if ((await listEligibleDriverIds(client, firstTrip, driverIds)).length <= RESERVED_DRIVER_COUNT) return;

  // The new trip replaces a trip that is due. When none is due, the new trip is for now and is dispatched instead.
  const isDue = getElapsedMs(new Date(), firstTrip.windowStart) <= DISPATCH_LEAD_TIME_MS;
  const newTrip = await createTrip(client, random, isDue ? random.number.int(WINDOW_OFFSET_MS) : 0);
  const trip = isDue ? firstTrip : newTrip;
  const [driverId] = await listEligibleDriverIds(client, trip, driverIds);
  if (driverId) await getResponseBody(client.api.POST('/dispatch', { body: { tripId: trip.id, driverId } }));
}
