import { getDistanceM, type Coordinates } from './geo.ts';
import { getElapsedMs, HOUR_MS } from './time.ts';

const MAX_PLAUSIBLE_SPEED_KMH = 250;

export interface PathPoint extends Coordinates {
  recordedAt: string;
}

function isJump(from: PathPoint, to: PathPoint): boolean {
  const elapsedHours = getElapsedMs(from.recordedAt, to.recordedAt) / HOUR_MS;
  return getDistanceM(from, to) / 1000 > MAX_PLAUSIBLE_SPEED_KMH * elapsedHours;
}

/**
 * Removes each point that is a jump away from both of its neighbours. Consistent points at a new position stay.
 * `points` is ordered by `recordedAt`.
 */
export function removeIsolatedJumps(points: PathPoint[]): PathPoint[] {
  const keptPoints: PathPoint[] = [];
  for (const [index, point] of points.entries()) {
    const previous = keptPoints.at(-1);
    const next = points[index + 1];
    const isIsolated = previous && next && isJump(previous, point) && isJump(point, next);
    if (!isIsolated) keptPoints.push(point);
  }
  return keptPoints;
}

export function getPathDistanceM(points: Coordinates[]): number {
  return points.reduce((distanceM, point, index) => distanceM + getDistanceM(points[index - 1] ?? point, point), 0);
}
