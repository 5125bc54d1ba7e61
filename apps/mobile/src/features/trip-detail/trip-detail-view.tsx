import type { TripDetail } from '@fleet/contract/trips';
import type { ProofRequirement } from '@fleet/domain/proof';
import { isFinalState, isOpenState } from '@fleet/domain/trip-state';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ApiError } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { joinDetails } from '../../format/text';
import { EmptyState, ErrorState } from '../../ui/empty-state';
import { PanelHeader } from '../../ui/panel-header';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { ProofTiles } from '../proof-review/proof-tiles';
import { ProofFlagsBanner, TakenAtAddressLabel } from '../proof-review/proof-verdict';
import { useTripQuery } from '../trips/trip-hooks';
import { TripStopRows } from '../trips/trip-stop-rows';
import { DetailSection } from './detail-section';
import { TripActionBar } from './trip-action-bar';
import { LiveDriverRow, TripContacts } from './trip-contacts';
import { TripDetailSkeleton } from './trip-detail-skeleton';
import { TripNotices } from './trip-notices';
import { TripOutcomeBadge } from './trip-outcome-badge';
import { TripTimeline } from './trip-timeline';

const PENDING_PROOF_TEXTS: Record<ProofRequirement, string> = {
  photo: 'The driver takes a photo at the drop-off.',
  signature: 'The driver collects a signature at the drop-off.',
  both: 'The driver takes a photo and collects a signature at the drop-off.',
};

function ProofSection({ trip }: { trip: TripDetail }): ReactElement | null {
  if (trip.proofs.length === 0) {
    if (isFinalState(trip.state)) return null;
    return (
      <DetailSection title="Proof of delivery">
        <Text variant="secondary">{PENDING_PROOF_TEXTS[trip.proofRequired]}</Text>
      </DetailSection>
    );
  }
  return (
    <DetailSection
      title={joinDetails('Proof of delivery', !trip.hasUnreviewedProof && 'Reviewed')}
      trailing={!trip.hasFlaggedProof && <TakenAtAddressLabel />}
    >
      <ProofTiles proofs={trip.proofs} />
      <ProofFlagsBanner trip={trip} />
    </DetailSection>
  );
}

interface TripDetailViewProps {
  tripId: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Content of the host screen, below the stops. */
  renderSummary: (trip: TripDetail) => ReactNode;
}

/** One trip with its proofs, timeline and actions. The Dashboard and the Trips screen both host it. */
export function TripDetailView({ tripId, renderSummary, ...headerProps }: TripDetailViewProps): ReactElement {
  const tripQuery = useTripQuery(tripId);
  const { data: trip, error } = tripQuery;
  // A deleted trip stays in the cache after its refetch fails.
  const isMissing = error instanceof ApiError && error.errorCode === 'not_found';

  if (isMissing || !trip) {
    return (
      <Column flex={1} style={styles.clipped}>
        <PanelHeader title="Trip" {...headerProps} />
        {isMissing && (
          <EmptyState icon={SearchX} title="This trip no longer exists" message="A manager may have deleted it." />
        )}
        {!isMissing && error && (
          <ErrorState title="Couldn't load this trip" message={getErrorMessage(error)} onRetry={tripQuery.refetch} />
        )}
        {!error && <TripDetailSkeleton />}
      </Column>
    );
  }

  const badge = <TripOutcomeBadge trip={trip} />;
  return (
    <Column flex={1}>
      <PanelHeader title={trip.ref} subtitle={trip.customerName} subtitleAccessory={badge} {...headerProps} />
      <ScrollView tabIndex={0}>
        <Column gap="md" style={styles.summary}>
          <TripNotices trip={trip} />
          <TripStopRows trip={trip} />
          {isOpenState(trip.state) && trip.driverName !== null && (
            <LiveDriverRow trip={trip} driverName={trip.driverName} />
          )}
          {renderSummary(trip)}
        </Column>
        <ProofSection trip={trip} />
        <DetailSection title="Timeline">
          <TripTimeline trip={trip} />
        </DetailSection>
        <DetailSection title="Details">
          <TripContacts trip={trip} />
        </DetailSection>
      </ScrollView>
      <TripActionBar trip={trip} />
    </Column>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  summary: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
