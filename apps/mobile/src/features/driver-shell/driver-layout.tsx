import { isInProgress } from '@fleet/domain/trip-state';
import { Stack, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useLocalTrip } from '../../driver/driver-hooks';
import { useDriverSync } from '../../driver/use-driver-sync';
import { usePlatform } from '../../platform/platform-context';
import { RealtimeProvider } from '../../realtime/realtime-provider';
import { useLayoutSize } from '../../ui/layout-size';
import { ScreenMaxWidthContext } from '../../ui/screen';

/** The driver's screens have one column, which a tablet would otherwise stretch. */
const MAX_SCREEN_WIDTH = 600;

export function DriverLayout(): ReactElement {
  const { haptics, keepAwake } = usePlatform();
  // Unlike the imported `router`, this one accepts a navigation in the app's first render.
  const router = useRouter();
  const isTablet = useLayoutSize() !== 'compact';
  const trip = useLocalTrip();
  const offeredTripId = trip?.state === 'assigned' ? trip.id : undefined;
  const hasActiveTrip = trip !== undefined && isInProgress(trip.state);
  useDriverSync();

  useEffect(() => (hasActiveTrip ? keepAwake.activate() : undefined), [hasActiveTrip, keepAwake]);

  useEffect(() => {
    if (!offeredTripId) return;
    haptics.play('warning');
    router.dismissTo('/driver');
  }, [offeredTripId, haptics, router]);

  return (
    <RealtimeProvider>
      <ScreenMaxWidthContext value={isTablet ? MAX_SCREEN_WIDTH : undefined}>
        {/* On iOS, a back swipe from anywhere would take over map pans and signature strokes. */}
        <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
      </ScreenMaxWidthContext>
    </RealtimeProvider>
  );
}
