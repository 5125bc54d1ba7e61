import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useCallPhone } from '../drivers/use-call-phone';
import { useWrappedEmail } from './use-wrapped-email';
import type { ManagedUser } from './user-hooks';

export function ContactSection({ email, phone }: Pick<ManagedUser, 'email' | 'phone'>): ReactElement {
  const { links } = usePlatform();
  const callPhone = useCallPhone();
  const wrappedEmail = useWrappedEmail(email);
  return (
    <>
      <SectionHeader title="Contact" />
      <ListRow
        title={wrappedEmail}
        maxLineCount={0}
        leading={<IconTile icon={Mail} />}
        onPress={() => void links.openUrl(`mailto:${email}`)}
      />
      {phone !== null && <ListRow title={phone} leading={<IconTile icon={Phone} />} onPress={() => callPhone(phone)} />}
    </>
  );
}
