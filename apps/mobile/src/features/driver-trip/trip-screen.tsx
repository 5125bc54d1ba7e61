import type { Trip } from '@fleet/contract/trips';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useIsTextLarge } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { RejectionBanner } from '../driver-outbox/rejection-banner';
import { SyncBanner } from '../driver-outbox/sync-banner';
import { MapLayout } from '../driver-shell/map-layout';
import { MapPanel } from '../driver-shell/map-panel';
import { useDriverScene } from '../driver-shell/use-driver-scene';
import { ShiftDialog } from '../driver-shift/shift-dialog';
import { TrackingBanner } from '../driver-shift/tracking-banner';
import { useShiftActor } from '../driver-shift/use-shift-actor';
import { NextStopSummary } from './next-stop-summary';
import { StepButton } from './step-button';
import { WithdrawnTripBanner } from './trip-notices';
import { TripShortcuts } from './trip-shortcuts';
import { useTripUntilEnded } from './use-trip-until-ended';

export function TripScreen(): ReactElement {
  const trip = useTripUntilEnded();
  const scene = useDriverScene(trip);
  const shiftActor = useShiftActor();

  const header = (
    <>
      <Row gap="sm" align="flex-start" style={styles.headerRow}>
        <IconButton
          variant="floating"
          icon={ChevronLeft}
          label="Back to Home"
          onPress={() => router.dismissTo('/driver')}
        />
        <SyncBanner style={styles.fill} />
      </Row>
      <TrackingBanner actor={shiftActor} />
    </>
  );

  return (
    <MapLayout scene={scene} header={header}>
      {trip && <TripPanel trip={trip} />}
      <ShiftDialog actor={shiftActor} />
    </MapLayout>
  );
}

/** The shortcuts stay in view while long notes scroll. With large text they scroll too, to leave room for the address. */
function TripPanel({ trip }: { trip: Trip }): ReactElement {
  const isTextLarge = useIsTextLarge();
  const actions = (
    <>
      {!isTextLarge && <TripShortcuts trip={trip} />}
      <StepButton trip={trip} />
    </>
  );

  return (
    <MapPanel actions={actions}>
      <NextStopSummary trip={trip} />
      <WithdrawnTripBanner />
      <RejectionBanner />
      {trip.notes ? (
        <Card variant="muted" style={styles.notes}>
          <Icon icon={StickyNote} size={18} />
          <Text variant="secondary" style={styles.fill}>
            {trip.notes}
          </Text>
        </Card>
      ) : null}
      {isTextLarge && <TripShortcuts trip={trip} />}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  headerRow: { pointerEvents: 'box-none' },
  fill: { flex: 1 },
  notes: { flexDirection: 'row', gap: spacing.sm },
});
