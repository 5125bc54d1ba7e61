import type { PlannedAssignment } from '@fleet/contract/dispatch-plans';
import { getEtaMinutes } from '@fleet/domain/geo';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useNow } from '../../session/use-now';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { ListRow, useJoinedDetails } from '../../ui/list-row';
import { Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { TravelEstimate } from '../dispatch/travel-estimate';
import { useIsPanelWide, usePanelLayout } from '../trips/panel-layout';
import { PickupSummary } from '../trips/pickup-summary';
import { useCurrentTripsQuery } from '../trips/trip-hooks';
import { getLiveTiming } from '../trips/trip-urgency';

function PlannedPickup({ tripId, style }: { tripId: string; style: StyleProp<ViewStyle> }): ReactElement | null {
  const now = useNow();
  const trip = useCurrentTripsQuery().data?.find(({ id }) => id === tripId);
  if (!trip) return null;
  return <PickupSummary trip={trip} timing={getLiveTiming(trip, undefined, now)} now={now} style={style} />;
}

interface PairRowProps {
  pair: PlannedAssignment;
  isRemoved: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

/** A tablet also shows the trip's route and deadline: below the names, or beside them in a wide panel. */
export function PairRow({ pair, isRemoved, isDisabled, onToggle }: PairRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isWide = useIsPanelWide();
  const isBesideMap = usePanelLayout() === 'side';
  const { driverName, tripId, tripRef, customerName, distanceKm } = pair;
  const subtitle = useJoinedDetails(isRemoved ? 'Stays unassigned' : driverName, tripRef);
  return (
    <ListRow
      leading={<Avatar name={driverName} tone={isRemoved ? 'neutral' : 'success'} size={40} />}
      title={customerName}
      titleColor={isRemoved ? 'textMuted' : 'text'}
      subtitle={subtitle}
      trailing={
        <Row gap="xs" justify="flex-end" style={[isTextLarge && styles.stackedTrailing, isWide && styles.wideTrailing]}>
          {isWide && <PlannedPickup tripId={tripId} style={styles.pickupColumn} />}
          {!isRemoved && <TravelEstimate distanceKm={distanceKm} etaMinutes={getEtaMinutes(distanceKm * 1000)} />}
          <IconButton
            variant="plain"
            icon={isRemoved ? Undo2 : X}
            label={`${isRemoved ? 'Restore' : 'Remove'} ${tripRef}`}
            isDisabled={isDisabled}
            onPress={onToggle}
          />
        </Row>
      }
      style={styles.row}
    >
      {isBesideMap && !isTextLarge && <PlannedPickup tripId={tripId} style={styles.pickupLines} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm },
  stackedTrailing: { flex: 1 },
  wideTrailing: { flex: 1.6 },
  pickupColumn: { flex: 1, paddingRight: spacing.md },
  pickupLines: { marginTop: 2 },
});
