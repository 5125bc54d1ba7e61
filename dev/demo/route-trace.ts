import { getDistanceM, type Coordinates } from '@fleet/domain/geo';

export interface RouteFix extends Coordinates {
  heading: number;
  speedKmh: number;
}

/** Degrees clockwise from north, on a flat projection, which is accurate within a city. */
function getHeading(from: Coordinates, to: Coordinates): number {
  const eastOffset = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(eastOffset, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

/** The fixes of a vehicle that follows `route` at constant speed, one per `intervalMs`. */
export function traceRoute(route: Coordinates[], speedKmh: number, intervalMs: number): RouteFix[] {
  const stepM = (speedKmh / 3600) * intervalMs;
  const fixes: RouteFix[] = [];
  let offsetM = stepM;
  for (const [index, from] of route.entries()) {
    const to = route[index + 1];
    if (!to) return [...fixes, { lat: from.lat, lng: from.lng, heading: 0, speedKmh: 0 }];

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
