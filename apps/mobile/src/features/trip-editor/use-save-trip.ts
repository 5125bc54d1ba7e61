import type { TripDetail, TripFields } from '@fleet/contract/trips';
import { router } from 'expo-router';
import { useState } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { showSuccessToast } from '../../ui/toast';
import { closePanel } from '../trips/panel-navigation';
import { useCreateTripMutation, useUpdateTripMutation } from '../trips/trip-hooks';

/** What follows a successful save. */
export type NextStep = 'close' | 'dispatch';

interface SaveTripOptions {
  /** The trip to update. Without it, saving creates one. */
  tripId: string | undefined;
  previousTripId: string | undefined;
  /** Called before the editor navigates away. */
  onSaved: () => void;
}

interface SaveTripResult {
  saveTrip: (fields: TripFields, nextStep: NextStep) => void;
  /** The next step of the save in progress. */
  pendingStep: NextStep | undefined;
}

export function useSaveTrip({ tripId, previousTripId, onSaved }: SaveTripOptions): SaveTripResult {
  const { createId } = usePlatform();
  // One id for every attempt, so that saving again after a lost response creates no second trip.
  const [newTripId] = useState(createId);
  const [requestedStep, setRequestedStep] = useState<NextStep>();
  const createMutation = useCreateTripMutation();
  const updateMutation = useUpdateTripMutation();

  function saveTrip(fields: TripFields, nextStep: NextStep): void {
    function onSuccess({ id, ref }: TripDetail): void {
      onSaved();
      if (nextStep === 'dispatch') return router.replace(`/dashboard/trips/${id}/dispatch`);
      showSuccessToast(`${ref} saved`);
      closePanel();
    }

    setRequestedStep(nextStep);
    if (tripId) updateMutation.mutate({ tripId, fields }, { onSuccess });
    else createMutation.mutate({ ...fields, id: newTripId, previousTripId }, { onSuccess });
  }

  return { saveTrip, pendingStep: createMutation.isPending || updateMutation.isPending ? requestedStep : undefined };
}
