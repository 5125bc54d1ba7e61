import type { Shift } from '@fleet/contract/shifts';
import type { Trip } from '@fleet/contract/trips';
import { isInProgress, isOpenState } from '@fleet/domain/trip-state';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalTrip, useShift, useShiftRefreshQuery } from '../../driver/driver-hooks';
import { Button } from '../../ui/button';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { radii, sizes, spacing } from '../../ui/tokens';
import { RejectionBanner } from '../driver-outbox/rejection-banner';
import { SyncBanner } from '../driver-outbox/sync-banner';
import { MapLayout } from '../driver-shell/map-layout';
import { MapPanel } from '../driver-shell/map-panel';
import { useDriverScene } from '../driver-shell/use-driver-scene';
import { ShiftCard, ShiftCardSkeleton } from '../driver-shift/shift-card';
import { ShiftDialog } from '../driver-shift/shift-dialog';
import { TrackingBanner } from '../driver-shift/tracking-banner';
import { useShiftActor } from '../driver-shift/use-shift-actor';
import { NextStopSummary } from '../driver-trip/next-stop-summary';
import { QueryErrorState } from '../query-errors/query-error';
import { IdlePanel } from './idle-panel';
import { OfferPanel } from './offer-panel';
import { useTodayTotalsRefreshQuery } from './today-stats';
import { useResumeOnLaunch } from './use-resume-on-launch';

export function HomeScreen(): ReactElement {
  const shift = useShift();
  useResumeOnLaunch();
  return shift ? <LoadedHome shift={shift} /> : <LoadingHome />;
}

function LoadedHome({ shift }: { shift: Shift }): ReactElement {
  const shiftActor = useShiftActor();
  const localTrip = useLocalTrip();
  const openTrip = localTrip && isOpenState(localTrip.state) ? localTrip : undefined;
  const scene = useDriverScene(openTrip);
  const hasOffer = openTrip?.state === 'assigned';
  // Also during a trip, which can end offline.
  useTodayTotalsRefreshQuery();

  const header = (
    <>
      {!hasOffer && <ShiftCard shift={shift} actor={shiftActor} />}
      <TrackingBanner actor={shiftActor} />
      {!hasOffer && <SyncBanner />}
    </>
  );

  return (
    <MapLayout scene={scene} header={header}>
      {!openTrip && <IdlePanel shift={shift} shiftActor={shiftActor} endedTrip={localTrip} />}
      {hasOffer && <OfferPanel key={openTrip.id} trip={openTrip} />}
      {openTrip && isInProgress(openTrip.state) && <ActiveTripPanel trip={openTrip} />}
      <ShiftDialog actor={shiftActor} />
    </MapLayout>
  );
}

function ActiveTripPanel({ trip }: { trip: Trip }): ReactElement {
  const continueButton = <Button size="large" label="Continue trip" onPress={() => router.navigate('/driver/trip')} />;
  return (
    <MapPanel actions={continueButton}>
      <NextStopSummary trip={trip} />
      <RejectionBanner />
    </MapPanel>
  );
}

function LoadingHome(): ReactElement {
  const shiftQuery = useShiftRefreshQuery('driver');
  return (
    <MapLayout scene={undefined} header={!shiftQuery.error && <ShiftCardSkeleton />}>
      <MapPanel>
        {shiftQuery.error ? (
          <QueryErrorState title="Couldn't load your shift" query={shiftQuery} />
        ) : (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width={190} height={24} />
            <Skeleton width={250} />
            <Skeleton height={62} radius={radii.control} />
            <Skeleton height={sizes.mainButton} radius={radii.card} />
          </SkeletonGroup>
        )}
      </MapPanel>
    </MapLayout>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
