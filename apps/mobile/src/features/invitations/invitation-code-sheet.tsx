import { ONE_TIME_CODE_LENGTH } from '@fleet/contract/auth';
import type { Invitation } from '@fleet/contract/users';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useEqualWidthStyle } from '../../ui/equal-width';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { FIXED_SHAPE_MAX_FONT_SCALE, spacing } from '../../ui/tokens';

const CODE_GROUP_LENGTH = ONE_TIME_CODE_LENGTH / 2;

interface InvitationCodeSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationCodeSheet({ invitation, onClose }: InvitationCodeSheetProps): ReactElement {
  const { user, oneTimeCode, isEmailSent } = invitation;
  const { sharing } = usePlatform();
  const equalWidthStyle = useEqualWidthStyle();
  const shareText = `Open the Fleet Dispatch app, choose “I have a code”, and enter ${user.email} with the code ${oneTimeCode}.`;

  return (
    <Sheet
      title={`${user.name} is invited`}
      subtitle={user.email}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={Share}
            label="Share code"
            onPress={() => void sharing.shareText(shareText)}
            style={equalWidthStyle}
          />
          <Button label="Done" onPress={onClose} style={equalWidthStyle} />
        </>
      }
    >
      <Card variant="muted" style={styles.codeCard}>
        <Text variant="secondary" weight="semibold" color="textMuted">
          One-time code
        </Text>
        <Text
          selectable
          isTabular
          variant="display"
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          style={styles.code}
        >
          {`${oneTimeCode.slice(0, CODE_GROUP_LENGTH)} ${oneTimeCode.slice(CODE_GROUP_LENGTH)}`}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          Shown only now. Works once, for 24 hours.
        </Text>
      </Card>
      {isEmailSent ? (
        <Banner tone="success" icon={MailCheck} title="We've e-mailed them this code" />
      ) : (
        <Banner tone="warning" icon={MailX} title="The e-mail wasn't sent" message="Give them this code yourself." />
      )}
      <Text color="textMuted">They open the app, choose “I have a code”, and enter it with their e-mail address.</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  code: { letterSpacing: 2 },
});
