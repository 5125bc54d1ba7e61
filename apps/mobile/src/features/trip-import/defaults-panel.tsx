import { importDefaultsSchema, type ImportDefaults } from '@fleet/contract/trip-imports';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { useNow } from '../../session/use-now';
import { FooterBar } from '../../ui/footer-bar';
import { findFieldError, useAppForm, useIsFormDirty } from '../../ui/form';
import { PanelHeader } from '../../ui/panel-header';
import { AddressField } from '../address-search/address-field';
import { EMPTY_STOP, findPin } from '../address-search/stop';
import { useStopEditor } from '../address-search/use-stop-editor';
import { PickupWindowField } from '../trip-editor/pickup-window-field';
import { PROOF_OPTIONS } from '../trip-editor/trip-form-fields';
import {
  createWindowFromNow,
  findFormErrors,
  toFormValues,
  type TripFormValues,
} from '../trip-editor/trip-form-values';
import { MapFormBody } from './map-form-body';
import { useReportDirtyState, type ImportPanelProps } from './panel-props';

const DEFAULT_WINDOW_MINUTES = 180;

interface DefaultsPanelProps extends ImportPanelProps {
  defaults: ImportDefaults;
  onApply: (defaults: ImportDefaults) => void;
}

/** The Trip Editor's rules, for the fields that are filled. */
function findDefaultsErrors(values: TripFormValues, currency: string): Partial<Record<string, string>> {
  const errors = findFormErrors(values, currency) ?? {};
  return {
    ...(values.pickup.address.trim() && pick(errors, ['pickup'])),
    ...(values.customerName.trim() && pick(errors, ['customerName'])),
  };
}

function toDefaults({ pickup, window: pickupWindow, customerName, proofRequired }: TripFormValues): ImportDefaults {
  const position = pickup.address.trim() ? findPin(pickup)?.coordinates : undefined;
  return importDefaultsSchema.parse({
    pickupAddress: position && pickup.address,
    pickupLat: position?.lat,
    pickupLng: position?.lng,
    windowStart: pickupWindow?.start,
    windowEnd: pickupWindow?.end,
    customerName: customerName.trim() || undefined,
    proofRequired,
  });
}

export function DefaultsPanel({ defaults, onApply, onClose, onDirtyChange }: DefaultsPanelProps): ReactElement {
  const { currency } = useAccount().organisation;
  const isOnline = useIsOnline();
  const now = useNow();
  const [defaultValues] = useState((): TripFormValues => {
    const values = toFormValues(defaults, currency);
    return { ...values, window: values.window ?? createWindowFromNow(now, DEFAULT_WINDOW_MINUTES) };
  });
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => {
        const fields = findDefaultsErrors(value, currency);
        return Object.keys(fields).length > 0 ? { fields } : undefined;
      },
    },
    onSubmit: ({ value }) => onApply(toDefaults(value)),
  });
  const pickup = useStore(form.store, ({ values }) => values.pickup);
  const stopEditor = useStopEditor({ pickup, dropoff: EMPTY_STOP }, (_, stop) => form.setFieldValue('pickup', stop));
  useReportDirtyState(useIsFormDirty(form), onDirtyChange);

  return (
    <>
      <PanelHeader title="For all rows" subtitle="Used wherever the file has no value" onClose={onClose} />
      <MapFormBody stopEditor={stopEditor}>
        <form.Field name="pickup">
          {({ state }) => <AddressField kind="pickup" editor={stopEditor} error={findFieldError(state.meta.errors)} />}
        </form.Field>
        <form.Field name="window">
          {({ state, handleChange }) => <PickupWindowField value={state.value} onChange={handleChange} />}
        </form.Field>
        <form.AppField name="customerName">
          {(field) => (
            <field.TextField
              label="Customer"
              placeholder="Optional"
              autoCapitalize="words"
              onFocus={stopEditor.clearMode}
            />
          )}
        </form.AppField>
        <form.AppField name="proofRequired">
          {(field) => <field.SegmentedField label="Proof of delivery" options={PROOF_OPTIONS} />}
        </form.AppField>
      </MapFormBody>
      <FooterBar>
        <form.AppForm>
          <form.SubmitButton label="Apply" isDisabled={!isOnline} style={styles.button} />
        </form.AppForm>
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
