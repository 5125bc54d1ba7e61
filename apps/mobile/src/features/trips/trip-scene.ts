import type { Trip } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { hasGoodsOnBoard, isOpenState } from '@fleet/domain/trip-state';
import { getNextStopKind, getStopCoordinates, STOP_KINDS } from '@fleet/domain/trip-stops';
import type { SceneLine, SceneStop } from '../map/map-scene';

export function listTripStops(trip: Trip): SceneStop[] {
  return STOP_KINDS.map((kind) => ({ id: kind, kind, coordinates: getStopCoordinates(trip, kind) }));
}

export function getStopToStopLine(trip: Trip): SceneLine {
  return { id: 'stop-to-stop', kind: 'estimate', points: listTripStops(trip).map((stop) => stop.coordinates) };
}

/** The recorded path, and estimates for what remains of an unfinished trip. */
export function listTripLines(trip: Trip, pathPoints: Coordinates[] = []): SceneLine[] {
  const driverId = isOpenState(trip.state) ? (trip.driverId ?? undefined) : undefined;
  const lines: SceneLine[] = [];
  if (pathPoints.length > 0) lines.push({ id: 'path', kind: 'path', points: pathPoints, driverId });
  if (driverId) {
    const nextStop = getStopCoordinates(trip, getNextStopKind(trip.state));
    lines.push({ id: 'to-next-stop', kind: 'estimate', color: 'info', points: [nextStop], driverId });
  }
  if (driverId ? !hasGoodsOnBoard(trip.state) : pathPoints.length === 0) lines.push(getStopToStopLine(trip));
  return lines;
}
