import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../session/session-hooks';
import { requestConfirmation } from '../../ui/confirm';
import { ChangePasswordSheet } from './change-password-sheet';
import { DeleteAccountSheet } from './delete-account-sheet';
import { SettingsRow, SettingsSection } from './settings-section';

interface AccountSectionProps {
  /** What signing out means for this user now. */
  signOutMessage: string;
  isLastAdmin?: boolean;
  /** When set, deleting the account shows this reason instead of the form. */
  deletionBlockedReason?: string;
}

export function AccountSection({
  signOutMessage,
  isLastAdmin,
  deletionBlockedReason,
}: AccountSectionProps): ReactElement {
  const session = useSession();
  const [openSheet, setOpenSheet] = useState<'password' | 'deletion'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: signOutMessage,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut();
  }

  function openDeletion(): void {
    if (!deletionBlockedReason) return setOpenSheet('deletion');
    void requestConfirmation({
      title: "Can't delete your account yet",
      message: deletionBlockedReason,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  return (
    <>
      <SettingsSection title="Account">
        <SettingsRow icon={KeyRound} title="Change password" onPress={() => setOpenSheet('password')} />
        <SettingsRow icon={LogOut} title="Sign out" onPress={() => void confirmSignOut()} />
        <SettingsRow isDestructive icon={Trash} title="Delete account" onPress={openDeletion} />
      </SettingsSection>
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet isLastAdmin={isLastAdmin} onClose={closeSheet} />}
    </>
  );
}
