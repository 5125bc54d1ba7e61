import type { Driver } from '@fleet/contract/drivers';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { SECOND_MS } from '@fleet/domain/time';
import { keyBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { MapViewport } from '../../platform/map';
import { usePositionSnapshot, usePositionStore } from '../../realtime/position-hooks';
import { useDriversQuery } from '../drivers/driver-hooks';
import { ClusterMarker } from './cluster-marker';
import { clusterFleet } from './fleet-clusters';
import { LiveDriverMarker } from './live-driver-marker';
import type { SceneDriver, SceneFleet } from './map-scene';

export const RECLUSTER_INTERVAL_MS = 2 * SECOND_MS;

/** Drivers within this distance of each other still overlap at the closest useful zoom. */
const STACK_RADIUS_M = 30;

function useDriversById(): Partial<Record<string, Driver>> {
  const { data: drivers } = useDriversQuery();
  return keyBy(drivers ?? [], (driver) => driver.id);
}

export function SceneDriverLayer({ drivers }: { drivers: SceneDriver[] }): ReactElement[] {
  const driversById = useDriversById();
  return drivers.flatMap((sceneDriver) => {
    const driver = driversById[sceneDriver.driverId];
    return driver
      ? [<LiveDriverMarker key={driver.id} name={driver.name} status={driver.status} {...sceneDriver} />]
      : [];
  });
}

interface FleetLayerProps extends SceneFleet {
  viewport: MapViewport;
  onZoomRequest: (points: Coordinates[]) => void;
}

export function FleetLayer({
  driverIds,
  viewport,
  onDriverPress,
  onStackPress,
  onZoomRequest,
}: FleetLayerProps): ReactElement[] {
  const driversById = useDriversById();
  const positionStore = usePositionStore();
  const positionsByDriverId = usePositionSnapshot(RECLUSTER_INTERVAL_MS);
  const positions = driverIds.flatMap((driverId) => positionsByDriverId.get(driverId) ?? []);

  // A new function would render every memoised marker again.
  const selectDriver = useLatestCallback(onDriverPress);
  const openCluster = useLatestCallback((clusterDriverIds: string[]) => {
    const points = clusterDriverIds.flatMap((driverId) => positionStore.findPosition(driverId) ?? []);
    const isStack = points.every((point) => getDistanceM(point, points[0] ?? point) < STACK_RADIUS_M);
    if (isStack) onStackPress(clusterDriverIds);
    else onZoomRequest(points);
  });

  return clusterFleet(positions, viewport).flatMap((cluster) => {
    const drivers = cluster.driverIds.flatMap((driverId) => driversById[driverId] ?? []);
    const [firstDriver] = drivers;
    if (!firstDriver) return [];
    const { id, name, status } = firstDriver;
    if (drivers.length === 1) {
      return <LiveDriverMarker key={id} driverId={id} name={name} status={status} onPress={selectDriver} />;
    }
    const statuses = drivers.map((driver) => driver.status);
    return <ClusterMarker key={id} {...cluster} statuses={statuses} onPress={openCluster} />;
  });
}
