import type { Shift } from '@fleet/contract/shifts';
import type { Trip } from '@fleet/contract/trips';
import { useSelector } from '@xstate/react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { ExpiringDocumentBanner } from '../driver-documents/expiring-document-banner';
import { RejectionBanner } from '../driver-outbox/rejection-banner';
import { MapPanel } from '../driver-shell/map-panel';
import type { ShiftActor } from '../driver-shift/use-shift-actor';
import { IssueSheet } from '../driver-trip/problem-sheets';
import { EndedTripBanner, WithdrawnTripBanner } from '../driver-trip/trip-notices';
import { NotificationsOffBanner } from '../notifications/notifications-off-banner';
import { TodayStats } from './today-stats';

interface IdlePanelProps {
  shift: Shift;
  shiftActor: ShiftActor;
  /** A trip whose final event is still in the outbox. */
  endedTrip: Trip | undefined;
}

function getHeadline(shift: Shift, isOnline: boolean): { title: string; message: string } {
  if (shift.issueReason) {
    return { title: 'Trips are paused', message: 'Dispatch needs to clear the problem first.' };
  }
  if (!shift.shiftStartedAt) {
    const message = isOnline ? 'Start your shift to get trips near you.' : 'You need signal to start your shift.';
    return { title: 'Ready when you are', message };
  }
  const message = isOnline ? 'Your phone will ring when one comes in.' : 'New trips reach you once you have signal.';
  return { title: 'Waiting for a trip', message };
}

export function IdlePanel({ shift, shiftActor, endedTrip }: IdlePanelProps): ReactElement {
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  const isBusy = useSelector(shiftActor, (snapshot) => snapshot.hasTag('busy'));
  const [isIssueSheetOpen, setIsIssueSheetOpen] = useState(false);
  const isOnShift = shift.shiftStartedAt !== null;
  const { title, message } = getHeadline(shift, isOnline);

  const startButton = (
    <Button
      size="large"
      label="Start shift"
      isDisabled={!isOnline}
      isLoading={isBusy}
      onPress={() => shiftActor.send({ type: 'start' })}
    />
  );
  const problemButton = isOnShift && !shift.issueReason && (
    <Button
      variant="secondary"
      size={isTextLarge ? 'medium' : 'small'}
      icon={TriangleAlert}
      label="Problem"
      accessibilityLabel="Report a problem"
      onPress={() => setIsIssueSheetOpen(true)}
    />
  );

  return (
    <MapPanel actions={isOnShift ? undefined : startButton}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" isWrapping>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {!isTextLarge && problemButton}
        </Row>
        <Text color="textMuted">{message}</Text>
      </Column>
      {isTextLarge && problemButton}
      <WithdrawnTripBanner />
      {endedTrip && <EndedTripBanner trip={endedTrip} />}
      <RejectionBanner />
      {shift.issueReason ? <Banner tone="danger" title="Problem reported" message={shift.issueReason} /> : null}
      <TodayStats vehiclePlate={shift.vehiclePlate} />
      <ExpiringDocumentBanner />
      <NotificationsOffBanner />
      {isIssueSheetOpen && <IssueSheet onClose={() => setIsIssueSheetOpen(false)} />}
    </MapPanel>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
