import { Redirect, useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Button } from '../../ui/button';
import { DetailLayout } from '../../ui/detail-layout';
import { ScreenHeader } from '../../ui/screen';
import { InviteSheet } from '../invitations/invite-sheet';
import { QueryErrorState } from '../query-errors/query-error';
import { useTeamQuery } from '../users/user-hooks';
import { MemberPanel } from './member-panel';
import { TeamTable, TeamTableSkeleton } from './team-table';

export function TeamScreen(): ReactElement {
  const router = useRouter();
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const teamQuery = useTeamQuery();
  const [selectedId, setSelectedId] = useState<string>();
  const [isInviting, setIsInviting] = useState(false);
  const selectedMember = teamQuery.data?.find(({ id }) => id === selectedId);
  const closePanel = (): void => setSelectedId(undefined);

  function renderContent(): ReactElement {
    if (teamQuery.isPending) return <TeamTableSkeleton />;
    if (teamQuery.isLoadingError) return <QueryErrorState title="Couldn't load the team" query={teamQuery} />;
    return (
      <TeamTable
        members={teamQuery.data}
        selectedId={selectedId}
        onSelect={setSelectedId}
        onRefresh={teamQuery.refetch}
      />
    );
  }

  if (user.role !== 'admin') return <Redirect href="/settings" />;
  return (
    <DetailLayout
      detail={selectedMember && <MemberPanel key={selectedId} member={selectedMember} onClose={closePanel} />}
      onCloseDetail={closePanel}
    >
      <ScreenHeader
        title="Team"
        onBack={() => router.dismissTo('/settings')}
        actions={
          <Button
            icon={UserPlus}
            label="Invite a teammate"
            isDisabled={!isOnline}
            onPress={() => setIsInviting(true)}
          />
        }
      />
      {renderContent()}
      {isInviting && <InviteSheet invitee="team" onClose={() => setIsInviting(false)} />}
    </DetailLayout>
  );
}
