import type { TripDetail } from '@fleet/contract/trips';
import { findRecipientName } from '@fleet/domain/proof';
import { range } from 'es-toolkit';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../format/use-format';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { RowContent } from '../../ui/list-row';
import { Skeleton } from '../../ui/skeleton';
import { Column, Divider, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/tokens';
import { openTripDetail } from '../trips/panel-navigation';
import { STOP_ICONS } from '../trips/trip-labels';
import { TripOutcomeBadge } from '../trips/trip-outcome-badge';
import { ProofFlagsBanner, TakenAtAddressLabel } from './proof-verdict';

/** What a manager compares the proof with. */
export function ReviewCard({ trip }: { trip: TripDetail }): ReactElement {
  const { formatDateTime } = useFormat();
  const capturedAt = trip.proofs[0]?.capturedAt;
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row isWrapping gap="sm" justify="space-between">
          <Text role="heading" variant="heading">
            {trip.ref}
          </Text>
          <TripOutcomeBadge trip={trip} />
        </Row>
        <Text color="textMuted">{trip.customerName}</Text>
      </Column>
      {trip.hasFlaggedProof ? <ProofFlagsBanner trip={trip} /> : <TakenAtAddressLabel />}
      <Divider />
      <RowContent
        leading={<IconTile icon={STOP_ICONS.dropoff} />}
        title={trip.dropoffAddress}
        subtitle="Drop-off"
        maxLineCount={0}
      />
      <RowContent
        leading={<IconTile icon={UserRound} />}
        title={findRecipientName(trip.proofs, trip.driverId) ?? 'No name given'}
        subtitle="Recipient"
      />
      {trip.driverName !== null && (
        <RowContent
          leading={<Avatar name={trip.driverName} />}
          title={trip.driverName}
          subtitle={capturedAt && `Taken ${formatDateTime(capturedAt)}`}
          trailing={<Button variant="link" size="small" label="Open trip" onPress={() => openTripDetail(trip.id)} />}
        />
      )}
    </Card>
  );
}

export function ReviewCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width={120} height={24} />
      <Skeleton width={160} />
      <Skeleton height={56} radius={radii.control} />
      <Divider />
      {range(3).map((index) => (
        <Row key={index} gap="md">
          <Skeleton width={36} height={36} radius={radii.control} />
          <Column gap="sm">
            <Skeleton width={148} />
            <Skeleton width={72} height={10} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
