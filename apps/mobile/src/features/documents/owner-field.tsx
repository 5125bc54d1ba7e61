import type { DocumentOwner } from '@fleet/contract/documents';
import { sortBy } from 'es-toolkit';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { Avatar } from '../../ui/avatar';
import { IconTile } from '../../ui/icon';
import { SelectField, type SelectOption } from '../../ui/select-field';
import { useDriversQuery } from '../drivers/driver-hooks';
import { useVehiclesQuery } from '../vehicles/vehicle-hooks';
import { OWNER_TYPE_LABELS } from './document-labels';

/** `value` is the owner's id. */
type OwnerOption = SelectOption<string> & Pick<DocumentOwner, 'ownerType'>;

/** Active drivers by name, then vehicles that are not retired by plate. */
function useOwnerOptions(): OwnerOption[] {
  const { data: drivers = [] } = useDriversQuery();
  const { data: vehicles = [] } = useVehiclesQuery();
  const driverOptions = drivers
    .filter(({ active }) => active)
    .map(({ id, name }): OwnerOption => ({
      ownerType: 'driver',
      value: id,
      label: name,
      description: OWNER_TYPE_LABELS.driver,
      leading: <Avatar name={name} />,
    }));
  const vehicleOptions = vehicles
    .filter(({ status }) => status !== 'retired')
    .map(({ id, plate, makeModel }): OwnerOption => ({
      ownerType: 'vehicle',
      value: id,
      label: plate,
      description: joinDetails(OWNER_TYPE_LABELS.vehicle, makeModel),
      leading: <IconTile icon={Truck} />,
    }));
  return sortBy([...driverOptions, ...vehicleOptions], ['ownerType', 'label']);
}

interface OwnerFieldProps {
  ownerId: string;
  error: string | undefined;
  onChange: (owner: DocumentOwner) => void;
}

export function OwnerField({ ownerId, error, onChange }: OwnerFieldProps): ReactElement {
  const options = useOwnerOptions();
  const isEmpty = options.length === 0;

  function selectOwner(selectedId: string): void {
    const option = options.find(({ value }) => value === selectedId);
    if (option) onChange({ ownerType: option.ownerType, ownerId: selectedId });
  }

  return (
    <SelectField
      label="Belongs to"
      placeholder="Choose a driver or a vehicle"
      hint={isEmpty ? 'Invite a driver or add a vehicle first.' : undefined}
      isDisabled={isEmpty}
      options={options}
      value={ownerId}
      error={error}
      onChange={selectOwner}
    />
  );
}
