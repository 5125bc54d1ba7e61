import { tripFieldsSchema, type TripFields } from '@fleet/contract/trips';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useAccount } from '../../session/session-hooks';
import { useAppForm } from '../../ui/form';
import { useStopEditor, type StopEditor } from '../address-search/use-stop-editor';
import { findFormErrors, toTripInput, type TripFormValues } from './trip-form-values';

/** The argument of `form.handleSubmit`. */
const SUBMIT_OPTIONS: { onValid?: (fields: TripFields) => void } = {};

export interface TripForm {
  form: ReturnType<typeof useValidatedForm>;
  stopEditor: StopEditor;
}

function useValidatedForm(defaultValues: TripFormValues) {
  const { currency } = useAccount().organisation;
  return useAppForm({
    defaultValues,
    onSubmitMeta: SUBMIT_OPTIONS,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const fields = findFormErrors(value, currency);
        return fields && { fields };
      },
    },
    onSubmit: ({ value, meta }) => meta.onValid?.(tripFieldsSchema.parse(toTripInput(value, currency))),
  });
}

/** The form follows changes of `defaultValues` until its first edit, so a live update never replaces typed text. */
export function useTripForm(defaultValues: TripFormValues): TripForm {
  const form = useValidatedForm(defaultValues);
  const pickup = useStore(form.store, (state) => state.values.pickup);
  const dropoff = useStore(form.store, (state) => state.values.dropoff);
  const stopEditor = useStopEditor({ pickup, dropoff }, (kind, stop) => form.setFieldValue(kind, stop));
  return { form, stopEditor };
}
