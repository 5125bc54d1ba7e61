import type { User } from '@fleet/contract/users';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { DetailPanel } from '../../ui/detail-panel';
import { useEqualWidthStyle } from '../../ui/equal-width';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Row } from '../../ui/stack';
import { getAccountBadge } from '../users/account-badge';
import { ContactSection } from '../users/contact-section';
import { EditUserSheet } from '../users/edit-user-sheet';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../users/role-labels';
import { useUserActions } from '../users/use-user-actions';

export function MemberPanel({ member, onClose }: { member: User; onClose: () => void }): ReactElement {
  const isOnline = useIsOnline();
  const { actions, sheet } = useUserActions(member);
  const [isEditing, setIsEditing] = useState(false);
  const equalWidthStyle = useEqualWidthStyle();
  const buttonStyle = actions.length > 1 ? styles.wrappingButton : equalWidthStyle;
  const badge = getAccountBadge(member);
  const { name, email, phone, role } = member;

  const buttons = (
    <Row gap="sm" isWrapping>
      <Button
        variant="secondary"
        icon={Pencil}
        label="Edit"
        isDisabled={!isOnline}
        onPress={() => setIsEditing(true)}
        style={buttonStyle}
      />
      {actions.map(({ label, icon, isDestructive, isDisabled, onPress }) => (
        <Button
          key={label}
          variant={isDestructive ? 'dangerSecondary' : 'secondary'}
          icon={icon}
          label={label}
          isDisabled={isDisabled}
          onPress={onPress}
          style={buttonStyle}
        />
      ))}
    </Row>
  );

  return (
    <DetailPanel
      label="Team member"
      leading={<Avatar name={name} tone={badge.tone} size={56} />}
      title={name}
      subtitle={ROLE_LABELS[role]}
      subtitleAccessory={<Badge {...badge} />}
      onClose={onClose}
      summary={buttons}
    >
      <SectionHeader title="Access" />
      <ListRow
        title={ROLE_LABELS[role]}
        subtitle={ROLE_DESCRIPTIONS[role]}
        maxLineCount={0}
        leading={<IconTile icon={ShieldCheck} />}
      />
      <ContactSection email={email} phone={phone} />
      {isEditing && <EditUserSheet user={member} onClose={() => setIsEditing(false)} />}
      {sheet}
    </DetailPanel>
  );
}

const styles = StyleSheet.create({ wrappingButton: { flexGrow: 1, minWidth: 148 } });
