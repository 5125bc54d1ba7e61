import type { TripPath } from '@fleet/contract/pings';
import { getPathDistanceM, removeIsolatedJumps } from '@fleet/domain/trip-path';
import type { Actor } from '../../actor.ts';
import { createNotFoundError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTrip } from '../trips/trip-queries.ts';
import { listTripPoints } from './ping-queries.ts';

/** The path of the trip's current driver. The pings of a driver who was replaced are left out. */
export async function getTripPath({ database }: Dependencies, actor: Actor, tripId: string): Promise<TripPath> {
  const trip = await getTrip(database, { orgId: actor.orgId, id: tripId });
  if (actor.role === 'driver' && trip.driverId !== actor.userId) throw createNotFoundError('tripId', tripId);
  const recordedPoints = trip.driverId ? await listTripPoints(database, actor.orgId, tripId, trip.driverId) : [];
  const points = removeIsolatedJumps(recordedPoints);
  return { points, distanceKm: Math.round(getPathDistanceM(points)) / 1000 };
}
