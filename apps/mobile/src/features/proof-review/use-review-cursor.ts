import type { Trip } from '@fleet/contract/trips';
import { useState } from 'react';

export interface ReviewCursor {
  /** The queue without the trips that were reviewed here. */
  trips: Trip[];
  /** Absent once the queue is empty. */
  currentTrip: Trip | undefined;
  index: number;
  /** The trip that follows when the current one is reviewed. */
  nextTrip: Trip | undefined;
  selectTrip: (trip: Trip | undefined) => void;
  /** Removes `trip` without waiting for the queue's refetch. A proof that arrives later brings it back. */
  completeReview: (trip: Trip) => void;
}

/** Follows a trip, not an index, so that a proof that arrives meanwhile never replaces the one on screen. */
export function useReviewCursor(queuedTrips: Trip[]): ReviewCursor {
  const [currentTripId, setCurrentTripId] = useState<string>();
  const [reviewedVersionById, setReviewedVersionById] = useState<Record<string, number>>({});
  const trips = queuedTrips.filter(({ id, version }) => version > (reviewedVersionById[id] ?? 0));
  const index = Math.max(
    0,
    trips.findIndex(({ id }) => id === currentTripId),
  );
  const currentTrip = trips[index];
  const nextTrip = trips[index + 1] ?? trips[0];
  if (currentTrip?.id !== currentTripId) setCurrentTripId(currentTrip?.id);

  return {
    trips,
    currentTrip,
    index,
    nextTrip,
    selectTrip: (trip) => setCurrentTripId(trip?.id),
    completeReview: ({ id, version }) => {
      setReviewedVersionById((versionById) => ({ ...versionById, [id]: version }));
      if (id === currentTripId) setCurrentTripId(nextTrip?.id);
    },
  };
}
