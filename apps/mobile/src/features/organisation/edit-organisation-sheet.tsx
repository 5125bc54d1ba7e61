import {
  distanceUnitSchema,
  updateOrganisationSchema,
  type UpdateOrganisationInput,
} from '@fleet/contract/organisations';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/session-hooks';
import { useAppForm } from '../../ui/form';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { NAME_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { useIsCurrencyLocked, useUpdateOrganisationMutation } from './organisation-hooks';
import { CURRENCY_FIELD_PROPS, DISTANCE_UNIT_LABELS, useTimeZoneFieldProps } from './organisation-options';

const DISTANCE_UNIT_OPTIONS = distanceUnitSchema.options.map((value) => ({
  value,
  label: DISTANCE_UNIT_LABELS[value],
}));

const LOCKED_CURRENCY_PROPS = { isDisabled: true, hint: 'Fixed, because you have trips in it' };

export function EditOrganisationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name, timeZone, currency, distanceUnit } = useAccount().organisation;
  const timeZoneFieldProps = useTimeZoneFieldProps(timeZone);
  const isCurrencyLocked = useIsCurrencyLocked();
  const updateOrganisation = useUpdateOrganisationMutation();
  const { formOptions, error } = useFormRequest({
    schema: updateOrganisationSchema,
    fieldNameByErrorCode: { currency_locked: 'currency' },
    send: async (input) => {
      await updateOrganisation.mutateAsync(input);
      showSuccessToast('Changes saved');
      onClose();
    },
  });
  const defaultValues: UpdateOrganisationInput = { name, timeZone, currency, distanceUnit };
  const form = useAppForm({ ...formOptions, defaultValues });

  return (
    <FormSheet form={form} title="Edit organisation" submitLabel="Save" error={error} onClose={onClose}>
      <form.AppField name="name">{(field) => <field.TextField {...NAME_INPUT_PROPS} label="Name" />}</form.AppField>
      <form.AppField name="timeZone">{(field) => <field.SelectField {...timeZoneFieldProps} />}</form.AppField>
      <form.AppField name="currency">
        {(field) => <field.SelectField {...CURRENCY_FIELD_PROPS} {...(isCurrencyLocked && LOCKED_CURRENCY_PROPS)} />}
      </form.AppField>
      <form.AppField name="distanceUnit">
        {(field) => <field.SegmentedField label="Distances" options={DISTANCE_UNIT_OPTIONS} />}
      </form.AppField>
    </FormSheet>
  );
}
