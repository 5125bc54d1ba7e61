import type { Trip } from '@fleet/contract/trips';
import { getNextStopKind, getStopCoordinates } from '@fleet/domain/trip-stops';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { showErrorToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { useCallPhone } from '../drivers/use-call-phone';
import { ProblemButton } from './problem-sheets';

export function TripShortcuts({ trip }: { trip: Trip }): ReactElement {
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

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, minHeight: 52, paddingHorizontal: spacing.sm } });
