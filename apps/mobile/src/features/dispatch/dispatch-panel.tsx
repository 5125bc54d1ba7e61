import type { Candidates } from '@fleet/contract/dispatch';
import type { Trip } from '@fleet/contract/trips';
import { isFinalState, isOpenState } from '@fleet/domain/trip-state';
import { useLocalSearchParams } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails, shortenText } from '../../format/text';
import { usePositionStore } from '../../realtime/position-hooks';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useIsTextLarge } from '../../ui/font-scale';
import { PanelHeader } from '../../ui/panel-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { useMapScene } from '../map/use-map-scene';
import { closePanel } from '../trips/panel-navigation';
import { useTripQuery } from '../trips/trip-hooks';
import { isTripMissing, TripLoadError } from '../trips/trip-load-error';
import { CandidateList } from './candidate-list';
import { useCandidatesQuery } from './dispatch-hooks';
import { DispatchLayout } from './dispatch-layout';
import { getDispatchScene } from './dispatch-scene';
import { TripSummary } from './trip-summary';
import { useAssignment } from './use-assignment';

const MAX_AUTO_NAME_LENGTH = 22;
const NO_CANDIDATES: Candidates = { eligible: [], ineligible: [] };

interface AutoButtonProps {
  /** Absent while the drivers are being ranked. */
  driverName: string | undefined;
  isLoading: boolean;
  onPress: () => void;
}

function AutoButton({ driverName, isLoading, onPress }: AutoButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  return (
    <Button
      size="large"
      icon={Zap}
      label={driverName && !isTextLarge ? `Auto · ${shortenText(driverName, MAX_AUTO_NAME_LENGTH)}` : 'Auto'}
      isDisabled={!isOnline || !driverName}
      isLoading={isLoading}
      onPress={onPress}
      style={styles.autoButton}
    />
  );
}

function NoDriverNeededState({ trip }: { trip: Trip }): ReactElement {
  return (
    <EmptyState
      icon={CircleSlash}
      title={isFinalState(trip.state) ? 'This trip has ended' : `${trip.driverName} already has this trip`}
      message="It no longer needs a driver."
      action={{ label: 'Done', variant: 'outline', onPress: closePanel }}
    />
  );
}

function CandidatePanel({ trip: liveTrip }: { trip: Trip }): ReactElement {
  const isOnline = useIsOnline();
  const positionStore = usePositionStore();
  const { submission, assignDriver } = useAssignment();
  const isSubmitted = submission !== undefined;
  // While the panel closes, it keeps showing the trip as it was when the manager chose.
  const trip = submission?.trip ?? liveTrip;
  const [isReassignment] = useState(isOpenState(trip.state));
  // If a colleague dispatches the trip first, a tap meant to dispatch it must not reassign it.
  const needsDriver = isReassignment ? !isFinalState(trip.state) : trip.state === 'unassigned';
  const candidatesQuery = useCandidatesQuery(trip.id, { isEnabled: needsDriver && !isSubmitted });
  const candidates = (needsDriver && candidatesQuery.data) || NO_CANDIDATES;
  const bestDriverName = candidates.eligible[0]?.driverName;
  useMapScene(getDispatchScene(trip, candidates, positionStore));

  const autoButton = (candidatesQuery.isPending || bestDriverName !== undefined) && (
    <AutoButton driverName={bestDriverName} isLoading={isSubmitted} onPress={() => void assignDriver(trip)} />
  );

  return (
    <Column flex={1}>
      <PanelHeader
        title={isReassignment ? 'Reassign' : 'Dispatch'}
        subtitle={joinDetails(trip.ref, trip.customerName)}
        onBack={closePanel}
      />
      {needsDriver ? (
        <DispatchLayout
          summary={<TripSummary trip={trip} />}
          actions={autoButton}
          renderList={(header) => (
            <CandidateList
              query={candidatesQuery}
              header={header}
              currentDriverId={trip.driverId}
              assigningDriverId={submission?.driverId}
              isDisabled={!isOnline || isSubmitted}
              onAssign={(driverId) => void assignDriver(trip, driverId)}
            />
          )}
        />
      ) : (
        <NoDriverNeededState trip={trip} />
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

const styles = StyleSheet.create({ autoButton: { flex: 1 } });
