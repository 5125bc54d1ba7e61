import type { AlertPrefs } from '@fleet/contract/users';
import FileClock from 'lucide-react-native/icons/file-clock';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import type { IconComponent } from '../../ui/icon';
import { IsRowWideContext } from '../../ui/list-row';
import { Switch } from '../../ui/switch';
import { useUpdateAlertPrefsMutation } from './account-hooks';
import { SettingsRow, SettingsSection } from './settings-section';

interface AlertToggleProps {
  name: keyof AlertPrefs;
  icon: IconComponent;
  title: string;
  subtitle: string;
}

function AlertToggle({ name, ...rowProps }: AlertToggleProps): ReactElement {
  const { alertPrefs } = useAccount().user;
  const isOnline = useIsOnline();
  const updateAlertPrefs = useUpdateAlertPrefsMutation();
  // The switch shows the pending value, and returns to the saved one when the server refuses.
  const pendingValue = updateAlertPrefs.isPending ? updateAlertPrefs.variables[name] : undefined;

  return (
    <SettingsRow
      {...rowProps}
      trailing={
        <Switch
          label={rowProps.title}
          value={pendingValue ?? alertPrefs[name]}
          isDisabled={!isOnline}
          onChange={(value) => updateAlertPrefs.mutate({ [name]: value })}
        />
      }
    />
  );
}

export function AlertSettingsSection(): ReactElement {
  // A switch does not grow with the text, so it always fits beside it.
  return (
    <IsRowWideContext value>
      <SettingsSection title="Notify me about">
        <AlertToggle
          name="tripEvents"
          icon={Route}
          title="Trip events"
          subtitle="Picked up, delivered, failed or late"
        />
        <AlertToggle
          name="driverIssues"
          icon={TriangleAlert}
          title="Driver issues"
          subtitle="Declines, problems and lost signal"
        />
        <AlertToggle name="documents" icon={FileClock} title="Documents" subtitle="Expiring or expired" />
      </SettingsSection>
    </IsRowWideContext>
  );
}
