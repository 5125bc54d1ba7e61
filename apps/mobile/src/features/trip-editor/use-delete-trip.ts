import type { Trip } from '@fleet/contract/trips';
import { router } from 'expo-router';
import { requestConfirmation } from '../../ui/confirm';
import { showSuccessToast } from '../../ui/toast';
import { useDeleteTripMutation } from '../trips/trip-hooks';

interface DeleteTripResult {
  confirmDeletion: (trip: Trip) => Promise<void>;
  isDeleting: boolean;
}

/** Calls `onDeleted` before the editor navigates away. */
export function useDeleteTrip(onDeleted: () => void): DeleteTripResult {
  const deleteMutation = useDeleteTripMutation();

  async function confirmDeletion({ id, ref, customerName }: Trip): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${ref}?`,
      message: `The trip for ${customerName} is removed for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(id, {
      onSuccess: () => {
        onDeleted();
        showSuccessToast(`${ref} deleted`);
        router.dismissTo('/dashboard');
      },
    });
  }

  return { confirmDeletion, isDeleting: deleteMutation.isPending };
}
