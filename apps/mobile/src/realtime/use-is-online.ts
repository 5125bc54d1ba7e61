import { useSyncExternalStore } from 'react';
import { usePlatform } from '../platform/platform-context';

/** Whether the device has a network. A manager's writes are disabled without one. */
export function useIsOnline(): boolean {
  const { connectivity } = usePlatform();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
