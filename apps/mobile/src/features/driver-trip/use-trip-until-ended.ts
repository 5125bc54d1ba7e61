import type { Trip } from '@fleet/contract/trips';
import { isInProgress } from '@fleet/domain/trip-state';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useLocalTrip, useShift } from '../../driver/driver-hooks';

/**
 * The trip in progress. When it ends, the screen returns to Home and keeps showing the trip during the transition.
 * `undefined` when the screen was opened without one.
 */
export function useTripUntilEnded(): Trip | undefined {
  const router = useRouter();
  const isFocused = useIsFocused();
  const isShiftLoaded = useShift() !== null;
  const localTrip = useLocalTrip();
  const activeTrip = localTrip && isInProgress(localTrip.state) ? localTrip : undefined;
  const [lastTrip, setLastTrip] = useState(activeTrip);
  if (activeTrip && (activeTrip.id !== lastTrip?.id || activeTrip.state !== lastTrip.state)) setLastTrip(activeTrip);

  const shouldLeave = isFocused && isShiftLoaded && !activeTrip;
  useEffect(() => {
    if (shouldLeave) router.dismissTo('/driver');
  }, [shouldLeave, router]);

  return activeTrip ?? lastTrip;
}
