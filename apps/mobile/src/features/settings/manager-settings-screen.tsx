import { Children, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../session/session-hooks';
import { useLayoutSize } from '../../ui/layout-size';
import { Column } from '../../ui/stack';
import { NotificationsOffBanner } from '../notifications/notifications-off-banner';
import { useIsLastAdmin } from '../users/user-hooks';
import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { AlertSettingsSection } from './alert-settings-section';
import { OrganisationSection } from './organisation-section';
import { ProfileCard } from './profile-card';
import { SettingsPage } from './settings-page';

export function ManagerSettingsScreen(): ReactElement {
  const isAdmin = useAccount().user.role === 'admin';
  const isLastAdmin = useIsLastAdmin();

  return (
    <SettingsPage>
      <NotificationsOffBanner />
      <SectionColumns>
        <Column gap="lg" style={{ flexGrow: 1 }}>
          <ProfileCard />
          <AlertSettingsSection />
        </Column>
        {isAdmin && <OrganisationSection />}
      </SectionColumns>
      <SectionColumns>
        <AccountSection signOutMessage="This device will stop getting alerts." isLastAdmin={isLastAdmin} />
        <AboutSection />
      </SectionColumns>
    </SettingsPage>
  );
}

/** Lays out its children side by side in the expanded layout, and stacks them otherwise. */
function SectionColumns({ children }: { children: ReactNode }): ReactElement {
  const isExpanded = useLayoutSize() === 'expanded';
  return (
    <Column gap="lg" style={isExpanded && { flexDirection: 'row' }}>
      {Children.map(children, (child) => child && <Column style={isExpanded && { flex: 1 }}>{child}</Column>)}
    </Column>
  );
}
