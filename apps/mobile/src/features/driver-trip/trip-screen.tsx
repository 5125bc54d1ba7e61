import type { Trip } from '@fleet/contract/trips';
import { getNextStopKind, getStopCoordinates } from '@fleet/domain/trip-stops';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useIsTextLarge } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { RejectionBanner, SyncBanner } from '../driver-outbox/sync-banner';
import { MapLayout, MapPanel } from '../driver-shell/map-layout';
import { useDriverScene } from '../driver-shell/use-driver-scene';
import { ShiftDialog } from '../driver-shift/shift-dialog';
import { TrackingBanner } from '../driver-shift/tracking-banner';
import { useShiftActor } from '../driver-shift/use-shift-actor';
import { useCallPhone } from '../drivers/use-call-phone';
import { NextStopSummary } from './next-stop-summary';
import { ProblemButton } from './problem-sheets';
import { StepButton } from './step-button';
import { WithdrawnTripBanner } from './trip-notices';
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
    <Column flex={1} gap="md">
      {!isTextLarge && <TripShortcuts trip={trip} />}
      <Row>
        <StepButton trip={trip} />
      </Row>
    </Column>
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

function TripShortcuts({ trip }: { trip: Trip }): ReactElement {
  const { links } = usePlatform();
  const callPhone = useCallPhone();
  const { customerPhone } = trip;

  async function openDirections(): Promise<void> {
    const isOpened = await links.openDirections(getStopCoordinates(trip, getNextStopKind(trip.state)));
    if (!isOpened) showErrorToast('This phone has no maps app to navigate with.');
  }

  return (
    <Row gap="sm" isWrapping>
      <Button
        variant="secondary"
        icon={Navigation}
        label="Navigate"
        onPress={() => void openDirections()}
        style={styles.shortcut}
      />
      {customerPhone ? (
        <Button
          variant="secondary"
          icon={Phone}
          label="Call"
          onPress={() => callPhone(customerPhone)}
          style={styles.shortcut}
        />
      ) : null}
      <ProblemButton trip={trip} style={styles.shortcut} />
    </Row>
  );
}

const styles = StyleSheet.create({
  headerRow: { pointerEvents: 'box-none' },
  fill: { flex: 1 },
  notes: { flexDirection: 'row', gap: spacing.sm },
  shortcut: { flexGrow: 1, minHeight: 52, paddingHorizontal: spacing.sm },
});
