import type { TripDetail } from '@fleet/contract/trips';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { createStop, type Stop } from '../address-search/stop';
import { createWindowFromNow, toFormValues, type TripFormValues } from './trip-form-values';

const SAME_STOP_DISTANCE_M = 150;

/** A new trip, empty or with the details of `sourceTrip`. Its times start from `now`. */
export function getNewTripValues(sourceTrip: TripDetail | undefined, currency: string, now: Date): TripFormValues {
  return { ...toFormValues(sourceTrip ?? {}, currency), window: createWindowFromNow(now), deliverBy: null };
}

function findEndPosition(trip: TripDetail, pathPoints: Coordinates[]): Coordinates | undefined {
  const positions = trip.events.flatMap(({ lat, lng, type }) =>
    lat === null || lng === null ? [] : { lat, lng, type },
  );
  return positions.find(({ type }) => type === trip.state) ?? pathPoints.at(-1) ?? positions.at(-1);
}

/** Where the goods of a failed or cancelled trip are: at its pickup, or where the driver stopped with them. */
export function getGoodsStop(trip: TripDetail, pathPoints: Coordinates[]): Stop {
  const pickup = getStopCoordinates(trip, 'pickup');
  const dropoff = getStopCoordinates(trip, 'dropoff');
  const position = trip.pickedUpAt ? findEndPosition(trip, pathPoints) : undefined;

  if (!position || getDistanceM(position, pickup) < SAME_STOP_DISTANCE_M) return createStop(trip.pickupAddress, pickup);
  if (getDistanceM(position, dropoff) < SAME_STOP_DISTANCE_M) return createStop(trip.dropoffAddress, dropoff);
  return createStop(`Where ${trip.ref} stopped`, position);
}
