import type { Proof } from '@fleet/contract/proofs';
import type { TripDetail } from '@fleet/contract/trips';
import { getDistanceM } from '@fleet/domain/geo';
import type { ProofFlag } from '@fleet/domain/proof-flags';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { uniqBy } from 'es-toolkit';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import type { Formatter } from '../../format/formatter';
import { useFormat } from '../../format/use-format';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';

function describeFlag(flag: ProofFlag, { lat, lng }: Proof, trip: TripDetail, format: Formatter): string {
  if (flag === 'from_gallery') return 'The photo came from the gallery.';
  if (flag === 'mocked_location') return 'The phone reported a simulated location.';
  if (flag === 'no_location' || lat === null || lng === null) return 'Taken without a precise location.';
  const distanceM = getDistanceM({ lat, lng }, getStopCoordinates(trip, 'dropoff'));
  return `Taken ${format.formatDistance(distanceM)} from the drop-off.`;
}

/** Renders nothing unless a proof is flagged. */
export function ProofFlagsBanner({ trip }: { trip: TripDetail }): ReactElement | null {
  const format = useFormat();
  const flaggedProofs = trip.proofs.flatMap((proof) => proof.flags.map((flag) => ({ flag, proof })));
  const reasons = uniqBy(flaggedProofs, ({ flag }) => flag).map(({ flag, proof }) =>
    describeFlag(flag, proof, trip, format),
  );
  if (reasons.length === 0) return null;
  return <Banner tone="warning" icon={ShieldAlert} title="Flagged proof" message={reasons.join('\n')} />;
}

export function TakenAtAddressLabel(): ReactElement {
  return (
    <Row gap="xs">
      <Icon icon={ShieldCheck} size={15} color="success" />
      <Text variant="secondary" weight="semibold" color="success">
        Taken at the address
      </Text>
    </Row>
  );
}
