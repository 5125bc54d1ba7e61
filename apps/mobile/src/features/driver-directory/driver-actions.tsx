import type { Driver } from '@fleet/contract/drivers';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Power from 'lucide-react-native/icons/power';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirm';
import { Row } from '../../ui/stack';
import { showSuccessToast } from '../../ui/toast';
import { useEndDriverShiftMutation } from '../drivers/driver-hooks';
import { useCallPhone } from '../drivers/use-call-phone';
import { EditUserSheet } from '../users/edit-user-sheet';
import { useUserActions } from '../users/use-user-actions';
import { AssignVehicleSheet } from '../vehicles/assign-vehicle-sheet';
import { FlagIssueSheet } from './flag-issue-sheet';

export function DriverActions({ driver }: { driver: Driver }): ReactElement {
  const user = { ...driver, role: 'driver' } as const;
  const isAdmin = useAccount().user.role === 'admin';
  const isOnline = useIsOnline();
  const callPhone = useCallPhone();
  const endShift = useEndDriverShiftMutation();
  const userActions = useUserActions(user);
  const [openSheet, setOpenSheet] = useState<'edit' | 'vehicle' | 'issue'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { phone } = driver;

  async function confirmEndShift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `End ${driver.name}'s shift?`,
      message: 'They stop sharing their location and get no trips until they start a new shift.',
      confirmLabel: 'End shift',
      isDestructive: true,
    });
    if (isConfirmed) endShift.mutate(driver.id, { onSuccess: () => showSuccessToast('Shift ended') });
  }

  const actions: MenuAction[] = [];
  if (isAdmin && driver.active) {
    const label = driver.vehicleId === null ? 'Assign a vehicle' : 'Change vehicle';
    actions.push({ label, icon: Truck, isDisabled: !isOnline, onPress: () => setOpenSheet('vehicle') });
  }
  if (driver.active && !driver.isInvitationPending && driver.issueReason === null) {
    actions.push({
      label: 'Flag issue',
      icon: TriangleAlert,
      isDisabled: !isOnline,
      onPress: () => setOpenSheet('issue'),
    });
  }
  if (driver.shiftStartedAt !== null) {
    const hasOpenTrip = driver.openTripId !== null;
    actions.push({
      label: 'End shift',
      description: hasOpenTrip ? 'Reassign or cancel their trip first' : undefined,
      icon: Power,
      isDisabled: !isOnline || hasOpenTrip,
      onPress: confirmEndShift,
    });
  }

  return (
    <Row gap="sm" align="stretch">
      {phone !== null && (
        <Button variant="secondary" icon={Phone} label="Call" onPress={() => callPhone(phone)} style={{ flex: 1 }} />
      )}
      <Button
        variant="secondary"
        icon={Pencil}
        label="Edit"
        isDisabled={!isOnline}
        onPress={() => setOpenSheet('edit')}
        style={{ flex: 1 }}
      />
      <ActionMenu title={driver.name} actions={[...actions, ...userActions.actions]} />
      {openSheet === 'edit' && <EditUserSheet user={user} onClose={closeSheet} />}
      {openSheet === 'vehicle' && <AssignVehicleSheet driver={driver} onClose={closeSheet} />}
      {openSheet === 'issue' && <FlagIssueSheet driver={driver} onClose={closeSheet} />}
      {userActions.sheet}
    </Row>
  );
}
