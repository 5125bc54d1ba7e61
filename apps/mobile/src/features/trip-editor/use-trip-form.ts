import { tripFieldsSchema, type TripFields } from '@fleet/contract/trips';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useAccount } from '../../session/session-hooks';
import { useAppForm } from '../../ui/form';
import { useStopEditor } from '../address-search/use-stop-editor';
import { findFormErrors, toTripInput, type TripFormValues } from './trip-form-values';

/** The argument of `form.handleSubmit`. */
const SUBMIT_OPTIONS: { onValid?: (fields: TripFields) => void } = {};

export type TripForm = ReturnType<typeof useTripForm>;

/** The form follows changes of `defaultValues` until its first edit, so a live update never replaces typed text. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the form's type can only be inferred
export function useTripForm(defaultValues: TripFormValues) {
  const { currency } = useAccount().organisation;
  const form = useAppForm({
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
  const pickup = useStore(form.store, (state) => state.values.pickup);
  const dropoff = useStore(form.store, (state) => state.values.dropoff);
  const stopEditor = useStopEditor({ pickup, dropoff }, (kind, stop) => form.setFieldValue(kind, stop));
  return { form, stopEditor };
}
