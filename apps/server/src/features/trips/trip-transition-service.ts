import { findNextState, isFinalState, type TripEventType, type TripState } from '@fleet/domain/trip-state';
import { compact } from 'es-toolkit';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { OfferOutcome } from '../../database/generated/tables.d.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { closePendingOffer } from '../dispatch/offer-queries.ts';
import { publishDriverChange } from '../drivers/publish-driver-change.ts';
import { insertTripEvents, type NewTripEvent } from './trip-event-queries.ts';
import { updateTripRow, type TripChanges, type TripRow } from './trip-queries.ts';

export type TransitionEvent = Omit<NewTripEvent, 'orgId' | 'tripId' | 'driverId'>;

/** Every other event withdraws the pending offer. */
const OFFER_OUTCOME_BY_EVENT_TYPE: Partial<Record<TripEventType, OfferOutcome>> = {
  accepted: 'accepted',
  declined: 'declined',
  failed: 'declined',
  offer_expired: 'expired',
};

export function getNextState(trip: TripRow, eventType: TripEventType): TripState {
  const nextState = findNextState(trip.state, eventType);
  if (nextState) return nextState;
  throw new ApplicationError(
    'invalid_transition',
    `tripId=${trip.id} in state=${trip.state} rejects type=${eventType}`,
  );
}

function getStateColumns(state: TripState, at: string): TripChanges {
  return {
    state,
    ...(state === 'unassigned' && { driverId: null, vehicleId: null }),
    ...(state === 'picked_up' && { pickedUpAt: at }),
    ...(state === 'delivered' && { deliveredAt: at }),
    ...(isFinalState(state) && { endedAt: at }),
  };
}

/** The only function that changes a trip's state. The caller holds the lock of `trip`. */
export async function applyTransition(
  transaction: Transaction,
  trip: TripRow,
  event: TransitionEvent,
  changes: Pick<TripChanges, 'driverId' | 'vehicleId'> = {},
): Promise<void> {
  const { orgId } = trip;
  const nextState = getNextState(trip, event.type);
  if (trip.state === 'assigned') {
    await closePendingOffer(transaction, trip, OFFER_OUTCOME_BY_EVENT_TYPE[event.type] ?? 'withdrawn');
  }
  await updateTripRow(transaction, trip, { ...changes, ...getStateColumns(nextState, event.at) });
  const driverId = changes.driverId ?? trip.driverId;
  await insertTripEvents(transaction, [{ ...event, orgId, tripId: trip.id, driverId }]);

  const driverIds = compact([trip.driverId, changes.driverId]);
  await publishChange(transaction, { orgId, resource: 'trip', ids: [trip.id], driverIds });
  for (const id of driverIds) await publishDriverChange(transaction, { orgId, driverId: id });
}
