import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FooterBar } from '../../ui/footer-bar';
import { useLayoutSize } from '../../ui/layout-size';
import { Screen, ScreenHeader } from '../../ui/screen';
import { QueryErrorState } from '../query-errors/query-error';
import { useReviewProofsMutation, useTripQuery } from '../trips/trip-hooks';
import { ReviewContent, ReviewSkeleton } from './review-content';
import { useReviewQueueQuery } from './review-hooks';
import { useReviewCursor } from './use-review-cursor';

function closeReview(): void {
  router.dismissTo('/trips');
}

export function ReviewScreen(): ReactElement {
  const isOnline = useIsOnline();
  const isCompact = useLayoutSize() === 'compact';
  const queueQuery = useReviewQueueQuery();
  const { trips, currentTrip, index, nextTrip, selectTrip, completeReview } = useReviewCursor(
    queueQuery.data?.items ?? [],
  );
  const tripQuery = useTripQuery(currentTrip?.id);
  // Loaded ahead, so that the next trip appears without a wait.
  useTripQuery(nextTrip?.id);
  const reviewProofs = useReviewProofsMutation();
  const trip = tripQuery.data;

  function markReviewed(): void {
    if (!trip) return;
    reviewProofs.mutate(
      { tripId: trip.id, proofIds: trip.proofs.map(({ id }) => id) },
      { onSuccess: () => completeReview(trip) },
    );
  }

  function renderContent(): ReactElement {
    const failedQuery = [queueQuery, tripQuery].find((query) => query.isLoadingError);
    if (failedQuery) {
      return <QueryErrorState title="Couldn't load the proofs" query={failedQuery} />;
    }
    if (trip) return <ReviewContent trip={trip} />;
    if (queueQuery.isPending || currentTrip) return <ReviewSkeleton />;
    return (
      <EmptyState
        icon={ShieldCheck}
        tone="success"
        title="Every proof is reviewed"
        message="New proofs appear here as drivers deliver, flagged ones first."
        action={{ label: 'Back to trips', variant: 'outline', onPress: closeReview }}
      />
    );
  }

  const flaggedCount = trips.filter(({ hasFlaggedProof }) => hasFlaggedProof).length;
  const position = `${index + 1} of ${trips.length}${queueQuery.data?.hasMore ? '+' : ''}`;
  const StepButton = isCompact ? IconButton : Button;
  return (
    <Screen>
      <ScreenHeader
        title="Review proofs"
        subtitle={currentTrip && joinDetails(position, flaggedCount > 0 && `${flaggedCount} flagged`)}
        onBack={closeReview}
      />
      {renderContent()}
      {currentTrip && (
        <FooterBar>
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
            isDisabled={index === trips.length - 1}
            onPress={() => selectTrip(nextTrip)}
          />
          {!isCompact && <View style={styles.filler} />}
          <Button
            icon={Check}
            label="Mark reviewed"
            isDisabled={!isOnline || !trip}
            isLoading={reviewProofs.isPending}
            onPress={markReviewed}
            style={isCompact ? styles.filler : styles.reviewButton}
          />
        </FooterBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filler: { flex: 1 }, reviewButton: { minWidth: 240 } });
