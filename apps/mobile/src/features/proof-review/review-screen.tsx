import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';
import { QueryErrorState } from '../query-errors/query-error';
import { useTripQuery } from '../trips/trip-hooks';
import { ReviewContent, ReviewSkeleton } from './review-content';
import { ReviewFooter } from './review-footer';
import { useReviewQueueQuery } from './review-hooks';
import { useReviewCursor } from './use-review-cursor';

function closeReview(): void {
  router.dismissTo('/trips');
}

export function ReviewScreen(): ReactElement {
  const queueQuery = useReviewQueueQuery();
  const cursor = useReviewCursor(queueQuery.data?.items ?? []);
  const { trips, currentTrip, index, nextTrip } = cursor;
  const tripQuery = useTripQuery(currentTrip?.id);
  const trip = tripQuery.data;
  const isReviewing = queueQuery.isPending || currentTrip !== undefined;
  // Prefetches the next trip.
  useTripQuery(nextTrip?.id);

  function renderContent(): ReactElement {
    const failedQuery = [queueQuery, tripQuery].find((query) => query.isLoadingError);
    if (failedQuery) {
      return <QueryErrorState title="Couldn't load the proofs" query={failedQuery} />;
    }
    if (trip) return <ReviewContent trip={trip} />;
    if (isReviewing) return <ReviewSkeleton />;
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
  return (
    <Screen>
      <ScreenHeader
        title="Review proofs"
        subtitle={currentTrip && joinDetails(position, flaggedCount > 0 && `${flaggedCount} flagged`)}
        onBack={closeReview}
      />
      {renderContent()}
      {isReviewing && <ReviewFooter cursor={cursor} trip={trip} />}
    </Screen>
  );
}
