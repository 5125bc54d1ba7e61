import type { Trip } from '@fleet/contract/trips';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { useIsTextLarge } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { RejectionBanner } from '../driver-outbox/rejection-banner';
import { MapLayout } from '../driver-shell/map-layout';
import { MapPanel } from '../driver-shell/map-panel';
import { useDriverScene } from '../driver-shell/use-driver-scene';
import { usePanelPosition } from '../driver-shell/use-panel-position';
import { ShiftDialog } from '../driver-shift/shift-dialog';
import { TrackingBanner } from '../driver-shift/tracking-banner';
import { useShiftActor } from '../driver-shift/use-shift-actor';
import { NextStopSummary } from './next-stop-summary';
import { StepButton } from './step-button';
import { FloatingTripHeader, InlineTripHeader } from './trip-header';
import { WithdrawnTripBanner } from './trip-notices';
import { TripShortcuts } from './trip-shortcuts';
import { useTripUntilEnded } from './use-trip-until-ended';

export function TripScreen(): ReactElement {
  const trip = useTripUntilEnded();
  const scene = useDriverScene(trip);
  const shiftActor = useShiftActor();
  const isFullScreen = usePanelPosition() === 'fullScreen';

  const header = (
    <>
      {isFullScreen && trip ? <InlineTripHeader trip={trip} /> : <FloatingTripHeader />}
      <TrackingBanner actor={shiftActor} />
    </>
  );

  return (
    <MapLayout scene={scene} header={header}>
      {trip && <TripPanel trip={trip} hasReference={!isFullScreen} />}
      <ShiftDialog actor={shiftActor} />
    </MapLayout>
  );
}

/** The shortcuts stay in view while long notes scroll. With large text they scroll too, to leave room for the address. */
function TripPanel({ trip, hasReference }: { trip: Trip; hasReference: boolean }): ReactElement {
  const isTextLarge = useIsTextLarge();
  const actions = (
    <>
      {!isTextLarge && <TripShortcuts trip={trip} />}
      <StepButton trip={trip} />
    </>
  );

  return (
    <MapPanel actions={actions}>
      <NextStopSummary trip={trip} hasReference={hasReference} />
      <WithdrawnTripBanner />
      <RejectionBanner />
      {trip.notes ? (
        <Card variant="muted" style={styles.notes}>
          {!isTextLarge && <Icon icon={StickyNote} size={18} />}
          <Text variant="secondary" style={styles.notesText}>
            {trip.notes}
          </Text>
        </Card>
      ) : null}
      {isTextLarge && <TripShortcuts trip={trip} />}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', gap: spacing.sm },
  notesText: { flex: 1 },
});
