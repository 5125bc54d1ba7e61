import type { ReactElement } from 'react';
import { useOutboxEntries } from '../../driver/driver-hooks';
import { useDriverSignOutWarning } from '../../driver/use-sign-out-warning';
import { NotificationsOffBanner } from '../notifications/notifications-off-banner';
import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { ProfileCard } from './profile-card';
import { SettingsPage } from './settings-page';

const UNSENT_WORK_MESSAGE =
  "This phone holds work that hasn't been uploaded. Let it upload first, so that no proof is lost.";

export function DriverSettingsScreen(): ReactElement {
  const signOutWarning = useDriverSignOutWarning();
  const hasUnsentWork = useOutboxEntries().length > 0;

  return (
    <SettingsPage>
      <NotificationsOffBanner />
      <ProfileCard />
      <AccountSection
        signOutMessage={signOutWarning ?? "You'll need your password to sign in again."}
        deletionBlockedReason={hasUnsentWork ? UNSENT_WORK_MESSAGE : undefined}
      />
      <AboutSection />
    </SettingsPage>
  );
}
