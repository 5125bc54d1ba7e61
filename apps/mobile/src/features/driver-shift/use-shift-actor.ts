import { useActorRef } from '@xstate/react';
import type { ActorRefFrom } from 'xstate';
import { getErrorMessage } from '../../api/error-messages';
import { useDriverServices } from '../../driver/driver-hooks';
import { shiftMachine } from '../../driver/shift-machine';
import { usePlatform } from '../../platform/platform-context';
import { showErrorToast } from '../../ui/toast';

export type ShiftActor = ActorRefFrom<typeof shiftMachine>;

/** While on shift, its `start` event restarts the tracking through the same checks. */
export function useShiftActor(): ShiftActor {
  const { location, haptics } = usePlatform();
  const { shift, tracker, sendQueued } = useDriverServices();

  return useActorRef(shiftMachine, {
    input: {
      location,
      hasActiveTrip: () => shift.findActiveTrip() !== undefined,

      async startShift() {
        if (!shift.isOnShift()) await shift.start();
        await tracker.reconcile();
        haptics.play('success');
      },

      async endShift() {
        // The server rejects the request until it has received the trip's final event.
        if (shift.store.getState().shift?.openTrip) await sendQueued();
        await shift.end();
        haptics.play('impact');
      },

      onError: (error) => showErrorToast(getErrorMessage(error)),
    },
  });
}
