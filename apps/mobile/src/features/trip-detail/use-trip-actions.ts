import type { TripDetail } from '@fleet/contract/trips';
import { isFinalState, isOpenState } from '@fleet/domain/trip-state';
import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { usePlatform } from '../../platform/platform-context';
import { useAccount } from '../../session/session-hooks';
import type { MenuAction } from '../../ui/action-menu';
import { requestConfirmation } from '../../ui/confirm';
import { showSuccessToast } from '../../ui/toast';
import { useReviewProofsMutation } from '../trips/trip-hooks';
import { openNewTrip, openTripDispatch, openTripEditor } from './trip-navigation';
import type { NoteEventType } from './trip-note-sheet';
import {
  useCreateTrackingLinkMutation,
  useRevokeTrackingLinkMutation,
  useShareReceiptMutation,
} from './trip-sharing-hooks';

export type TripAction = MenuAction & { isLoading?: boolean };

function useTrackingActions(trip: TripDetail): { shareAction: TripAction; revokeAction: TripAction } {
  const { sharing } = usePlatform();
  const { organisation } = useAccount();
  const createLink = useCreateTrackingLinkMutation();
  const revokeLink = useRevokeTrackingLinkMutation();

  function shareLink({ trackingUrl }: TripDetail): void {
    void sharing.shareText(`Follow your delivery from ${organisation.name}: ${trackingUrl}`);
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off the tracking link?',
      message: 'The link stops working for everyone who has it. Sharing again creates a new one.',
      confirmLabel: 'Turn off link',
      isDestructive: true,
    });
    if (isConfirmed) revokeLink.mutate(trip.id, { onSuccess: () => showSuccessToast('Tracking link turned off') });
  }

  return {
    shareAction: {
      label: 'Share link',
      description: 'The customer follows the delivery without signing in',
      icon: Link2,
      isLoading: createLink.isPending,
      onPress: () => createLink.mutate(trip.id, { onSuccess: shareLink }),
    },
    revokeAction: { label: 'Turn off tracking link', icon: Link2Off, onPress: confirmRevocation },
  };
}

/** The actions that the trip's state allows, the most likely one first. */
export function useTripActions(trip: TripDetail, openNoteSheet: (type: NoteEventType) => void): TripAction[] {
  const { id: tripId, state } = trip;
  const reviewProofs = useReviewProofsMutation();
  const shareReceipt = useShareReceiptMutation();
  const { shareAction, revokeAction } = useTrackingActions(trip);
  const hasEnded = isFinalState(state);
  const canRetry = hasEnded && state !== 'delivered' && trip.nextTripId === null;

  function markReviewed(): void {
    const proofIds = trip.proofs.map(({ id }) => id);
    reviewProofs.mutate({ tripId, proofIds }, { onSuccess: () => showSuccessToast('Proof reviewed') });
  }

  return compact([
    trip.hasUnreviewedProof && {
      label: 'Mark reviewed',
      icon: Check,
      isLoading: reviewProofs.isPending,
      onPress: markReviewed,
    },
    state === 'delivered' && {
      label: 'Receipt',
      icon: Share,
      isLoading: shareReceipt.isPending,
      onPress: () => shareReceipt.mutate(trip),
    },
    canRetry && { label: 'Try again', icon: RotateCcw, onPress: () => openNewTrip({ kind: 'retryOf', tripId }) },
    state === 'unassigned' && { label: 'Dispatch', icon: Zap, onPress: () => openTripDispatch(tripId) },
    isOpenState(state) && shareAction,
    isOpenState(state) && { label: 'Reassign', icon: ArrowLeftRight, onPress: () => openTripDispatch(tripId) },
    !hasEnded && { label: 'Edit', icon: Pencil, onPress: () => openTripEditor(tripId) },
    state === 'unassigned' && shareAction,
    { label: 'Duplicate', icon: Copy, onPress: () => openNewTrip({ kind: 'duplicateOf', tripId }) },
    trip.trackingUrl !== null && revokeAction,
    isOpenState(state) && { label: 'Flag issue', icon: TriangleAlert, onPress: () => openNoteSheet('issue') },
    !hasEnded && { label: 'Cancel trip', icon: Ban, isDestructive: true, onPress: () => openNoteSheet('cancelled') },
  ]);
}
