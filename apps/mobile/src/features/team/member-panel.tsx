import type { User } from '@fleet/contract/users';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { useIsOnline } from '../../realtime/use-is-online';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { PanelHeader } from '../../ui/panel-header';
import { SectionHeader } from '../../ui/section-header';
import { Column } from '../../ui/stack';
import { useCallPhone } from '../drivers/use-call-phone';
import { EditUserSheet } from '../users/edit-user-sheet';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../users/role-labels';
import { useUserActions } from '../users/use-user-actions';
import { getMemberStatus } from './member-status';

export function MemberPanel({ member, onClose }: { member: User; onClose: () => void }): ReactElement {
  const { links } = usePlatform();
  const callPhone = useCallPhone();
  const isOnline = useIsOnline();
  const { actions, sheet } = useUserActions(member);
  const [isEditing, setIsEditing] = useState(false);
  const status = getMemberStatus(member);
  const { name, email, phone, role } = member;

  return (
    <ScrollView>
      <PanelHeader title={name} leading={<Avatar name={name} tone={status.tone} size={56} />} onClose={onClose} />
      <SectionHeader title="Access" trailing={<Badge {...status} />} />
      <ListRow
        title={ROLE_LABELS[role]}
        subtitle={ROLE_DESCRIPTIONS[role]}
        maxLineCount={0}
        leading={<IconTile icon={ShieldCheck} />}
      />
      <SectionHeader title="Contact" />
      <ListRow title={email} leading={<IconTile icon={Mail} />} onPress={() => void links.openUrl(`mailto:${email}`)} />
      {phone !== null && <ListRow title={phone} leading={<IconTile icon={Phone} />} onPress={() => callPhone(phone)} />}
      <Column gap="sm" padding="xl">
        <Button
          variant="secondary"
          icon={Pencil}
          label="Edit"
          isDisabled={!isOnline}
          onPress={() => setIsEditing(true)}
        />
        {actions.map(({ label, icon, isDestructive, isDisabled, onPress }) => (
          <Button
            key={label}
            variant={isDestructive ? 'dangerSecondary' : 'secondary'}
            icon={icon}
            label={label}
            isDisabled={isDisabled}
            onPress={onPress}
          />
        ))}
      </Column>
      {isEditing && <EditUserSheet user={member} onClose={() => setIsEditing(false)} />}
      {sheet}
    </ScrollView>
  );
}
