import { useRouter } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import Ruler from 'lucide-react-native/icons/ruler';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../session/session-hooks';
import { useIsTextLarge } from '../../ui/font-scale';
import { Text } from '../../ui/text';
import { EditOrganisationSheet } from '../organisation/edit-organisation-sheet';
import { DISTANCE_UNIT_LABELS, getTimeZoneLabel } from '../organisation/organisation-options';
import { SettingsRow, SettingsSection } from './settings-section';

function SettingValue({ value }: { value: string }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Text color="textMuted" style={!isTextLarge && { maxWidth: '55%', textAlign: 'right' }}>
      {value}
    </Text>
  );
}

export function OrganisationSection(): ReactElement {
  const router = useRouter();
  const { name, timeZone, currency, distanceUnit } = useAccount().organisation;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SettingsSection
        title="Organisation"
        action={{ label: 'Edit', accessibilityLabel: 'Edit organisation', onPress: () => setIsEditing(true) }}
      >
        <SettingsRow icon={Building} title="Name" trailing={<SettingValue value={name} />} />
        <SettingsRow icon={Globe} title="Time zone" trailing={<SettingValue value={getTimeZoneLabel(timeZone)} />} />
        <SettingsRow icon={Banknote} title="Currency" trailing={<SettingValue value={currency} />} />
        <SettingsRow
          icon={Ruler}
          title="Distances"
          trailing={<SettingValue value={DISTANCE_UNIT_LABELS[distanceUnit]} />}
        />
        <SettingsRow
          icon={UsersRound}
          title="Team"
          subtitle="Managers and admins"
          onPress={() => router.push('/settings/team')}
        />
      </SettingsSection>
      {isEditing && <EditOrganisationSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
