import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { RowContent } from '../../ui/list-row';
import { spacing } from '../../ui/tokens';
import { useDriversQuery } from '../drivers/driver-hooks';
import { InviteSheet } from '../invitations/invite-sheet';

/** Explains why the map has no drivers. */
export function FleetNotice(): ReactElement | null {
  const { user } = useAccount();
  const driversQuery = useDriversQuery();
  const isOnline = useIsOnline();
  const [isInviting, setIsInviting] = useState(false);
  if (driversQuery.isPending) return null;

  if (driversQuery.isLoadingError) {
    return (
      <Card variant="floating" role="alert" style={styles.card}>
        <RowContent
          leading={<IconTile icon={MapPinOff} tone="danger" />}
          title="Couldn't load the drivers"
          subtitle={getErrorMessage(driversQuery.error)}
          maxLineCount={0}
          trailing={
            <Button
              variant="secondary"
              size="small"
              label="Retry"
              accessibilityLabel="Retry loading drivers"
              onPress={() => void driversQuery.refetch()}
            />
          }
        />
      </Card>
    );
  }

  const needsFirstDriver = user.role === 'admin' && driversQuery.data.length === 0;
  return (
    <Card variant="floating" style={styles.card}>
      <RowContent
        leading={<IconTile icon={Users} tone="info" />}
        title={needsFirstDriver ? 'Invite your first driver' : 'No drivers on the map yet'}
        subtitle="Drivers on shift appear here."
        maxLineCount={0}
        trailing={
          needsFirstDriver && (
            <Button
              variant="secondary"
              size="small"
              label="Invite"
              isDisabled={!isOnline}
              onPress={() => setIsInviting(true)}
            />
          )
        }
      />
      {isInviting && <InviteSheet invitee="driver" onClose={() => setIsInviting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch', maxWidth: 420, padding: spacing.md } });
