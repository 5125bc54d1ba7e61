import type { Trip } from '@fleet/contract/trips';
import type { ReactElement } from 'react';
import { Text } from '../../ui/text';

/** Renders nothing once every proof of the trip is reviewed. */
export function UnreviewedProofLabel({ trip }: { trip: Trip }): ReactElement | null {
  if (!trip.hasUnreviewedProof) return null;
  return (
    <Text variant="caption" weight="semibold" color={trip.hasFlaggedProof ? 'warning' : 'info'}>
      {trip.hasFlaggedProof ? 'Proof flagged' : 'New proof'}
    </Text>
  );
}
