import type { DriverPosition } from '@fleet/contract/realtime';
import { throttle } from 'es-toolkit';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import type { PositionsByDriverId, PositionStore } from './position-store';

export const PositionStoreContext = createContext<PositionStore | null>(null);

export function usePositionStore(): PositionStore {
  const positionStore = use(PositionStoreContext);
  if (!positionStore) throw new Error('usePositionStore requires an enclosing QueryProvider');
  return positionStore;
}

/** Renders again on every fix of this driver, and of no other. */
export function useDriverPosition(driverId: string | null | undefined): DriverPosition | undefined {
  const positionStore = usePositionStore();
  return useSyncExternalStore(
    (listener) => (driverId ? positionStore.subscribeToDriver(driverId, listener) : () => undefined),
    () => (driverId ? positionStore.findPosition(driverId) : undefined),
  );
}

/** Every position, sampled at most once per `intervalMs`. A driver's first position appears without that delay. */
export function usePositionSnapshot(intervalMs: number): PositionsByDriverId {
  const positionStore = usePositionStore();
  const [snapshot, setSnapshot] = useState(positionStore.createSnapshot);

  useEffect(() => {
    const updateSnapshot = (): void => setSnapshot(positionStore.createSnapshot());
    const scheduleUpdate = throttle(updateSnapshot, intervalMs, { edges: ['trailing'] });
    const unsubscribe = positionStore.subscribe(({ hasNewDriver }) =>
      hasNewDriver ? updateSnapshot() : scheduleUpdate(),
    );
    // Covers updates between the render and this subscription.
    updateSnapshot();
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [positionStore, intervalMs]);

  return snapshot;
}
