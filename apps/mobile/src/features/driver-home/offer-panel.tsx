import type { Trip } from '@fleet/contract/trips';
import { getDistanceM } from '@fleet/domain/geo';
import { listRequiredProofKinds } from '@fleet/domain/proof';
import { getElapsedMs, SECOND_MS } from '@fleet/domain/time';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDriverServices, useOwnFix } from '../../driver/driver-hooks';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { usePlatform } from '../../platform/platform-context';
import { useIsOnline } from '../../realtime/use-is-online';
import { useNow } from '../../session/use-now';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { MapPanel } from '../driver-shell/map-panel';
import { PROOF_KIND_ICONS, PROOF_KIND_LABELS } from '../proof-capture/proof-kind-labels';
import { TripStopRows } from '../trips/trip-stop-rows';
import { OfferCountdown } from './offer-countdown';

export function OfferPanel({ trip }: { trip: Trip }): ReactElement {
  const { formatMoney, formatDistance, formatTimeRange } = useFormat();
  const now = useNow(SECOND_MS);
  const fix = useOwnFix();
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  const remainingMs = getElapsedMs(now, trip.offerExpiresAt ?? now);
  const isExpired = remainingMs <= 0;
  const windowText = `Pick up ${formatTimeRange(trip.windowStart, trip.windowEnd)}`;
  const distanceText = fix && `${formatDistance(getDistanceM(fix, getStopCoordinates(trip, 'pickup')))} away`;
  const pickupDetail =
    isTextLarge && distanceText ? `${windowText}\n${distanceText}` : joinDetails(windowText, distanceText);
  const heading = (
    <Text role="heading" variant="secondary" weight="semibold" color="textMuted">
      {joinDetails('New trip', trip.ref)}
    </Text>
  );

  return (
    <MapPanel actions={<OfferActions trip={trip} isDisabled={isExpired || !isOnline} />}>
      {isTextLarge && heading}
      <Row gap="md">
        <Column flex={1}>
          {!isTextLarge && heading}
          <Text variant="display" isTabular>
            {formatMoney(trip.driverPayMinor)}
          </Text>
        </Column>
        <OfferCountdown remainingMs={remainingMs} />
      </Row>
      {isExpired && <Banner tone="neutral" title="Time ran out" message="This trip goes back to dispatch." />}
      {!isExpired && !isOnline && (
        <Banner tone="warning" icon={CloudOff} title="You need signal to accept or decline." />
      )}
      <TripStopRows trip={trip} pickupDetail={pickupDetail} />
      <Row gap="sm" isWrapping>
        {listRequiredProofKinds(trip.proofRequired).map((kind) => (
          <Badge key={kind} icon={PROOF_KIND_ICONS[kind]} label={PROOF_KIND_LABELS[kind]} />
        ))}
      </Row>
    </MapPanel>
  );
}

function OfferActions({ trip, isDisabled }: { trip: Trip; isDisabled: boolean }): ReactElement {
  const { haptics } = usePlatform();
  const { tripActions } = useDriverServices();
  const queryClient = useQueryClient();
  const answer = useMutation({
    mutationFn: (type: 'accepted' | 'declined') => tripActions.answerOffer(trip, type),
    onSuccess: (_result, type) => {
      haptics.play(type === 'accepted' ? 'success' : 'impact');
      if (type === 'accepted') router.navigate('/driver/trip');
    },
    // The answer may have been recorded although its response was lost.
    onError: () => queryClient.invalidateQueries({ queryKey: ['trip'] }),
  });
  const pendingAnswer = answer.isPending ? answer.variables : undefined;

  return (
    <Row gap="sm" isWrapping>
      <Button
        size="large"
        variant="secondary"
        label="Decline"
        isDisabled={isDisabled || pendingAnswer === 'accepted'}
        isLoading={pendingAnswer === 'declined'}
        onPress={() => answer.mutate('declined')}
        style={styles.decline}
      />
      <Button
        size="large"
        label="Accept"
        isDisabled={isDisabled || pendingAnswer === 'declined'}
        isLoading={pendingAnswer === 'accepted'}
        onPress={() => answer.mutate('accepted')}
        style={styles.accept}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ decline: { flexGrow: 1 }, accept: { flexGrow: 6 } });
