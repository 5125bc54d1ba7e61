import type { ReactElement } from 'react';
import { useAccount } from '../../session/session-hooks';
import { useLayoutSize } from '../../ui/layout-size';
import { Column } from '../../ui/stack';
import { useIsLastAdmin } from '../users/user-hooks';
import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { AlertSettingsSection } from './alert-settings-section';
import { NotificationsOffBanner } from './notifications-off-banner';
import { OrganisationSection } from './organisation-section';
import { ProfileCard } from './profile-card';
import { SettingsPage } from './settings-section';

export function ManagerSettingsScreen(): ReactElement {
  const isAdmin = useAccount().user.role === 'admin';
  const isLastAdmin = useIsLastAdmin();
  const isExpanded = useLayoutSize() === 'expanded';
  const columnFlex = isExpanded ? 1 : undefined;
  // Balances the two columns. In a single column, About comes last.
  const isAboutInFirstColumn = isAdmin && isExpanded;

  return (
    <SettingsPage>
      <NotificationsOffBanner />
      <Column gap="lg" style={isExpanded && { flexDirection: 'row' }}>
        <Column gap="lg" flex={columnFlex}>
          <ProfileCard />
          <AlertSettingsSection />
          {isAboutInFirstColumn && <AboutSection />}
        </Column>
        <Column gap="lg" flex={columnFlex}>
          {isAdmin && <OrganisationSection />}
          <AccountSection signOutMessage="This device will stop getting alerts." isLastAdmin={isLastAdmin} />
          {!isAboutInFirstColumn && <AboutSection />}
        </Column>
      </Column>
    </SettingsPage>
  );
}
