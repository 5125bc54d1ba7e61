import { getDistanceM, getEtaMinutes, type Coordinates } from './geo.ts';
import { addMilliseconds, getElapsedMs, MINUTE_MS, toEpochMs, type Instant } from './time.ts';
import { hasGoodsOnBoard, type TripState } from './trip-state.ts';
import { getNextStopKind, getStopCoordinates, type TripStops } from './trip-stops.ts';

/** A trip without a known driver position is at risk this long before its pickup deadline. */
const RISK_MARGIN_MS = 15 * MINUTE_MS;

export interface TimedTrip extends TripStops {
  state: TripState;
  windowStart: string;
  windowEnd: string;
  deliverBy: string | null;
}

export type Punctuality = 'late' | 'at_risk' | 'on_schedule';

export interface TripTiming {
  punctuality: Punctuality;
  /** The deadline that is missed or at risk; on schedule, the next one. Null when none is left. */
  deadline: string | null;
  /** The estimated arrival at the next stop. Null without a driver position. */
  arrivalAt: Date | null;
}

function addTravelTime(departureAt: Instant, from: Coordinates, to: Coordinates): Date {
  return addMilliseconds(departureAt, getEtaMinutes(getDistanceM(from, to)) * MINUTE_MS);
}

function estimateArrival(trip: TimedTrip, driverPosition: Coordinates | null, now: Instant): Date | null {
  if (trip.state === 'at_pickup' || trip.state === 'at_dropoff') return new Date(now);
  if (!driverPosition) return null;
  return addTravelTime(now, driverPosition, getStopCoordinates(trip, getNextStopKind(trip.state)));
}

/** The goods cannot leave the pickup before the window opens. */
export function estimateDelivery(trip: TimedTrip, nextStopArrivalAt: Instant): Instant {
  if (hasGoodsOnBoard(trip.state)) return nextStopArrivalAt;
  const departureAt = new Date(Math.max(toEpochMs(nextStopArrivalAt), toEpochMs(trip.windowStart)));
  return addTravelTime(departureAt, getStopCoordinates(trip, 'pickup'), getStopCoordinates(trip, 'dropoff'));
}

/**
 * Compares an unfinished trip with its deadlines: `windowEnd` until the pickup, and `deliverBy` when it is set.
 * `late` means that a deadline has passed, and `at_risk` that the estimated arrival is after one.
 */
export function getTripTiming(trip: TimedTrip, driverPosition: Coordinates | null, now: Instant): TripTiming {
  const arrivalAt = estimateArrival(trip, driverPosition, now);
  const isPickedUp = hasGoodsOnBoard(trip.state);
  const pickupAt = arrivalAt ?? addMilliseconds(now, RISK_MARGIN_MS);
  const milestones = [
    ...(isPickedUp ? [] : [{ deadline: trip.windowEnd, estimate: pickupAt }]),
    ...(trip.deliverBy ? [{ deadline: trip.deliverBy, estimate: estimateDelivery(trip, arrivalAt ?? now) }] : []),
  ];

  const missed = milestones.find(({ deadline }) => getElapsedMs(deadline, now) > 0);
  if (missed) return { punctuality: 'late', deadline: missed.deadline, arrivalAt };
  const atRisk = milestones.find(({ deadline, estimate }) => getElapsedMs(deadline, estimate) > 0);
  if (atRisk) return { punctuality: 'at_risk', deadline: atRisk.deadline, arrivalAt };
  return { punctuality: 'on_schedule', deadline: milestones[0]?.deadline ?? null, arrivalAt };
}
