import Earth from 'lucide-react-native/icons/earth';
import Info from 'lucide-react-native/icons/info';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { SettingsRow, SettingsSection } from './settings-section';

export function AboutSection(): ReactElement {
  const { appVersion, links } = usePlatform();
  return (
    <SettingsSection title="About">
      <SettingsRow icon={Info} title="Fleet Dispatch" subtitle={`Version ${appVersion}`} />
      <SettingsRow
        icon={MapPinned}
        title="Address data"
        subtitle="© OpenStreetMap contributors, ODbL"
        onPress={() => void links.openUrl('https://www.openstreetmap.org/copyright')}
      />
      <SettingsRow
        icon={Earth}
        title="Towns and cities"
        subtitle="GeoNames, CC BY 4.0"
        onPress={() => void links.openUrl('https://www.geonames.org/about.html')}
      />
    </SettingsSection>
  );
}
