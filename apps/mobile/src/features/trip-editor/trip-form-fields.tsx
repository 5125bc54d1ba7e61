import type { GeocodeResult } from '@fleet/contract/geocoding';
import { PROOF_REQUIREMENTS } from '@fleet/domain/proof';
import { useStore } from '@tanstack/react-form';
import { mapValues } from 'es-toolkit';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type ViewStyle } from 'react-native';
import { useFormat } from '../../format/use-format';
import { useAccount } from '../../session/session-hooks';
import { useFontScale } from '../../ui/font-scale';
import { findFieldError } from '../../ui/form';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { TextInputHandle } from '../../ui/text-field';
import { AddressField } from '../address-search/address-field';
import { PROOF_REQUIREMENT_LABELS } from '../trips/trip-labels';
import { DeliverByField } from './deliver-by-field';
import { FormColumns } from './form-columns';
import { PickupWindowField } from './pickup-window-field';
import type { TripForm } from './use-trip-form';

export const PROOF_OPTIONS = PROOF_REQUIREMENTS.map((value) => ({ value, label: PROOF_REQUIREMENT_LABELS[value] }));

/**
 * The widths that keep a typical value whole at the default text size. Fields that do not fit side by side wrap.
 * Each pair differs by the same amount, which aligns the gaps of the rows.
 */
const FIELD_WIDTHS = { window: 170, deliverBy: 150, customerName: 170, customerPhone: 150, fee: 150, driverPay: 130 };

function useFieldStyles(): Record<keyof typeof FIELD_WIDTHS, ViewStyle> {
  const fontScale = useFontScale();
  return mapValues(FIELD_WIDTHS, (width) => ({ flexGrow: 1, flexShrink: 1, flexBasis: width * fontScale }));
}

function WrappingRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row isWrapping gap="md" align="flex-start">
      {children}
    </Row>
  );
}

function StopFields({ form, stopEditor }: TripForm): ReactElement {
  const dropoffRef = useRef<TextInputHandle>(null);

  function continueAfterPickup({ precision }: GeocodeResult): void {
    if (precision === 'address' && stopEditor.stops.dropoff.address === '') dropoffRef.current?.focus();
    else Keyboard.dismiss();
  }

  function fillCustomer({ usage }: GeocodeResult): void {
    Keyboard.dismiss();
    const { customerName, customerPhone } = form.state.values;
    if (!usage?.customerName || customerName !== '' || customerPhone !== '') return;
    form.setFieldValue('customerName', usage.customerName);
    form.setFieldValue('customerPhone', usage.customerPhone ?? '');
  }

  return (
    <>
      <form.Field name="pickup">
        {({ state }) => (
          <AddressField
            kind="pickup"
            editor={stopEditor}
            error={findFieldError(state.meta.errors)}
            onChoose={continueAfterPickup}
          />
        )}
      </form.Field>
      <form.Field name="dropoff">
        {({ state }) => (
          <AddressField
            ref={dropoffRef}
            kind="dropoff"
            editor={stopEditor}
            error={findFieldError(state.meta.errors)}
            onChoose={fillCustomer}
          />
        )}
      </form.Field>
    </>
  );
}

function TimeFields({ form }: Pick<TripForm, 'form'>): ReactElement {
  const styles = useFieldStyles();
  const { formatDateTime } = useFormat();
  const windowEnd = useStore(form.store, ({ values }) => values.window?.end);
  const deadline = useStore(form.store, ({ values }) => values.deliverBy ?? values.window?.end);

  return (
    <Column gap="xs">
      <WrappingRow>
        <form.Field name="window">
          {({ state, handleChange }) => (
            <PickupWindowField
              value={state.value}
              error={findFieldError(state.meta.errors)}
              onChange={handleChange}
              style={styles.window}
            />
          )}
        </form.Field>
        <form.Field name="deliverBy">
          {({ state, handleChange }) => (
            <DeliverByField
              value={state.value}
              windowEnd={windowEnd}
              error={findFieldError(state.meta.errors)}
              onChange={handleChange}
              style={styles.deliverBy}
            />
          )}
        </form.Field>
      </WrappingRow>
      {deadline && (
        <Text variant="caption" color="textMuted">
          On time means delivered by {formatDateTime(deadline)}.
        </Text>
      )}
    </Column>
  );
}

function OrderFields({ form, stopEditor }: TripForm): ReactElement {
  const styles = useFieldStyles();
  const { currency } = useAccount().organisation;
  // Suggestions stay open on blur, because a press on one of them blurs the field first.
  const inputProps = { onFocus: stopEditor.clearMode };

  return (
    <>
      <WrappingRow>
        <form.AppField name="customerName">
          {(field) => (
            <field.TextField
              {...inputProps}
              label="Customer"
              placeholder="Name"
              autoCapitalize="words"
              style={styles.customerName}
            />
          )}
        </form.AppField>
        <form.AppField name="customerPhone">
          {(field) => (
            <field.TextField
              {...inputProps}
              label="Phone"
              placeholder="Optional"
              inputMode="tel"
              style={styles.customerPhone}
            />
          )}
        </form.AppField>
      </WrappingRow>
      <form.AppField name="proofRequired">
        {(field) => <field.SegmentedField label="Proof of delivery" options={PROOF_OPTIONS} />}
      </form.AppField>
      <WrappingRow>
        <form.AppField name="fee">
          {(field) => <field.MoneyField {...inputProps} label="Fee" currency={currency} style={styles.fee} />}
        </form.AppField>
        <form.AppField name="driverPay">
          {(field) => (
            <field.MoneyField {...inputProps} label="Driver pay" currency={currency} style={styles.driverPay} />
          )}
        </form.AppField>
      </WrappingRow>
      <form.AppField name="notes">
        {(field) => <field.TextField multiline label="Notes" placeholder="For the driver, optional" {...inputProps} />}
      </form.AppField>
    </>
  );
}

/** Every field of a trip. Render it inside a `FormScrollView`. */
export function TripFormFields({ isWide = false, ...tripForm }: TripForm & { isWide?: boolean }): ReactElement {
  return (
    <FormColumns
      isWide={isWide}
      first={
        <>
          <StopFields {...tripForm} />
          <TimeFields form={tripForm.form} />
        </>
      }
      second={<OrderFields {...tripForm} />}
    />
  );
}
