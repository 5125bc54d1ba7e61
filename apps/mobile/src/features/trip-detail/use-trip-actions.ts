import type { TripDetail } from '@fleet/contract/trips';
import { isFinalState, isOpenState } from '@fleet/domain/trip-state';
import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { showSuccessToast } from '../../ui/toast';
import { openNewTrip, openTripDispatch, openTripEditor } from '../trips/panel-navigation';
import { useReviewProofsMutation } from '../trips/trip-hooks';
import type { NoteEventType } from './trip-note-sheet';
import { useShareReceiptMutation } from './trip-sharing-hooks';
import { useTrackingActions, type TripAction } from './use-tracking-actions';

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
