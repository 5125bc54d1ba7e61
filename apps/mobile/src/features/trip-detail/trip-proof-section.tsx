import type { TripDetail } from '@fleet/contract/trips';
import type { ProofRequirement } from '@fleet/domain/proof';
import { isFinalState } from '@fleet/domain/trip-state';
import type { ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { Text } from '../../ui/text';
import { ProofTiles } from '../proof-review/proof-tiles';
import { ProofFlagsBanner, TakenAtAddressLabel } from '../proof-review/proof-verdict';
import { DetailSection } from './detail-section';

const PENDING_PROOF_TEXTS: Record<ProofRequirement, string> = {
  photo: 'The driver takes a photo at the drop-off.',
  signature: 'The driver collects a signature at the drop-off.',
  both: 'The driver takes a photo and collects a signature at the drop-off.',
};

export function TripProofSection({ trip }: { trip: TripDetail }): ReactElement | null {
  if (trip.proofs.length === 0) {
    if (isFinalState(trip.state)) return null;
    return (
      <DetailSection title="Proof of delivery">
        <Text variant="secondary">{PENDING_PROOF_TEXTS[trip.proofRequired]}</Text>
      </DetailSection>
    );
  }
  return (
    <DetailSection
      title={joinDetails('Proof of delivery', !trip.hasUnreviewedProof && 'Reviewed')}
      trailing={!trip.hasFlaggedProof && <TakenAtAddressLabel />}
    >
      <ProofTiles proofs={trip.proofs} />
      <ProofFlagsBanner trip={trip} />
    </DetailSection>
  );
}
