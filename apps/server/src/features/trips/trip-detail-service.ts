import type { Proof } from '@fleet/contract/proofs';
import type { TripDetail } from '@fleet/contract/trips';
import { listProofFlags } from '@fleet/domain/proof-flags';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import type { Actor } from '../../actor.ts';
import { createNotFoundError } from '../../application-error.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listProofRows, type ProofRow } from '../proofs/proof-queries.ts';
import { buildTrackingUrl, isTrackingExpired } from '../tracking/tracking-link.ts';
import { findTrackingToken } from '../tracking/tracking-queries.ts';
import { createFileLinks } from '../uploads/file-links.ts';
import { listTripEvents } from './trip-event-queries.ts';
import { findNextTrip, getTrip, type TripRow } from './trip-queries.ts';
import { redactTripDetail } from './trip-visibility.ts';

function toProof(dependencies: Dependencies, trip: TripRow, row: ProofRow): Proof {
  const flags = listProofFlags(row, getStopCoordinates(trip, 'dropoff'));
  return { ...row, flags, ...createFileLinks(dependencies, row.fileKey) };
}

/** The trip as `actor` may see it. The caller has checked that `actor` may see the trip at all. */
export async function loadTripDetail(
  dependencies: Dependencies,
  database: Database,
  actor: Actor,
  tripId: string,
): Promise<TripDetail> {
  const { config, clock } = dependencies;
  const trip = await getTrip(database, { orgId: actor.orgId, id: tripId });
  const events = await listTripEvents(database, trip);
  const proofRows = await listProofRows(database, trip);
  const nextTrip = trip.endedAt === null ? undefined : await findNextTrip(database, trip);
  const trackingToken = isTrackingExpired(trip, clock.now()) ? undefined : await findTrackingToken(database, trip);

  return redactTripDetail(actor, {
    ...trip,
    events,
    proofs: proofRows.map((row) => toProof(dependencies, trip, row)),
    nextTripId: nextTrip?.id ?? null,
    nextTripRef: nextTrip?.ref ?? null,
    trackingUrl: trackingToken ? buildTrackingUrl(config, trackingToken) : null,
  });
}

export async function getTripDetail(dependencies: Dependencies, actor: Actor, tripId: string): Promise<TripDetail> {
  const trip = await loadTripDetail(dependencies, dependencies.database, actor, tripId);
  if (actor.role === 'driver' && trip.driverId !== actor.userId) throw createNotFoundError('tripId', tripId);
  return trip;
}
