import type { Shift } from '@fleet/contract/shifts';
import type { Trip } from '@fleet/contract/trips';
import { useSelector } from '@xstate/react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/stack';
import { StatGroup } from '../../ui/stat-group';
import { Text } from '../../ui/text';
import { ExpiringDocumentBanner } from '../documents/expiring-document-banner';
import { RejectionBanner } from '../driver-outbox/sync-banner';
import { MapPanel } from '../driver-shell/map-layout';
import type { ShiftActor } from '../driver-shift/use-shift-actor';
import { IssueSheet } from '../driver-trip/problem-sheets';
import { EndedTripBanner, WithdrawnTripBanner } from '../driver-trip/trip-notices';
import { NO_VALUE } from '../reports/report-format';
import { useOwnTodayPerformanceQuery } from '../reports/report-hooks';
import { NotificationsOffBanner } from '../notifications/notifications-off-banner';

interface IdlePanelProps {
  shift: Shift;
  shiftActor: ShiftActor;
  /** A trip that the driver has ended while the server does not know yet. */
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
      style={styles.fill}
    />
  );

  return (
    <MapPanel actions={isOnShift ? undefined : startButton}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" isWrapping>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {isOnShift && !shift.issueReason && (
            <Button
              variant="secondary"
              size="small"
              icon={TriangleAlert}
              label="Problem"
              accessibilityLabel="Report a problem"
              onPress={() => setIsIssueSheetOpen(true)}
            />
          )}
        </Row>
        <Text color="textMuted">{message}</Text>
      </Column>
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

function TodayStats({ vehiclePlate }: Pick<Shift, 'vehiclePlate'>): ReactElement {
  const { formatMoney } = useFormat();
  const today = useOwnTodayPerformanceQuery().data;
  return (
    <StatGroup
      stats={[
        { label: 'Earned today', value: today ? formatMoney(today.earningsMinor) : NO_VALUE },
        { label: 'Trips', value: today ? String(today.tripCount) : NO_VALUE },
        { label: 'Vehicle', value: vehiclePlate ?? 'None' },
      ]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, title: { flexShrink: 1 } });
