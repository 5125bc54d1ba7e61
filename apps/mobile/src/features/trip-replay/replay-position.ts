import type { Coordinates } from '@fleet/domain/geo';
import { toEpochMs } from '@fleet/domain/time';
import type { PathPoint } from '@fleet/domain/trip-path';

/** Interpolates between the two fixes around `time`. `points` is ordered by `recordedAt`. */
export function findPositionAt(points: PathPoint[], time: Date): Coordinates | undefined {
  const timestamp = time.toISOString();
  const previousIndex = points.findLastIndex(({ recordedAt }) => recordedAt <= timestamp);
  const previous = points[previousIndex];
  const next = points[previousIndex + 1];
  if (!previous || !next) return previous ?? next;

  const previousMs = toEpochMs(previous.recordedAt);
  const fraction = (time.getTime() - previousMs) / (toEpochMs(next.recordedAt) - previousMs);
  return {
    lat: previous.lat + (next.lat - previous.lat) * fraction,
    lng: previous.lng + (next.lng - previous.lng) * fraction,
  };
}
