import type { TripDetail, TripEventInput } from '@fleet/contract/trips';
import { listMissingProofKinds } from '@fleet/domain/proof';
import { getElapsedMs, toEpochMs } from '@fleet/domain/time';
import { hasGoodsOnBoard, isFinalState } from '@fleet/domain/trip-state';
import { clamp } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDriver, lockDriver, updateDriverState } from '../drivers/driver-queries.ts';
import { publishDriverChange } from '../drivers/publish-driver-change.ts';
import { listProofRows } from '../proofs/proof-queries.ts';
import { checkTripNotLost, LostTripError, raiseRefusedEventAlert } from './lost-trip-service.ts';
import { publishTripChange } from './publish-trip-change.ts';
import { loadTripDetail } from './trip-detail-service.ts';
import { findTripEvent, getLastTransitionTime, insertTripEvents } from './trip-event-queries.ts';
import { notifyTripDriver, raiseTripEventAlert } from './trip-notification-service.ts';
import { lockTrip, updateTripRow, type TripRow } from './trip-queries.ts';
import { applyTransition, getNextState } from './trip-transition-service.ts';

type ActorEvent = TripEventInput & { actorId: string; at: string };

/** The types that a driver can record without a connection, and so with an earlier time. */
const OFFLINE_EVENT_TYPES = new Set(['at_pickup', 'picked_up', 'at_dropoff', 'delivered', 'failed', 'issue']);

/** A manager cancels, a driver records every other transition, and both report issues. */
function checkRole({ role }: Actor, type: TripEventInput['type']): void {
  const isAllowed = role === 'driver' ? type !== 'cancelled' : type === 'cancelled' || type === 'issue';
  if (!isAllowed) throw new ApplicationError('forbidden', `role=${role} cannot record type=${type}`);
}

async function checkRequiredProofs(transaction: Transaction, trip: TripRow): Promise<void> {
  const proofs = await listProofRows(transaction, trip);
  const capturedKinds = proofs.filter(({ driverId }) => driverId === trip.driverId).map(({ kind }) => kind);
  const [missingKind] = listMissingProofKinds(trip.proofRequired, capturedKinds);
  if (missingKind) {
    throw new ApplicationError(`${missingKind}_required`, `tripId=${trip.id} has no proof of kind=${missingKind}`);
  }
}

/** The time of the driver's action, clamped between the previous transition and the time of receipt. */
async function getEventTime(
  transaction: Transaction,
  trip: TripRow,
  input: TripEventInput,
  now: Date,
): Promise<string> {
  if (!input.at || !OFFLINE_EVENT_TYPES.has(input.type)) return now.toISOString();
  const earliestMs = toEpochMs(await getLastTransitionTime(transaction, trip));
  return new Date(clamp(toEpochMs(input.at), earliestMs, now.getTime())).toISOString();
}

/** Leaves the state as it is. A driver's report counts even when the trip ended while the phone was offline. */
async function recordIssue(transaction: Transaction, actor: Actor, trip: TripRow, event: ActorEvent): Promise<void> {
  const { orgId, driverId } = trip;
  if (actor.role !== 'driver' && isFinalState(trip.state)) {
    throw new ApplicationError('invalid_transition', `tripId=${trip.id} in state=${trip.state} rejects type=issue`);
  }
  if (driverId !== null) {
    await lockDriver(transaction, { orgId, driverId });
    await updateDriverState(transaction, { orgId, driverId }, { issueReason: event.note, issueRaisedAt: event.at });
    await publishDriverChange(transaction, { orgId, driverId });
  }
  await insertTripEvents(transaction, [{ ...event, orgId, tripId: trip.id, driverId }]);
  await updateTripRow(transaction, trip, {});
  await publishTripChange(transaction, trip);
}

async function acceptOffer(transaction: Transaction, trip: TripRow, event: ActorEvent): Promise<void> {
  if (trip.offerExpiresAt && getElapsedMs(trip.offerExpiresAt, event.at) >= 0) {
    throw new ApplicationError('offer_expired', `the offer of tripId=${trip.id} expired at ${trip.offerExpiresAt}`);
  }
  const { vehicleId } = await getDriver(transaction, { orgId: trip.orgId, driverId: event.actorId });
  await applyTransition(transaction, trip, event, { vehicleId });
}

async function recordDriverStep(transaction: Transaction, trip: TripRow, event: ActorEvent): Promise<void> {
  const nextState = getNextState(trip, event.type);
  if (nextState === 'accepted') return acceptOffer(transaction, trip, event);
  if (nextState === 'delivered') await checkRequiredProofs(transaction, trip);
  await applyTransition(transaction, trip, event);
}

async function cancelTrip(
  dependencies: Dependencies,
  transaction: Transaction,
  trip: TripRow,
  event: ActorEvent,
): Promise<void> {
  await applyTransition(transaction, trip, event);
  const body = hasGoodsOnBoard(trip.state)
    ? 'Ask your manager where to take the goods.'
    : 'You are free for a new trip.';
  await notifyTripDriver(dependencies, transaction, trip, { title: `${trip.ref} was cancelled`, body });
}

function applyTripEvent(
  dependencies: Dependencies,
  actor: Actor,
  tripId: string,
  input: TripEventInput,
): Promise<TripDetail> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, { orgId: actor.orgId, id: tripId });
    const earlierEvent = await findTripEvent(transaction, trip, input.id);
    if (earlierEvent?.actorId === actor.userId) return loadTripDetail(dependencies, transaction, actor, tripId);

    const isOwnIssue = input.type === 'issue' && trip.driverId === actor.userId;
    if (actor.role === 'driver' && !isOwnIssue) await checkTripNotLost(transaction, trip, actor.userId);

    const at = await getEventTime(transaction, trip, input, dependencies.clock.now());
    const event = { ...input, note: input.note || null, actorId: actor.userId, at };
    if (event.type === 'issue') await recordIssue(transaction, actor, trip, event);
    else if (event.type === 'cancelled') await cancelTrip(dependencies, transaction, trip, event);
    else await recordDriverStep(transaction, trip, event);

    await raiseTripEventAlert(dependencies, transaction, trip, event);
    return loadTripDetail(dependencies, transaction, actor, tripId);
  });
}

/** Repeating `input.id` changes nothing and returns the trip as it is now. */
export async function recordTripEvent(
  dependencies: Dependencies,
  actor: Actor,
  tripId: string,
  input: TripEventInput,
): Promise<TripDetail> {
  checkRole(actor, input.type);
  try {
    return await applyTripEvent(dependencies, actor, tripId, input);
  } catch (error) {
    if (error instanceof LostTripError) await raiseRefusedEventAlert(dependencies, actor, tripId, input.type);
    throw error;
  }
}
