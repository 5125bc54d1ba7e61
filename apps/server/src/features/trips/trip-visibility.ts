import type { Trip, TripDetail } from '@fleet/contract/trips';
import { isOpenState } from '@fleet/domain/trip-state';
import type { Actor } from '../../actor.ts';

const NO_DRIVER = { driverId: null, driverName: null, vehicleId: null, offerExpiresAt: null };

/** A driver never receives the fee, another driver's data, or the customer's phone number after the trip ends. */
export function redactTrip<View extends Trip>(actor: Actor, trip: View): View {
  if (actor.role !== 'driver') return trip;
  const isOwnTrip = trip.driverId === actor.userId;
  const customerPhone = isOwnTrip && isOpenState(trip.state) ? trip.customerPhone : null;
  return { ...trip, ...(!isOwnTrip && NO_DRIVER), feeMinor: undefined, customerPhone };
}

export function redactTripDetail(actor: Actor, trip: TripDetail): TripDetail {
  if (actor.role !== 'driver') return trip;
  return {
    ...redactTrip(actor, trip),
    events: trip.events.filter(({ driverId }) => driverId === null || driverId === actor.userId),
    proofs: trip.proofs.filter(({ driverId }) => driverId === actor.userId),
    trackingUrl: null,
  };
}
