import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useDriverServices } from '../../driver/driver-hooks';

/** Reopens the stored trip, and its proof draft, when the app starts on Home. */
export function useResumeTripOnLaunch(): void {
  const { shift, proofDrafts } = useDriverServices();
  const isFocused = useIsFocused();
  const hasRunRef = useRef(false);

  useEffect(() => {
    if (hasRunRef.current) return;
    hasRunRef.current = true;

    const trip = shift.findActiveTrip();
    if (!trip || !isFocused) return;
    router.push('/driver/trip');
    if (proofDrafts.store.getState().drafts.some((draft) => draft.trip.id === trip.id)) router.push('/driver/proof');
  }, [shift, proofDrafts, isFocused]);
}
