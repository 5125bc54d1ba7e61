import { createFormHook, createFormHookContexts, useStore, type AnyFormApi } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, type ButtonProps } from './button';
import { DateField, TimeField, type DateTimeFieldProps } from './date-field';
import { Field, type FieldProps } from './field';
import { SegmentedControl, type Segment } from './segmented-control';
import { SelectField, type SelectFieldProps } from './select-field';
import { MoneyField, PasswordField, TextField, type MoneyFieldProps, type TextFieldProps } from './text-field';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText'>;

interface FieldBinding {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

/** A function validator reports a string, and a schema reports an issue. */
const fieldErrorSchema = z.union([z.string(), z.object({ message: z.string() }).transform((issue) => issue.message)]);

/** The first message in a field's `state.meta.errors`. */
export function findFieldError(errors: readonly unknown[]): string | undefined {
  return fieldErrorSchema.safeParse(errors[0]).data;
}

/** Shows the server's messages under their fields, until each field is edited. */
export function setFieldErrors(form: AnyFormApi, messageByFieldName: Record<string, string>): void {
  form.setErrorMap({ onSubmit: { fields: messageByFieldName } });
}

export function useIsFormDirty(form: AnyFormApi): boolean {
  return useStore(form.store, (state) => !state.isDefaultValue);
}

function useFieldBinding(): FieldBinding {
  const field = useFieldContext<string>();
  const value = useStore(field.store, (state) => state.value);
  const error = useStore(field.store, (state) => findFieldError(state.meta.errors));
  return { value, error, onChange: field.handleChange };
}

function BoundTextField(props: Unbound<TextFieldProps>): ReactElement {
  const { onChange, ...binding } = useFieldBinding();
  return <TextField {...binding} onChangeText={onChange} {...props} />;
}

function BoundPasswordField(props: Unbound<TextFieldProps>): ReactElement {
  const { onChange, ...binding } = useFieldBinding();
  return <PasswordField {...binding} onChangeText={onChange} {...props} />;
}

function BoundMoneyField(props: Unbound<MoneyFieldProps>): ReactElement {
  const { onChange, ...binding } = useFieldBinding();
  return <MoneyField {...binding} onChangeText={onChange} {...props} />;
}

function BoundSelectField(props: Unbound<SelectFieldProps<string>>): ReactElement {
  return <SelectField {...useFieldBinding()} {...props} />;
}

function BoundDateField(props: Unbound<DateTimeFieldProps>): ReactElement {
  return <DateField {...useFieldBinding()} {...props} />;
}

function BoundTimeField(props: Unbound<DateTimeFieldProps>): ReactElement {
  return <TimeField {...useFieldBinding()} {...props} />;
}

function BoundSegmentedField({
  options,
  ...props
}: FieldProps & { options: readonly Segment<string>[] }): ReactElement {
  const { value, error, onChange } = useFieldBinding();
  return (
    <Field error={error} {...props}>
      <SegmentedControl label={props.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

function SubmitButton(props: Omit<ButtonProps, 'onPress'>): ReactElement {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button isLoading={isSubmitting} onPress={() => void form.handleSubmit()} {...props} />;
}

/** `useForm` with the shared field components, each bound to a string value. */
export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: BoundTextField,
    PasswordField: BoundPasswordField,
    MoneyField: BoundMoneyField,
    SelectField: BoundSelectField,
    DateField: BoundDateField,
    TimeField: BoundTimeField,
    SegmentedField: BoundSegmentedField,
  },
  formComponents: { SubmitButton },
});
