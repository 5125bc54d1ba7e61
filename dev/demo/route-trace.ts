import { getDistanceM, type Coordinates } from '@fleet/domain/geo';

export interface RouteFix extends Coordinates {
  /** Null while the vehicle is stationary. */
  heading: number | null;
  speedKmh: number;
}

/** Degrees clockwise from north, on a flat projection, which is accurate within a city. */
function getHeading(from: Coordinates, to: Coordinates): number {
  const eastOffset = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(eastOffset, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

export function createStationaryFix({ lat, lng }: Coordinates): RouteFix {
  return { lat, lng, heading: null, speedKmh: 0 };
}

/** The fixes of a vehicle that follows `route` at constant speed, one per `intervalMs`, and stops at its end. */
export function traceRoute(route: Coordinates[], speedKmh: number, intervalMs: number): RouteFix[] {
  const stepM = (speedKmh / 3600) * intervalMs;
  const fixes: RouteFix[] = [];
  let offsetM = stepM;
  for (const [index, from] of route.entries()) {
    const to = route[index + 1];
    if (!to) return [...fixes, createStationaryFix(from)];

    const lengthM = getDistanceM(from, to);
    for (; offsetM < lengthM; offsetM += stepM) {
      const fraction = offsetM / lengthM;
      const lat = from.lat + (to.lat - from.lat) * fraction;
      const lng = from.lng + (to.lng - from.lng) * fraction;
      fixes.push({ lat, lng, heading: getHeading(from, to), speedKmh });
    }
    offsetM -= lengthM;
  }
  return fixes;
}
