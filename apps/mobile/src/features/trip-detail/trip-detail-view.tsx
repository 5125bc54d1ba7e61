import type { TripDetail } from '@fleet/contract/trips';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PanelHeader } from '../../ui/panel-header';
import { Column } from '../../ui/stack';
import { useTripQuery } from '../trips/trip-hooks';
import { isTripMissing, TripLoadError } from '../trips/trip-load-error';
import { TripOutcomeBadge } from '../trips/trip-outcome-badge';
import { TripActionBar } from './trip-action-bar';
import { TripDetailSkeleton } from './trip-detail-skeleton';
import { TripSections, type TripDetailLayout } from './trip-sections';

interface TripDetailViewProps {
  tripId: string;
  onBack?: () => void;
  onClose?: () => void;
  layout?: TripDetailLayout;
  /** Content of the host screen, below the stops. */
  renderSummary: (trip: TripDetail) => ReactNode;
}

/** One trip with its proofs, timeline and actions. The Dashboard and the Trips screen both host it. */
export function TripDetailView({
  tripId,
  layout = 'tall',
  renderSummary,
  ...headerProps
}: TripDetailViewProps): ReactElement {
  const tripQuery = useTripQuery(tripId);
  const { data: trip, error } = tripQuery;
  const isWide = layout === 'wide';

  if (!trip || isTripMissing(error)) {
    return (
      <Column flex={1} style={styles.clipped}>
        <PanelHeader title="Trip" {...headerProps} />
        {error ? <TripLoadError error={error} onRetry={tripQuery.refetch} /> : <TripDetailSkeleton isWide={isWide} />}
      </Column>
    );
  }

  const badge = <TripOutcomeBadge trip={trip} />;
  return (
    <Column flex={1}>
      <PanelHeader title={trip.ref} subtitle={trip.customerName} subtitleAccessory={badge} {...headerProps} />
      <TripSections trip={trip} layout={layout} summary={renderSummary(trip)} />
      <TripActionBar trip={trip} isWide={isWide} />
    </Column>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
