import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import type { MenuAction } from '../../ui/action-menu';
import { requestConfirmation } from '../../ui/confirm';
import { showSuccessToast } from '../../ui/toast';
import { InvitationCodeSheet } from '../invitations/invitation-code-sheet';
import {
  useCancelInvitationMutation,
  useDeactivateUserMutation,
  useReactivateUserMutation,
  useResendInvitationMutation,
  type ManagedUser,
} from './user-hooks';

const DRIVER_DEACTIVATION_MESSAGE =
  "They are signed out and their shift ends. A trip they haven't picked up goes back to unassigned, and one they have picked up fails. Their history and earnings stay.";
const TEAM_DEACTIVATION_MESSAGE = 'They are signed out on every device. You can reactivate them later.';

interface UserActions {
  /** Empty for a manager, and for the admin's own account. */
  actions: MenuAction[];
  /** Shows the code of a resent invitation. The caller renders it. */
  sheet: ReactNode;
}

export function useUserActions(user: ManagedUser): UserActions {
  const signedInUser = useAccount().user;
  const isOnline = useIsOnline();
  const resendInvitation = useResendInvitationMutation();
  const cancelInvitation = useCancelInvitationMutation();
  const deactivateUser = useDeactivateUserMutation();
  const reactivateUser = useReactivateUserMutation();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${user.name}'s invitation?`,
      message: 'Their code stops working, and they are removed from this list.',
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancelInvitation.mutate(user.id, { onSuccess: () => showSuccessToast('Invitation cancelled') });
  }

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Deactivate ${user.name}?`,
      message: user.role === 'driver' ? DRIVER_DEACTIVATION_MESSAGE : TEAM_DEACTIVATION_MESSAGE,
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deactivateUser.mutate(user.id, { onSuccess: () => showSuccessToast(`${user.name} is deactivated`) });
  }

  function reactivateAccount(): void {
    reactivateUser.mutate(user.id, { onSuccess: () => showSuccessToast(`${user.name} can sign in again`) });
  }

  function listActions(): MenuAction[] {
    if (signedInUser.role !== 'admin' || signedInUser.id === user.id) return [];
    if (user.isInvitationPending) {
      return [
        {
          label: 'Resend invitation',
          description: 'The old code stops working',
          icon: Send,
          onPress: () => resendInvitation.mutate(user.id),
        },
        { label: 'Cancel invitation', icon: MailX, isDestructive: true, onPress: confirmCancellation },
      ];
    }
    if (user.active) return [{ label: 'Deactivate', icon: UserX, isDestructive: true, onPress: confirmDeactivation }];
    return [{ label: 'Reactivate', icon: UserCheck, onPress: reactivateAccount }];
  }

  return {
    actions: listActions().map((action) => ({ ...action, isDisabled: !isOnline })),
    sheet: resendInvitation.data && (
      <InvitationCodeSheet invitation={resendInvitation.data} onClose={resendInvitation.reset} />
    ),
  };
}
