import { isFixStale, type DriverStatus } from '@fleet/domain/driver-status';
import { memo, type ReactElement } from 'react';
import { useDriverPosition } from '../../realtime/position-hooks';
import { useNow } from '../../session/use-now';
import { DriverMarker } from './driver-marker';
import type { SceneDriver } from './map-scene';

/** Below this speed a reported heading is noise. */
const MIN_MOVING_SPEED_KMH = 3;

interface LiveDriverMarkerProps extends Omit<SceneDriver, 'onPress'> {
  name: string;
  status: DriverStatus;
  onPress?: (driverId: string) => void;
}

/** Subscribes to one driver's position. Memoised, so that reclustering the fleet does not render it again. */
export const LiveDriverMarker = memo(function LiveDriverMarker({
  driverId,
  onPress,
  ...markerProps
}: LiveDriverMarkerProps): ReactElement | null {
  const position = useDriverPosition(driverId);
  const now = useNow();
  if (!position) return null;

  const isOnShift = markerProps.status !== 'offline';
  const isMoving = isOnShift && (position.speedKmh ?? 0) >= MIN_MOVING_SPEED_KMH;
  return (
    <DriverMarker
      {...markerProps}
      coordinates={position}
      heading={isMoving ? position.heading : null}
      isStale={isOnShift && isFixStale(position.fixAt, now)}
      onPress={onPress && (() => onPress(driverId))}
    />
  );
});
