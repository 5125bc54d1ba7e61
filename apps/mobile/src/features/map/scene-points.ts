import type { DriverPosition } from '@fleet/contract/realtime';
import type { Coordinates } from '@fleet/domain/geo';
import type { PositionStore } from '../../realtime/position-store';
import type { MapScene } from './map-scene';

export function listCameraPoints(scene: MapScene, positionStore: PositionStore): Coordinates[] {
  if (scene.cameraPoints) return scene.cameraPoints;
  const { stops = [], pins = [], lines = [], drivers = [] } = scene;
  return [
    ...[...stops, ...pins].map(({ coordinates }) => coordinates),
    ...lines.flatMap(({ points }) => points),
    ...drivers.flatMap(({ driverId }) => positionStore.findPosition(driverId) ?? []),
  ];
}

/** The position of the selected driver, in a scene whose bottom overlay could cover it. */
export function findSelectedPosition(scene: MapScene, positionStore: PositionStore): DriverPosition | undefined {
  const selectedDriver = scene.drivers?.find(({ isSelected }) => isSelected);
  return scene.bottomOverlay && selectedDriver ? positionStore.findPosition(selectedDriver.driverId) : undefined;
}
