import type { Trip } from '@fleet/contract/trips';
import type { PathPoint } from '@fleet/domain/trip-path';
import { hasGoodsOnBoard, isOpenState } from '@fleet/domain/trip-state';
import { getNextStopKind, getStopCoordinates, STOP_KINDS } from '@fleet/domain/trip-stops';
import type { SceneLine, SceneStop } from '../map/map-scene';

export function listTripStops(trip: Trip): SceneStop[] {
  return STOP_KINDS.map((kind) => ({ id: kind, kind, coordinates: getStopCoordinates(trip, kind) }));
}

export function getStopToStopLine(trip: Trip): SceneLine {
  return { id: 'stop-to-stop', kind: 'estimate', points: listTripStops(trip).map((stop) => stop.coordinates) };
}

/** After the pickup, the drive to it is grey, so that the two legs can be told apart where they share a street. */
function listPathLines({ pickedUpAt }: Trip, points: PathPoint[], driverId: string | undefined): SceneLine[] {
  if (points.length === 0) return [];
  const pickupIndex = pickedUpAt === null ? 0 : points.findLastIndex(({ recordedAt }) => recordedAt <= pickedUpAt);
  if (pickupIndex <= 0) return [{ id: 'path', kind: 'path', points, driverId }];
  return [
    { id: 'path-to-pickup', kind: 'path', color: 'neutral', points: points.slice(0, pickupIndex + 1) },
    { id: 'path-to-dropoff', kind: 'path', points: points.slice(pickupIndex), driverId },
  ];
}

/** The recorded path, and estimates for what remains of an unfinished trip. */
export function listTripLines(trip: Trip, pathPoints: PathPoint[] = []): SceneLine[] {
  const driverId = isOpenState(trip.state) ? (trip.driverId ?? undefined) : undefined;
  const lines = listPathLines(trip, pathPoints, driverId);
  if (driverId) {
    const nextStop = getStopCoordinates(trip, getNextStopKind(trip.state));
    lines.push({ id: 'to-next-stop', kind: 'estimate', color: 'info', points: [nextStop], driverId });
  }
  if (driverId ? !hasGoodsOnBoard(trip.state) : pathPoints.length === 0) lines.push(getStopToStopLine(trip));
  return lines;
}
