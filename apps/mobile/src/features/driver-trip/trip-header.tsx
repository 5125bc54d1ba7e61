import type { Trip } from '@fleet/contract/trips';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SyncBanner } from '../driver-outbox/sync-banner';
import { TripProgressBar } from '../trips/trip-progress-bar';

/** Floats over the map. */
export function FloatingTripHeader(): ReactElement {
  return (
    <Row gap="sm" align="flex-start" style={styles.floatingRow}>
      <BackButton variant="floating" />
      <SyncBanner style={styles.banner} />
    </Row>
  );
}

/** Scrolls inside a panel that fills the screen. */
export function InlineTripHeader({ trip }: { trip: Trip }): ReactElement {
  return (
    <>
      <Row gap="md">
        <BackButton variant="secondary" />
        <Text variant="secondary" weight="semibold" style={styles.reference}>
          {trip.ref}
        </Text>
        <TripProgressBar state={trip.state} />
      </Row>
      <SyncBanner />
    </>
  );
}

function BackButton({ variant }: { variant: 'floating' | 'secondary' }): ReactElement {
  return (
    <IconButton variant={variant} icon={ChevronLeft} label="Back to Home" onPress={() => router.dismissTo('/driver')} />
  );
}

const styles = StyleSheet.create({
  floatingRow: { pointerEvents: 'box-none' },
  banner: { flex: 1 },
  reference: { flexGrow: 1 },
});
