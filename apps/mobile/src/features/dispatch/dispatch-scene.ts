import type { Candidates } from '@fleet/contract/dispatch';
import type { Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { formatMinutes } from '../../format/durations';
import type { PositionStore } from '../../realtime/position-store';
import type { MapScene, SceneDriver, SceneLine } from '../map/map-scene';
import { listTripStops } from '../trips/trip-scene';
import { isDriverBusy } from './ineligibility';

/** More labelled pins than this would cover each other. */
const MAX_ELIGIBLE_PIN_COUNT = 8;
const MAX_INELIGIBLE_PIN_COUNT = 12;
/** The camera frames the trip and this many of the best drivers. */
const FRAMED_DRIVER_COUNT = 3;

export function getDispatchScene(trip: Trip, { eligible, ineligible }: Candidates, positions: PositionStore): MapScene {
  // After pickup, the next driver collects the goods from the current one.
  const handoverDriverId = hasGoodsOnBoard(trip.state) ? trip.driverId : null;
  const handoverPoint = handoverDriverId === null ? undefined : positions.findPosition(handoverDriverId);
  const collectionPoint = handoverPoint ?? getStopCoordinates(trip, 'pickup');

  const eligibleDrivers = eligible
    .slice(0, MAX_ELIGIBLE_PIN_COUNT)
    .map(({ driverId, etaMinutes }, index): SceneDriver => ({
      driverId,
      label: formatMinutes(etaMinutes),
      isSelected: index === 0,
    }));
  // Drivers who are busy with other trips would only clutter the choice.
  const ineligibleDrivers = ineligible
    .filter((candidate) => candidate.driverId === trip.driverId || !isDriverBusy(candidate))
    .slice(0, MAX_INELIGIBLE_PIN_COUNT)
    .map(({ driverId }): SceneDriver => ({
      driverId,
      isMuted: true,
      stopKind: driverId === handoverDriverId ? 'pickup' : undefined,
    }));

  const approachLines = eligible.slice(0, 1).map(({ driverId }): SceneLine => ({
    id: 'approach',
    kind: 'estimate',
    color: 'success',
    points: [collectionPoint],
    driverId,
  }));

  return {
    cameraKey: `dispatch ${trip.id}`,
    cameraPoints: [
      collectionPoint,
      getStopCoordinates(trip, 'dropoff'),
      ...eligible.slice(0, FRAMED_DRIVER_COUNT).flatMap(({ driverId }) => positions.findPosition(driverId) ?? []),
    ],
    stops: listTripStops(trip).filter(({ kind }) => kind === 'dropoff' || !handoverPoint),
    lines: [
      { id: 'delivery', kind: 'estimate', points: [collectionPoint, getStopCoordinates(trip, 'dropoff')] },
      ...approachLines,
    ],
    drivers: [...ineligibleDrivers, ...eligibleDrivers],
  };
}
