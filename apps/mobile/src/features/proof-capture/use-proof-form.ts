import type { Trip } from '@fleet/contract/trips';
import type { ProofKind } from '@fleet/domain/proof';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useDriverServices } from '../../driver/driver-hooks';
import { listMissingKinds, selectDraft, type ProofDraft } from '../../driver/proof-drafts';
import { usePlatform } from '../../platform/platform-context';
import { showSuccessToast } from '../../ui/toast';

interface ProofFormState {
  draft: ProofDraft;
  /** The required kinds that `draft` lacks. Empty until a submission fails validation. */
  invalidKinds: ProofKind[];
  isSubmitting: boolean;
  submitDelivery: () => void;
}

export function useProofForm(trip: Trip, onInvalid: (missingKinds: ProofKind[]) => void): ProofFormState {
  const { haptics, connectivity } = usePlatform();
  const { proofDrafts, tripActions } = useDriverServices();
  const drafts = useStore(proofDrafts.store, (state) => state.drafts);
  // The stored draft is deleted at delivery, while the screen is still visible during its transition.
  const [submittedDraft, setSubmittedDraft] = useState<ProofDraft>();
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const draft = submittedDraft ?? selectDraft(drafts, trip);
  const missingKinds = listMissingKinds(draft, trip.proofRequired);

  const delivery = useMutation({
    mutationFn: () => tripActions.endTrip(trip, 'delivered'),
    onError: () => setSubmittedDraft(undefined),
    onSuccess: () => {
      haptics.play('success');
      // Offline, Home shows that the delivery is waiting to upload.
      if (connectivity.isOnline()) showSuccessToast(`${trip.ref} delivered`);
    },
  });

  function submitDelivery(): void {
    setHasFailedValidation(missingKinds.length > 0);
    if (missingKinds.length > 0) {
      haptics.play('error');
      onInvalid(missingKinds);
      return;
    }
    setSubmittedDraft(draft);
    delivery.mutate();
  }

  return {
    draft,
    invalidKinds: hasFailedValidation ? missingKinds : [],
    isSubmitting: delivery.isPending,
    submitDelivery,
  };
}
