import type { DocumentOwner } from '@fleet/contract/documents';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { SelectField } from '../../ui/select-field';
import { useDriversQuery } from '../drivers/driver-hooks';
import { useVehiclesQuery } from '../vehicles/vehicle-hooks';
import { OWNER_TYPE_LABELS } from './document-labels';

interface OwnerOption extends DocumentOwner {
  value: string;
  label: string;
  description: string;
}

/** Active drivers by name, then vehicles that are not retired by plate. */
function useOwnerOptions(): OwnerOption[] {
  const { data: drivers = [] } = useDriversQuery();
  const { data: vehicles = [] } = useVehiclesQuery();
  const createOption = (owner: DocumentOwner, label: string, detail?: string): OwnerOption => ({
    ...owner,
    value: owner.ownerId,
    label,
    description: joinDetails(OWNER_TYPE_LABELS[owner.ownerType], detail),
  });
  const options = [
    ...drivers
      .filter(({ active }) => active)
      .map(({ id, name }) => createOption({ ownerType: 'driver', ownerId: id }, name)),
    ...vehicles
      .filter(({ status }) => status !== 'retired')
      .map(({ id, plate, makeModel }) => createOption({ ownerType: 'vehicle', ownerId: id }, plate, makeModel)),
  ];
  return sortBy(options, ['ownerType', 'label']);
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
    if (option) onChange(option);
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
