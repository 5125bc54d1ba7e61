import type { Trip } from '@fleet/contract/trips';
import { getDriverStatus } from '@fleet/domain/driver-status';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import { getNextStopKind, getStopCoordinates } from '@fleet/domain/trip-stops';
import { useOwnFix, useShift } from '../../driver/driver-hooks';
import { useAccount } from '../../session/session-hooks';
import type { MapScene, SceneLine, ScenePin } from '../map/map-scene';
import { getStopToStopLine, listTripStops } from '../trips/trip-scene';

/** Three decimals are about 100 m: the camera follows the driver in steps of that size. */
const CAMERA_FOLLOW_DECIMAL_COUNT = 3;
const MIN_MOVING_SPEED_MPS = 1;

function useOwnPin(trip: Trip | undefined): ScenePin | undefined {
  const { user } = useAccount();
  const shift = useShift();
  const fix = useOwnFix();
  if (!fix) return undefined;

  const hasOpenIssue = Boolean(shift?.issueReason);
  const isMoving = (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS && (fix.heading ?? -1) >= 0;
  return {
    id: user.id,
    name: user.name,
    status: getDriverStatus({ hasOpenIssue, isOnShift: true, openTripState: trip?.state ?? null }),
    coordinates: { lat: fix.lat, lng: fix.lng },
    heading: isMoving ? fix.heading : null,
    isSelected: true,
  };
}

/** The driver's position and the remaining stops of `trip`. `undefined` when there is neither. */
export function useDriverScene(trip: Trip | undefined): MapScene | undefined {
  const pin = useOwnPin(trip);
  const pins = pin ? [pin] : [];
  const positionKey = pins.flatMap(({ coordinates: { lat, lng } }) =>
    [lat, lng].map((degrees) => degrees.toFixed(CAMERA_FOLLOW_DECIMAL_COUNT)),
  );
  const cameraKey = [trip?.id, trip?.version, trip?.state, ...positionKey].join();
  if (!trip) return pin && { cameraKey, pins };

  const isOffer = trip.state === 'assigned';
  const isPickedUp = hasGoodsOnBoard(trip.state);
  const nextStop = getStopCoordinates(trip, getNextStopKind(trip.state));
  const linesToNextStop = pins.map(({ coordinates }): SceneLine => ({
    id: 'to-next-stop',
    kind: 'estimate',
    color: isOffer ? 'success' : 'info',
    points: [coordinates, nextStop],
  }));
  return {
    cameraKey,
    cameraPoints: isOffer ? undefined : [nextStop, ...pins.map(({ coordinates }) => coordinates)],
    pins,
    stops: listTripStops(trip).filter(({ kind }) => kind === 'dropoff' || !isPickedUp),
    lines: isPickedUp ? linesToNextStop : [...linesToNextStop, getStopToStopLine(trip)],
  };
}
