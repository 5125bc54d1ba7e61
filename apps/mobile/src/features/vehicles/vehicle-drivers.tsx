import type { Vehicle } from '@fleet/contract/vehicles';
import { sortBy } from 'es-toolkit';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { SectionNotice } from '../../ui/detail-panel';
import { IsRowWideContext, ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { SelectSheet } from '../../ui/select-field';
import { Text } from '../../ui/text';
import { useDriversQuery } from '../drivers/driver-hooks';
import { formatVehicle, getDriverBadge } from '../drivers/driver-labels';
import { useAssignVehicleMutation } from './vehicle-hooks';

export function VehicleDrivers({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const isAdmin = useAccount().user.role === 'admin';
  const isOnline = useIsOnline();
  const { data: allDrivers = [] } = useDriversQuery();
  const assignVehicle = useAssignVehicleMutation();
  const [isAssigning, setIsAssigning] = useState(false);

  const otherDrivers = allDrivers.filter(({ active, vehicleId }) => active && vehicleId !== vehicle.id);
  const canAssign = isAdmin && vehicle.status === 'active' && otherDrivers.length > 0;
  const assignAction = {
    label: 'Assign',
    accessibilityLabel: 'Assign a driver',
    isDisabled: !isOnline,
    onPress: () => setIsAssigning(true),
  };

  function renderDriver({ id, name }: Vehicle['drivers'][number]): ReactElement {
    const driver = allDrivers.find((candidate) => candidate.id === id);
    const badge = driver && getDriverBadge(driver);
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={badge?.label}
        leading={<Avatar name={name} tone={badge?.tone} />}
        trailing={
          isAdmin && (
            <IconButton
              size="small"
              icon={UserMinus}
              label={`Unassign ${name}`}
              isDisabled={!isOnline || assignVehicle.isPending}
              onPress={() => assignVehicle.mutate({ driverId: id, vehicleId: null })}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title="Drivers" action={canAssign ? assignAction : undefined} />
      <IsRowWideContext value>{vehicle.drivers.map(renderDriver)}</IsRowWideContext>
      {vehicle.drivers.length === 0 && (
        <SectionNotice>
          <Text color="textMuted">Nobody is assigned to this vehicle.</Text>
        </SectionNotice>
      )}
      {isAssigning && (
        <SelectSheet
          title="Assign a driver"
          options={sortBy(otherDrivers, [({ vehicleId }) => vehicleId !== null, 'name']).map((driver) => ({
            value: driver.id,
            label: driver.name,
            description: formatVehicle(driver),
            leading: <Avatar name={driver.name} tone={getDriverBadge(driver).tone} />,
          }))}
          value={undefined}
          onChange={(driverId) => assignVehicle.mutate({ driverId, vehicleId: vehicle.id })}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
