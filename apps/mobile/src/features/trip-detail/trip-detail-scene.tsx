import type { TripDetail } from '@fleet/contract/trips';
import { isOpenState } from '@fleet/domain/trip-state';
import { useFormat } from '../../format/use-format';
import { useMapScene } from '../map/use-map-scene';
import { ReplayBar } from '../trip-replay/replay-bar';
import { useReplay } from '../trip-replay/use-replay';
import { useTripPathQuery } from '../trips/trip-hooks';
import { findCurrentStopKind, listTripLines, listTripStops } from '../trips/trip-scene';
import { TripStats } from './trip-stats';

/** Shows the trip on the Dashboard's map. A component of its own, so that a replay frame does not render the panel. */
export function TripDetailScene({ trip, hasStats }: { trip: TripDetail; hasStats: boolean }): null {
  const { formatTime } = useFormat();
  const isLive = isOpenState(trip.state);
  const pathPoints = useTripPathQuery(trip.id, { isLive }).data?.points ?? [];
  const replay = useReplay(trip.endedAt === null ? [] : pathPoints);

  const stopTimes = { pickup: trip.pickedUpAt, dropoff: trip.deliveredAt };
  const stops = listTripStops(trip).map((stop) => {
    const time = stopTimes[stop.kind];
    return { ...stop, label: time ? formatTime(time) : undefined };
  });
  const replayPin = { id: 'replay', name: trip.driverName ?? '', status: 'on_trip', isAnimated: false } as const;

  useMapScene({
    cameraKey: `trip-detail ${trip.id}`,
    // The replay's pin is mounted and unmounted, which must not move the camera.
    cameraPoints: replay && [...stops.map((stop) => stop.coordinates), ...pathPoints],
    stops,
    lines: listTripLines(trip, pathPoints),
    drivers:
      isLive && trip.driverId
        ? [{ driverId: trip.driverId, isSelected: true, stopKind: findCurrentStopKind(trip) }]
        : [],
    pins: replay?.position ? [{ ...replayPin, coordinates: replay.position }] : [],
    topOverlay: hasStats && <TripStats trip={trip} isFloating />,
    bottomOverlay: replay && <ReplayBar replay={replay} />,
  });
  return null;
}
