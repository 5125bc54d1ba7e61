import type { Coordinates } from '@fleet/domain/geo';
import { isEqual } from 'es-toolkit';
import { createStationaryFix, traceRoute, type RouteFix } from '../../demo/route-trace';

export const FIX_INTERVAL_MS = 5000;
// Fast, so that a trip takes a few minutes.
const SPEED_KMH = 90;

interface FakeVehicle {
  /** The fix after `FIX_INTERVAL_MS` of driving from `position`. Without a destination, the vehicle stays there. */
  drive: (position: Coordinates, destination: Coordinates | undefined) => Promise<RouteFix>;
}

/** The street route, or a straight line without a route server or while the browser is offline. */
async function fetchRoute(routeUrl: string | undefined, from: Coordinates, to: Coordinates): Promise<Coordinates[]> {
  if (!routeUrl || !navigator.onLine) return [from, to];
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(routeUrl, { method: 'POST', headers, body: JSON.stringify({ from, to }) });
  return response.json();
}

export function createVehicle(routeUrl: string | undefined): FakeVehicle {
  let plannedDestination: Coordinates | undefined;
  let remainingFixes: RouteFix[] = [];

  return {
    async drive(position, destination) {
      if (!isEqual(destination, plannedDestination)) {
        const route = destination ? await fetchRoute(routeUrl, position, destination) : [];
        remainingFixes = traceRoute(route, SPEED_KMH, FIX_INTERVAL_MS);
        plannedDestination = destination;
      }
      return remainingFixes.shift() ?? createStationaryFix(position);
    },
  };
}
