import type { Driver } from '@fleet/contract/drivers';
import type { Trip } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { getStopCoordinates, STOP_KINDS } from '@fleet/domain/trip-stops';
import type { PositionsByDriverId } from '../../realtime/position-store';

export interface DriverSelection {
  driverId: string;
  source: 'pin' | 'search';
}

interface Fleet {
  drivers: Driver[];
  trips: Trip[];
  positions: PositionsByDriverId;
}

interface FleetCamera {
  cameraKey: string;
  cameraPoints: Coordinates[];
}

function listPositions(drivers: Driver[], positions: PositionsByDriverId): Coordinates[] {
  return drivers.flatMap(({ id }) => positions.get(id) ?? []);
}

function findOverviewCamera({ drivers, trips, positions }: Fleet): FleetCamera | undefined {
  const driversOnShift = drivers.filter(({ shiftStartedAt }) => shiftStartedAt !== null);
  const candidates = [
    // Before all drivers, because one who ended a shift far away would zoom the map out for everyone.
    { cameraKey: 'drivers on shift', cameraPoints: listPositions(driversOnShift, positions) },
    { cameraKey: 'all drivers', cameraPoints: listPositions(drivers, positions) },
    { cameraKey: 'pickups', cameraPoints: trips.map((trip) => getStopCoordinates(trip, 'pickup')) },
  ];
  return candidates.find(({ cameraPoints }) => cameraPoints.length > 0);
}

/** Returns `undefined` when no driver has a position and there is no trip. */
export function findFleetCamera(
  fleet: Fleet,
  { selection, hasFullHeightMap }: { selection?: DriverSelection; hasFullHeightMap: boolean },
): FleetCamera | undefined {
  const overview = findOverviewCamera(fleet);
  if (!overview || !selection) return overview;

  const trip = fleet.trips.find(({ driverId }) => driverId === selection.driverId);
  const stops = trip ? STOP_KINDS.map((kind) => getStopCoordinates(trip, kind)) : [];
  const position = fleet.positions.get(selection.driverId);
  const selectedPoints = position ? [position, ...stops] : stops;

  // Unlike a tapped pin, a driver from the search can be outside the viewport, so a new key forces the fit.
  if (selection.source === 'search' && selectedPoints.length > 0) {
    return { cameraKey: `driver ${selection.driverId}`, cameraPoints: selectedPoints };
  }
  if (!trip) return overview;
  // Above a sheet, the driver's card leaves room for the trip but not for the whole fleet.
  return { ...overview, cameraPoints: hasFullHeightMap ? [...overview.cameraPoints, ...stops] : selectedPoints };
}
