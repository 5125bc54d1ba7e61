import { randomBytes } from 'node:crypto';
import type { TripDetail } from '@fleet/contract/trips';
import { findRecipientName } from '@fleet/domain/proof';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listDriverRows } from '../drivers/driver-queries.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { listProofRows } from '../proofs/proof-queries.ts';
import { publishTripChange } from '../trips/publish-trip-change.ts';
import { loadTripDetail } from '../trips/trip-detail-service.ts';
import { listTripEvents } from '../trips/trip-event-queries.ts';
import { findTrip, lockTrip, updateTripRow, type TripRow } from '../trips/trip-queries.ts';
import { isTrackingExpired } from './tracking-link.ts';
import { deleteTrackingLink, findTrackedTripKey, insertTrackingLink } from './tracking-queries.ts';
import { buildTrackingView, type TrackingView } from './tracking-view.ts';

const TOKEN_BYTE_COUNT = 18;
const TOKEN_PATTERN = /^[\w-]+$/;

function changeTrackingLink(
  dependencies: Dependencies,
  actor: Actor,
  tripId: string,
  change: (transaction: Transaction, trip: TripRow) => Promise<void>,
): Promise<TripDetail> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, { orgId: actor.orgId, id: tripId });
    await change(transaction, trip);
    // An empty update increments the trip's version, so that clients replace their cached copy.
    await updateTripRow(transaction, trip, {});
    await publishTripChange(transaction, trip);
    return loadTripDetail(dependencies, transaction, actor, tripId);
  });
}

/** A trip that already has a link keeps it. */
export function createTrackingLink(dependencies: Dependencies, actor: Actor, tripId: string): Promise<TripDetail> {
  return changeTrackingLink(dependencies, actor, tripId, async (transaction, trip) => {
    if (isTrackingExpired(trip, dependencies.clock.now())) {
      throw new ApplicationError('invalid_transition', `tripId=${tripId} ended over 24 hours ago, at ${trip.endedAt}`);
    }
    await insertTrackingLink(transaction, trip, randomBytes(TOKEN_BYTE_COUNT).toString('base64url'));
  });
}

export function revokeTrackingLink(dependencies: Dependencies, actor: Actor, tripId: string): Promise<TripDetail> {
  return changeTrackingLink(dependencies, actor, tripId, deleteTrackingLink);
}

/** Resolves to `undefined` for an unknown, revoked or expired token alike. */
export async function findTrackingView(
  { database, clock }: Dependencies,
  token: string,
): Promise<TrackingView | undefined> {
  const now = clock.now();
  const tripKey = TOKEN_PATTERN.test(token) ? await findTrackedTripKey(database, token) : undefined;
  const trip = tripKey && (await findTrip(database, tripKey));
  if (!trip || isTrackingExpired(trip, now)) return undefined;

  const [organisation, [driver], events, proofs] = await Promise.all([
    getOrganisation(database, trip.orgId),
    trip.driverId ? listDriverRows(database, trip.orgId, { ids: [trip.driverId] }) : [],
    listTripEvents(database, trip),
    listProofRows(database, trip),
  ]);
  return buildTrackingView({
    trip,
    organisation,
    driver,
    acceptedAt: events.findLast(({ type }) => type === 'accepted')?.at,
    recipientName: findRecipientName(proofs, trip.driverId),
    now,
  });
}
