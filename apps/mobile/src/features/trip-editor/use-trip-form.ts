import { tripFieldsSchema, type TripFields } from '@fleet/contract/trips';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useAccount } from '../../session/session-hooks';
import { useAppForm } from '../../ui/form';
import { useStopEditor } from '../address-search/use-stop-editor';
import { findFormErrors, toTripInput, type TripFormValues } from './trip-form-values';

export interface SubmitOptions {
  shouldDispatch: boolean;
}

const DEFAULT_SUBMIT_OPTIONS: SubmitOptions = { shouldDispatch: false };

export type TripForm = ReturnType<typeof useTripForm>;

/** The form follows changes of `defaultValues` until its first edit, so a live update never replaces typed text. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the form's type has 14 inferred parameters
export function useTripForm(
  defaultValues: TripFormValues,
  onSubmit: (fields: TripFields, options: SubmitOptions) => void,
) {
  const { currency } = useAccount().organisation;
  const form = useAppForm({
    defaultValues,
    onSubmitMeta: DEFAULT_SUBMIT_OPTIONS,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const fields = findFormErrors(value, currency);
        return fields && { fields };
      },
    },
    onSubmit: ({ value, meta }) => onSubmit(tripFieldsSchema.parse(toTripInput(value, currency)), meta),
  });
  const pickup = useStore(form.store, (state) => state.values.pickup);
  const dropoff = useStore(form.store, (state) => state.values.dropoff);
  const stopEditor = useStopEditor({ pickup, dropoff }, (kind, stop) => form.setFieldValue(kind, stop));
  return { form, stopEditor };
}
