import type { Coordinates } from './geo.ts';
import { hasGoodsOnBoard, type TripState } from './trip-state.ts';

export const STOP_KINDS = ['pickup', 'dropoff'] as const;
export type StopKind = (typeof STOP_KINDS)[number];

export interface TripStops {
  pickupLat: number;
  pickupLng: number;
  dropoffLat: number;
  dropoffLng: number;
}

export function getStopCoordinates(trip: TripStops, kind: StopKind): Coordinates {
  return kind === 'pickup'
    ? { lat: trip.pickupLat, lng: trip.pickupLng }
    : { lat: trip.dropoffLat, lng: trip.dropoffLng };
}

/** The stop that the driver of an open trip is heading to, or standing at. */
export function getNextStopKind(state: TripState): StopKind {
  return hasGoodsOnBoard(state) ? 'dropoff' : 'pickup';
}
