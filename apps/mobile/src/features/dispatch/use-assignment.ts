import type { Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import { router } from 'expo-router';
import { usePlatform } from '../../platform/platform-context';
import { requestConfirmation } from '../../ui/confirm';
import { showSuccessToast } from '../../ui/toast';
import { useAssignTripMutation } from './dispatch-hooks';

interface Assignment {
  /** The choice that is being sent, or has been accepted. */
  submission: { trip: Trip; driverId?: string } | undefined;
  /** Without `driverId`, the server chooses. Returns to the Dashboard on success. */
  assignDriver: (trip: Trip, driverId?: string) => Promise<void>;
}

function confirmHandover(trip: Trip): Promise<boolean> {
  return requestConfirmation({
    title: 'Hand over the goods?',
    message: `${trip.driverName} has the goods. ${trip.ref} will be cancelled, and a new trip will collect them from that driver's last position.`,
    confirmLabel: 'Reassign',
  });
}

export function useAssignment(): Assignment {
  const { haptics } = usePlatform();
  const assignTrip = useAssignTripMutation();

  function handleSuccess({ ref, driverName }: Trip): void {
    haptics.play('success');
    showSuccessToast(`${ref} sent to ${driverName}`);
    router.dismissTo('/dashboard');
  }

  async function assignDriver(trip: Trip, driverId?: string): Promise<void> {
    if (hasGoodsOnBoard(trip.state) && !(await confirmHandover(trip))) return;
    assignTrip.mutate({ trip, driverId }, { onSuccess: handleSuccess });
  }

  return { submission: assignTrip.isPending || assignTrip.isSuccess ? assignTrip.variables : undefined, assignDriver };
}
