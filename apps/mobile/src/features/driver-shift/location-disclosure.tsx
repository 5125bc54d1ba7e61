import MapPin from 'lucide-react-native/icons/map-pin';
import Power from 'lucide-react-native/icons/power';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/session-hooks';
import { IconTile } from '../../ui/icon';
import { RowContent } from '../../ui/list-row';

export function LocationDisclosure(): ReactElement {
  const { organisation } = useAccount();
  return (
    <>
      <RowContent
        leading={<IconTile icon={MapPin} tone="info" size={40} />}
        title="Trips near you"
        subtitle={`${organisation.name} sees your position to offer you nearby trips and record each route. Customers see how far away you are.`}
        maxLineCount={0}
      />
      <RowContent
        leading={<IconTile icon={Smartphone} tone="info" size={40} />}
        title="Also in the background"
        subtitle="This app collects your location even when it is closed or not in use, so you can navigate with another app."
        maxLineCount={0}
      />
      <RowContent
        leading={<IconTile icon={Power} tone="info" size={40} />}
        title="Only on shift"
        subtitle="Sharing stops when your shift ends."
        maxLineCount={0}
      />
    </>
  );
}
