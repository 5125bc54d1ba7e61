import type { Candidates } from '@fleet/contract/dispatch';
import type { Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard, isFinalState } from '@fleet/domain/trip-state';
import { router, useLocalSearchParams } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails, shortenText } from '../../format/text';
import { usePlatform } from '../../platform/platform-context';
import { usePositionStore } from '../../realtime/position-hooks';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { useIsTextLarge } from '../../ui/font-scale';
import { FooterBar } from '../../ui/footer-bar';
import { PanelHeader } from '../../ui/panel-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { showSuccessToast } from '../../ui/toast';
import { useMapScene } from '../map/use-map-scene';
import { QueryErrorState } from '../query-errors/query-error';
import { closePanel } from '../trips/panel-navigation';
import { useTripQuery } from '../trips/trip-hooks';
import { isTripMissing, TripLoadError } from '../trips/trip-load-error';
import { CandidateList } from './candidate-list';
import { useAssignTripMutation, useCandidatesQuery } from './dispatch-hooks';
import { getDispatchScene } from './dispatch-scene';
import { TripSummary } from './trip-summary';

const MAX_AUTO_NAME_LENGTH = 22;
const NO_CANDIDATES: Candidates = { eligible: [], ineligible: [] };

function confirmHandover(trip: Trip): Promise<boolean> {
  return requestConfirmation({
    title: 'Hand over the goods?',
    message: `${trip.driverName} has the goods. ${trip.ref} will be cancelled, and a new trip will collect them from that driver's last position.`,
    confirmLabel: 'Reassign',
  });
}

function CandidatePanel({ trip: liveTrip }: { trip: Trip }): ReactElement {
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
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

  async function assignDriver(driverId?: string): Promise<void> {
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
      return <QueryErrorState title="Couldn't rank the drivers" query={candidatesQuery} />;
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
        onAssign={(driverId) => void assignDriver(driverId)}
      />
    );
  }

  const [bestCandidate] = candidates.eligible;
  const bestName = bestCandidate && shortenText(bestCandidate.driverName, MAX_AUTO_NAME_LENGTH);
  return (
    <Column flex={1}>
      <PanelHeader
        title={isReassignment ? 'Reassign' : 'Dispatch'}
        subtitle={joinDetails(trip.ref, trip.customerName)}
        onBack={closePanel}
      />
      {renderCandidates()}
      {!candidatesQuery.isLoadingError && (
        <FooterBar>
          <Button
            size="large"
            icon={Zap}
            label={joinDetails('Auto', !isTextLarge && bestName)}
            isDisabled={!isOnline || !bestCandidate}
            isLoading={isSubmitted}
            onPress={() => void assignDriver()}
            style={styles.autoButton}
          />
        </FooterBar>
      )}
    </Column>
  );
}

export function DispatchPanel(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: trip, error, refetch } = useTripQuery(id);
  if (trip && !isTripMissing(error)) return <CandidatePanel trip={trip} />;

  return (
    <Column flex={1}>
      <PanelHeader title="Dispatch" onBack={closePanel} />
      {error ? <TripLoadError error={error} onRetry={refetch} /> : <ListSkeleton />}
    </Column>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  autoButton: { flex: 1 },
});
