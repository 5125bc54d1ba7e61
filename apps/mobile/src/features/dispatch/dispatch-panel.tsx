import type { Candidates } from '@fleet/contract/dispatch';
import type { Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard, isFinalState } from '@fleet/domain/trip-state';
import { router, useLocalSearchParams } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { joinDetails, shortenText } from '../../format/text';
import { usePlatform } from '../../platform/platform-context';
import { usePositionStore } from '../../realtime/position-hooks';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirm';
import { EmptyState, ErrorState } from '../../ui/empty-state';
import { FooterBar } from '../../ui/footer-bar';
import { PanelHeader } from '../../ui/panel-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Column, Divider } from '../../ui/stack';
import { showSuccessToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { closePanel } from '../map/close-panel';
import { useMapScene } from '../map/use-map-scene';
import { useTripQuery } from '../trips/trip-hooks';
import { TripStopRows } from '../trips/trip-stop-rows';
import { CandidateList } from './candidate-list';
import { useAssignTripMutation, useCandidatesQuery } from './dispatch-hooks';
import { getDispatchScene } from './dispatch-scene';

const MAX_AUTO_NAME_LENGTH = 22;
const NO_CANDIDATES: Candidates = { eligible: [], ineligible: [] };

function confirmHandover(trip: Trip): Promise<boolean> {
  return requestConfirmation({
    title: 'Hand over the goods?',
    message: `${trip.driverName} has the goods. ${trip.ref} will be cancelled, and a new trip will collect them from that driver's last position.`,
    confirmLabel: 'Reassign',
  });
}

function TripSummary({ trip }: { trip: Trip }): ReactElement {
  return (
    <>
      <Column gap="md" style={styles.summary}>
        <TripStopRows trip={trip} />
        {trip.driverName !== null && (
          <Banner
            tone={hasGoodsOnBoard(trip.state) ? 'warning' : 'info'}
            title={`${trip.driverName} has ${hasGoodsOnBoard(trip.state) ? 'the goods' : 'this trip'}`}
            message="Both drivers are told when you reassign it."
          />
        )}
      </Column>
      <Divider />
    </>
  );
}

function DriverChoice({ trip: liveTrip }: { trip: Trip }): ReactElement {
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const positionStore = usePositionStore();
  const assignTrip = useAssignTripMutation();
  const isSubmitted = assignTrip.isPending || assignTrip.isSuccess;
  // While the panel closes, it keeps showing the trip as it was when the manager chose.
  const trip = isSubmitted ? assignTrip.variables.trip : liveTrip;
  const [isReassignment] = useState(trip.state !== 'unassigned');
  // If a colleague dispatches the trip first, a tap meant to dispatch it must not reassign it.
  const needsDriver = isReassignment ? !isFinalState(trip.state) : trip.state === 'unassigned';
  const candidatesQuery = useCandidatesQuery(trip.id, { isEnabled: needsDriver && !isSubmitted });
  const candidates = (needsDriver && candidatesQuery.data) || NO_CANDIDATES;
  useMapScene(getDispatchScene(trip, candidates, positionStore));

  async function assign(driverId?: string): Promise<void> {
    if (hasGoodsOnBoard(trip.state) && !(await confirmHandover(trip))) return;
    assignTrip.mutate(
      { trip, driverId },
      {
        onSuccess: ({ ref, driverName }) => {
          haptics.play('success');
          showSuccessToast(`${ref} sent to ${driverName}`);
          router.dismissTo('/dashboard');
        },
      },
    );
  }

  function renderCandidates(): ReactElement {
    if (!needsDriver) {
      const title = isFinalState(trip.state) ? 'This trip has ended' : `${trip.driverName} already has this trip`;
      return <EmptyState icon={CircleSlash} title={title} message="It no longer needs a driver." />;
    }
    if (candidatesQuery.isLoadingError) {
      const message = getErrorMessage(candidatesQuery.error);
      return <ErrorState title="Couldn't rank the drivers" message={message} onRetry={candidatesQuery.refetch} />;
    }
    if (candidatesQuery.isPending) {
      return (
        <Column flex={1} style={styles.clipped}>
          <TripSummary trip={trip} />
          <ListSkeleton rowCount={4} />
        </Column>
      );
    }
    return (
      <CandidateList
        candidates={candidatesQuery.data}
        header={<TripSummary trip={trip} />}
        assigningDriverId={isSubmitted ? assignTrip.variables.driverId : undefined}
        isDisabled={!isOnline || isSubmitted}
        onAssign={(driverId) => void assign(driverId)}
      />
    );
  }

  const [bestCandidate] = candidates.eligible;
  return (
    <Column flex={1}>
      <PanelHeader
        title={isReassignment ? 'Reassign' : 'Dispatch'}
        subtitle={joinDetails(trip.ref, trip.customerName)}
        onBack={closePanel}
      />
      {renderCandidates()}
      <FooterBar>
        <Button
          size="large"
          icon={Zap}
          label={joinDetails('Auto', bestCandidate && shortenText(bestCandidate.driverName, MAX_AUTO_NAME_LENGTH))}
          isDisabled={!isOnline || !bestCandidate}
          isLoading={isSubmitted}
          onPress={() => void assign()}
          style={styles.autoButton}
        />
      </FooterBar>
    </Column>
  );
}

export function DispatchPanel(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tripQuery = useTripQuery(id);
  if (tripQuery.data) return <DriverChoice trip={tripQuery.data} />;

  return (
    <Column flex={1}>
      <PanelHeader title="Dispatch" onBack={closePanel} />
      {tripQuery.isError ? (
        <ErrorState
          title="Couldn't load this trip"
          message={getErrorMessage(tripQuery.error)}
          onRetry={tripQuery.refetch}
        />
      ) : (
        <ListSkeleton />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  clipped: { overflow: 'hidden' },
  autoButton: { flex: 1 },
});
