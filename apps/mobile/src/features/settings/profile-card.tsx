import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { useAccount } from '../../session/session-hooks';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { ROLE_LABELS } from '../users/role-labels';
import { useWrappedEmail } from '../users/use-wrapped-email';
import { EditProfileSheet } from './edit-profile-sheet';

export function ProfileCard(): ReactElement {
  const { user, organisation } = useAccount();
  const isTextLarge = useIsTextLarge();
  const isCompact = useLayoutSize() === 'compact';
  const wrappedEmail = useWrappedEmail(user.email);
  const [isEditing, setIsEditing] = useState(false);
  const emailText = (
    <Text variant="secondary" color="textMuted" maxLineCount={1}>
      {isCompact ? wrappedEmail : user.email}
    </Text>
  );
  return (
    <Card style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Row gap="md">
        {!isTextLarge && <Avatar name={user.name} tone="info" size={56} />}
        <Column flex={1}>
          <Text variant="subheading">{user.name}</Text>
          <Text variant="secondary" color="textMuted">
            {joinDetails(ROLE_LABELS[user.role], organisation.name)}
          </Text>
          {!isTextLarge && emailText}
        </Column>
        <IconButton icon={Pencil} label="Edit profile" onPress={() => setIsEditing(true)} />
      </Row>
      {isTextLarge && emailText}
      {isEditing && <EditProfileSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
