import { SECOND_MS } from '@fleet/domain/time';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../platform/platform-context';
import { useDriverServices, useShiftRefreshQuery } from './driver-hooks';

const SEND_INTERVAL_MS = SECOND_MS;
/** Location can be switched off from the system's quick settings, which emits no event. */
const RECONCILE_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps the shift, the queues and the tracking current in the foreground. The location task does it otherwise. */
export function useDriverSync(): void {
  const { connectivity } = usePlatform();
  const { tracker, sendQueued, sendQueuedIfDue } = useDriverServices();
  useShiftRefreshQuery('driver');
  useShiftRefreshQuery('trip');

  useEffect(() => {
    function reconcileInForeground(): void {
      if (AppState.currentState !== 'background') void tracker.reconcile();
    }

    function resumeSync(): void {
      void tracker.reconcile();
      void sendQueued();
    }

    const sendTimer = setInterval(() => void sendQueuedIfDue(), SEND_INTERVAL_MS);
    const reconcileTimer = setInterval(reconcileInForeground, RECONCILE_INTERVAL_MS);
    const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
      if (isOnline) void sendQueued();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') resumeSync();
    });
    resumeSync();

    return () => {
      clearInterval(sendTimer);
      clearInterval(reconcileTimer);
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    };
  }, [connectivity, tracker, sendQueued, sendQueuedIfDue]);
}
