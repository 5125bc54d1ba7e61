import type { DriverPosition } from '@fleet/contract/realtime';
import { getElapsedMs } from '@fleet/domain/time';
import type { Unsubscribe } from '../platform/device';

export type PositionsByDriverId = ReadonlyMap<string, DriverPosition>;

/**
 * The latest position of each driver. Positions stay out of the query cache, so that one of them
 * notifies only the subscribers of its own driver.
 */
export interface PositionStore {
  findPosition: (driverId: string) => DriverPosition | undefined;
  /** A copy that later updates do not change. */
  createSnapshot: () => PositionsByDriverId;
  /** Ignores a position that is not newer than the stored one. */
  update: (positions: readonly DriverPosition[]) => void;
  clear: () => void;
  subscribeToDriver: (driverId: string, listener: () => void) => Unsubscribe;
  subscribe: (listener: (change: { hasNewDriver: boolean }) => void) => Unsubscribe;
}

export function createPositionStore(): PositionStore {
  const positionsByDriverId = new Map<string, DriverPosition>();
  const listenersByDriverId = new Map<string, Set<() => void>>();
  const fleetListeners = new Set<(change: { hasNewDriver: boolean }) => void>();

  function update(positions: readonly DriverPosition[]): void {
    const previousDriverCount = positionsByDriverId.size;
    for (const position of positions) {
      const storedPosition = positionsByDriverId.get(position.driverId);
      if (storedPosition && getElapsedMs(storedPosition.fixAt, position.fixAt) <= 0) continue;
      positionsByDriverId.set(position.driverId, position);
      listenersByDriverId.get(position.driverId)?.forEach((listener) => listener());
    }
    const hasNewDriver = positionsByDriverId.size > previousDriverCount;
    fleetListeners.forEach((listener) => listener({ hasNewDriver }));
  }

  function subscribeToDriver(driverId: string, listener: () => void): Unsubscribe {
    const listeners = listenersByDriverId.get(driverId) ?? new Set();
    listenersByDriverId.set(driverId, listeners.add(listener));
    return () => listeners.delete(listener);
  }

  return {
    findPosition: (driverId) => positionsByDriverId.get(driverId),
    createSnapshot: () => new Map(positionsByDriverId),
    update,
    clear: () => positionsByDriverId.clear(),
    subscribeToDriver,
    subscribe: (listener) => {
      fleetListeners.add(listener);
      return () => fleetListeners.delete(listener);
    },
  };
}
