import type { TripDetail } from '@fleet/contract/trips';
import { findRecipientName } from '@fleet/domain/proof';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../format/use-format';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { RowContent } from '../../ui/list-row';
import { Column, Divider, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import type { MapScene } from '../map/map-scene';
import { SceneMap } from '../map/scene-map';
import { openTripDetail } from '../trip-detail/trip-navigation';
import { TripOutcomeBadge } from '../trip-detail/trip-outcome-badge';
import { STOP_ICONS } from '../trips/trip-labels';
import { ProofFlagsBanner, TakenAtAddressLabel } from './proof-verdict';

const MAP_MAX_ZOOM = 16;

/** The drop-off and, when that is elsewhere, the place where the proof was taken. */
function getProofScene(trip: TripDetail): MapScene {
  const dropoff = getStopCoordinates(trip, 'dropoff');
  const { lat = null, lng = null } = trip.proofs.find(({ flags }) => flags.includes('far_from_dropoff')) ?? {};
  const scene: MapScene = {
    cameraKey: trip.id,
    cameraMaxZoom: MAP_MAX_ZOOM,
    stops: [{ id: 'dropoff', kind: 'dropoff', coordinates: dropoff, label: 'Drop-off' }],
  };
  if (lat === null || lng === null) return scene;
  const coordinates = { lat, lng };
  return {
    ...scene,
    pins: [
      {
        id: 'proof',
        name: trip.driverName ?? '',
        status: 'issue',
        label: 'Taken here',
        coordinates,
        isAnimated: false,
      },
    ],
    lines: [{ id: 'offset', kind: 'estimate', points: [coordinates, dropoff] }],
  };
}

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

export function ProofMap({ trip }: { trip: TripDetail }): ReactElement {
  return (
    <Card isFlush style={styles.map}>
      <SceneMap scene={getProofScene(trip)} hasControls={false} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  map: { flexGrow: 1, minHeight: 260, overflow: 'hidden' },
});
