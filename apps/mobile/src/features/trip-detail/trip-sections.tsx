import type { TripDetail } from '@fleet/contract/trips';
import { isOpenState } from '@fleet/domain/trip-state';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Column } from '../../ui/stack';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { TripStopRows } from '../trips/trip-stop-rows';
import { DetailSection } from './detail-section';
import { LiveDriverRow, TripContacts } from './trip-contacts';
import { TripNotices } from './trip-notices';
import { TripProofSection } from './trip-proof-section';
import { TripTimeline } from './trip-timeline';

/** `short` puts an uploaded proof above the stops, and `wide` puts the timeline in a second column. */
export type TripDetailLayout = 'tall' | 'short' | 'wide';

interface TripSectionsProps {
  trip: TripDetail;
  layout: TripDetailLayout;
  /** Follows the stops. */
  summary: ReactNode;
}

export function TripSections({ trip, layout, summary }: TripSectionsProps): ReactElement {
  const styles = useStyles();
  const isWide = layout === 'wide';
  // After the pickup or the trip's end, the timeline alone fills the second column.
  const hasContactsInFirstColumn = isWide && (trip.pickedUpAt !== null || trip.endedAt !== null);
  const isProofFirst = layout === 'short' && trip.proofs.length > 0;

  // The keys keep an open proof and a running replay mounted when the two sections swap.
  const proofSection = <TripProofSection key="proof" trip={trip} />;
  const stopsSection = (
    <Column key="stops" gap="md" style={[styles.stops, isWide && styles.wideStops]}>
      <TripNotices trip={trip} />
      <TripStopRows trip={trip} />
      {isOpenState(trip.state) && trip.driverName !== null && (
        <LiveDriverRow trip={trip} driverName={trip.driverName} />
      )}
      {summary}
    </Column>
  );

  return (
    <ScrollView tabIndex={0} contentContainerStyle={isWide && styles.columns}>
      <View style={isWide && styles.firstColumn}>
        {isProofFirst ? [proofSection, stopsSection] : [stopsSection, proofSection]}
        {hasContactsInFirstColumn && <TripContacts trip={trip} />}
      </View>
      <View style={isWide && styles.secondColumn}>
        <DetailSection title="Timeline">
          <TripTimeline trip={trip} />
        </DetailSection>
        {!hasContactsInFirstColumn && <TripContacts trip={trip} />}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  columns: { flexGrow: 1, flexDirection: 'row' },
  firstColumn: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  secondColumn: { flex: 1 },
  stops: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  wideStops: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
