import type { TripDetail } from '@fleet/contract/trips';
import type { ProofRequirement } from '@fleet/domain/proof';
import { isFinalState } from '@fleet/domain/trip-state';
import Camera from 'lucide-react-native/icons/camera';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { IconTile } from '../../ui/icon';
import { RowContent } from '../../ui/list-row';
import { ProofTiles } from '../proof-review/proof-tiles';
import { ProofFlagsBanner, TakenAtAddressLabel } from '../proof-review/proof-verdict';
import { DetailSection } from './detail-section';

const PENDING_PROOF_TITLES: Record<ProofRequirement, string> = {
  photo: 'Photo required',
  signature: 'Signature required',
  both: 'Photo and signature required',
};

export function TripProofSection({ trip }: { trip: TripDetail }): ReactElement | null {
  if (trip.proofs.length === 0) {
    if (isFinalState(trip.state)) return null;
    return (
      <DetailSection title="Proof of delivery">
        <RowContent
          leading={<IconTile icon={trip.proofRequired === 'signature' ? Signature : Camera} />}
          title={PENDING_PROOF_TITLES[trip.proofRequired]}
          subtitle="Due at the drop-off"
        />
      </DetailSection>
    );
  }
  return (
    <DetailSection
      title={joinDetails('Proof of delivery', !trip.hasUnreviewedProof && 'Reviewed')}
      trailing={!trip.hasFlaggedProof && <TakenAtAddressLabel />}
    >
      <ProofFlagsBanner trip={trip} />
      <ProofTiles proofs={trip.proofs} />
    </DetailSection>
  );
}
