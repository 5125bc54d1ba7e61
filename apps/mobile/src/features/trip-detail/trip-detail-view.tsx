import type { TripDetail } from '@fleet/contract/trips';
import { isOpenState } from '@fleet/domain/trip-state';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PanelHeader } from '../../ui/panel-header';
import { Column } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { useTripQuery } from '../trips/trip-hooks';
import { isTripMissing, TripLoadError } from '../trips/trip-load-error';
import { TripOutcomeBadge } from '../trips/trip-outcome-badge';
import { TripStopRows } from '../trips/trip-stop-rows';
import { DetailSection } from './detail-section';
import { TripActionBar } from './trip-action-bar';
import { LiveDriverRow, TripContacts } from './trip-contacts';
import { TripDetailSkeleton } from './trip-detail-skeleton';
import { TripNotices } from './trip-notices';
import { TripProofSection } from './trip-proof-section';
import { TripTimeline } from './trip-timeline';

interface TripDetailViewProps {
  tripId: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Puts an uploaded proof above the stops, for a host that is too short to show both. */
  prefersProofFirst?: boolean;
  /** Content of the host screen, below the stops. */
  renderSummary: (trip: TripDetail) => ReactNode;
}

/** One trip with its proofs, timeline and actions. The Dashboard and the Trips screen both host it. */
export function TripDetailView({
  tripId,
  prefersProofFirst = false,
  renderSummary,
  ...headerProps
}: TripDetailViewProps): ReactElement {
  const tripQuery = useTripQuery(tripId);
  const { data: trip, error } = tripQuery;

  if (!trip || isTripMissing(error)) {
    return (
      <Column flex={1} style={styles.clipped}>
        <PanelHeader title="Trip" {...headerProps} />
        {error ? <TripLoadError error={error} onRetry={tripQuery.refetch} /> : <TripDetailSkeleton />}
      </Column>
    );
  }

  const isProofFirst = prefersProofFirst && trip.proofs.length > 0;
  const badge = <TripOutcomeBadge trip={trip} />;
  return (
    <Column flex={1}>
      <PanelHeader title={trip.ref} subtitle={trip.customerName} subtitleAccessory={badge} {...headerProps} />
      <ScrollView tabIndex={0}>
        {isProofFirst && <TripProofSection trip={trip} />}
        <Column gap="md" style={styles.summary}>
          <TripNotices trip={trip} />
          <TripStopRows trip={trip} />
          {isOpenState(trip.state) && trip.driverName !== null && (
            <LiveDriverRow trip={trip} driverName={trip.driverName} />
          )}
          {renderSummary(trip)}
        </Column>
        {!isProofFirst && <TripProofSection trip={trip} />}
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
