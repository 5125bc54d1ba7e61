import type { TripDetail } from '@fleet/contract/trips';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button, IconButton } from '../../ui/button';
import { FooterBar } from '../../ui/footer-bar';
import { useLayoutSize } from '../../ui/layout-size';
import { useScreenGutter } from '../../ui/screen';
import { useReviewProofsMutation } from '../trips/trip-hooks';
import type { ReviewCursor } from './use-review-cursor';

interface ReviewFooterProps {
  cursor: ReviewCursor;
  /** The cursor's current trip, once its proofs have loaded. */
  trip: TripDetail | undefined;
}

export function ReviewFooter({ cursor, trip }: ReviewFooterProps): ReactElement {
  const { trips, index, selectTrip, completeReview } = cursor;
  const isOnline = useIsOnline();
  const gutter = useScreenGutter();
  const isCompact = useLayoutSize() === 'compact';
  const reviewProofs = useReviewProofsMutation();
  const StepButton = isCompact ? IconButton : Button;

  function markReviewed(): void {
    if (!trip) return;
    const proofIds = trip.proofs.map(({ id }) => id);
    reviewProofs.mutate({ tripId: trip.id, proofIds }, { onSuccess: () => completeReview(trip) });
  }

  return (
    <FooterBar style={{ paddingHorizontal: gutter }}>
      <StepButton
        variant="outline"
        icon={ChevronLeft}
        label="Previous"
        isDisabled={index === 0}
        onPress={() => selectTrip(trips[index - 1])}
      />
      <StepButton
        variant="outline"
        icon={ChevronRight}
        label="Skip"
        isDisabled={index >= trips.length - 1}
        onPress={() => selectTrip(trips[index + 1])}
      />
      <Button
        icon={Check}
        label="Mark reviewed"
        isDisabled={!isOnline || !trip}
        isLoading={reviewProofs.isPending}
        onPress={markReviewed}
        style={isCompact ? styles.compactReviewButton : styles.reviewButton}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  compactReviewButton: { flex: 1 },
  reviewButton: { minWidth: 240, marginLeft: 'auto' },
});
