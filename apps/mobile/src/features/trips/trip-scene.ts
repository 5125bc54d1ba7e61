import type { Trip } from '@fleet/contract/trips';
import type { PathPoint } from '@fleet/domain/trip-path';
import { hasGoodsOnBoard, isOpenState } from '@fleet/domain/trip-state';
import { getNextStopKind, getStopCoordinates, STOP_KINDS, type StopKind } from '@fleet/domain/trip-stops';
import type { SceneLine, SceneStop } from '../map/map-scene';

export function listTripStops(trip: Trip): SceneStop[] {
  return STOP_KINDS.map((kind) => ({ id: kind, kind, coordinates: getStopCoordinates(trip, kind) }));
}

/** The stop at which the trip's driver has arrived. */
export function findCurrentStopKind({ state }: Trip): StopKind | undefined {
  return state === 'at_pickup' || state === 'at_dropoff' ? getNextStopKind(state) : undefined;
}

export function getStopToStopLine(trip: Trip): SceneLine {
  return { id: 'stop-to-stop', kind: 'estimate', points: listTripStops(trip).map((stop) => stop.coordinates) };
}

/** After the pickup, the drive to it is grey, so that the two legs can be told apart where they share a street. */
function listPathLines({ pickedUpAt }: Trip, points: PathPoint[], driverId?: string): SceneLine[] {
  if (points.length === 0) return [];
  const pickupIndex = pickedUpAt === null ? 0 : points.findLastIndex(({ recordedAt }) => recordedAt <= pickedUpAt);
  if (pickupIndex <= 0) return [{ id: 'path', kind: 'path', points, driverId }];
  return [
    { id: 'path-to-pickup', kind: 'path', color: 'neutral', points: points.slice(0, pickupIndex + 1) },
    { id: 'path-to-dropoff', kind: 'path', points: points.slice(pickupIndex), driverId },
  ];
}

/** Blue leads to where the driver goes next. */
function listRemainingLines(trip: Trip, driverId: string): SceneLine[] {
  const nextStop = getStopCoordinates(trip, getNextStopKind(trip.state));
  const lineToNextStop: SceneLine = {
    id: 'to-next-stop',
    kind: 'estimate',
    color: 'info',
    points: [nextStop],
    driverId,
  };
  if (hasGoodsOnBoard(trip.state)) return [lineToNextStop];
  return [lineToNextStop, { ...getStopToStopLine(trip), color: trip.state === 'at_pickup' ? 'info' : 'text' }];
}

/** The recorded path, and estimates for what remains of an unfinished trip. */
export function listTripLines(trip: Trip, pathPoints: PathPoint[] = []): SceneLine[] {
  if (isOpenState(trip.state) && trip.driverId !== null) {
    return [...listPathLines(trip, pathPoints, trip.driverId), ...listRemainingLines(trip, trip.driverId)];
  }
  return pathPoints.length > 0 ? listPathLines(trip, pathPoints) : [getStopToStopLine(trip)];
}
