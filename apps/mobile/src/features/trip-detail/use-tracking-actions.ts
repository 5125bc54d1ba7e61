import type { TripDetail } from '@fleet/contract/trips';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { usePlatform } from '../../platform/platform-context';
import { useAccount } from '../../session/session-hooks';
import type { MenuAction } from '../../ui/action-menu';
import { requestConfirmation } from '../../ui/confirm';
import { showSuccessToast } from '../../ui/toast';
import { useCreateTrackingLinkMutation, useRevokeTrackingLinkMutation } from './trip-sharing-hooks';

export type TripAction = MenuAction & { isLoading?: boolean };

export function useTrackingActions(trip: TripDetail): { shareAction: TripAction; revokeAction: TripAction } {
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
