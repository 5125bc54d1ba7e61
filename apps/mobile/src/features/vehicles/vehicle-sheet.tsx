import { vehicleFieldsSchema, type Vehicle, type VehicleStatus } from '@fleet/contract/vehicles';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAppForm } from '../../ui/form';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { useFormRequest } from '../forms/use-form-request';
import { useSaveVehicleMutation } from './vehicle-hooks';
import { VEHICLE_STATUS_OPTIONS } from './vehicle-labels';

const vehicleFormSchema = vehicleFieldsSchema.extend({
  // Digits only: "1.500" means 1500 in some countries and 1.5 in others.
  capacityKg: z
    .string()
    .trim()
    .regex(/^\d+$/, 'Enter the kilograms as digits, for example 1500')
    .transform(Number)
    .pipe(vehicleFieldsSchema.shape.capacityKg),
});

const STATUS_HINTS: Record<VehicleStatus, string> = {
  active: 'It can be assigned to drivers.',
  maintenance: "Its drivers keep it, but it can't be assigned to others.",
  retired: 'It is taken from its drivers, and its documents raise no alerts.',
};

interface VehicleSheetProps {
  /** Without it, the sheet adds a vehicle. */
  vehicle?: Vehicle;
  onClose: () => void;
  /** Called after `onClose`. */
  onSaved?: (vehicleId: string) => void;
}

export function VehicleSheet({ vehicle, onClose, onSaved }: VehicleSheetProps): ReactElement {
  const saveVehicle = useSaveVehicleMutation(vehicle?.id);
  const { formOptions, error } = useFormRequest({
    schema: vehicleFormSchema,
    send: async (input) => {
      const { id, plate } = await saveVehicle.mutateAsync(input);
      showSuccessToast(vehicle ? 'Changes saved' : `${plate} added`);
      onClose();
      onSaved?.(id);
    },
  });
  const form = useAppForm({
    ...formOptions,
    defaultValues: {
      plate: vehicle?.plate ?? '',
      makeModel: vehicle?.makeModel ?? '',
      capacityKg: vehicle ? String(vehicle.capacityKg) : '',
      status: vehicle?.status ?? 'active',
    },
  });

  return (
    <FormSheet
      form={form}
      title={vehicle ? 'Edit vehicle' : 'Add a vehicle'}
      submitLabel="Save"
      error={error}
      onClose={onClose}
    >
      <form.AppField name="plate">
        {(field) => <field.TextField label="Plate" autoCapitalize="characters" autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="makeModel">
        {(field) => <field.TextField label="Make and model" autoCapitalize="words" autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="capacityKg">
        {(field) => <field.TextField label="Capacity (kg)" inputMode="numeric" />}
      </form.AppField>
      <form.AppField name="status">
        {(field) => (
          <field.SegmentedField
            label="Status"
            options={VEHICLE_STATUS_OPTIONS}
            hint={STATUS_HINTS[field.state.value]}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
