import { revalidateLogic, type AnyFormApi, type ValidationLogicFn } from '@tanstack/react-form';
import { useState } from 'react';
import type { z } from 'zod';
import { ApiError, type ApiErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { setFieldErrors } from '../../ui/form';

type FieldNameByErrorCode = Partial<Record<ApiErrorCode, string>>;

interface FormRequestOptions<Schema extends z.ZodType> {
  schema: Schema;
  /** Receives the parsed values of a valid form. */
  send: (input: z.output<Schema>) => Promise<unknown>;
  /** The field under which each of these errors is shown. */
  fieldNameByErrorCode?: FieldNameByErrorCode;
}

interface FormRequest<Schema extends z.ZodType> {
  /** Spread into `useAppForm`. */
  formOptions: {
    validationLogic: ValidationLogicFn;
    validators: { onDynamic: Schema };
    onSubmit: (submission: { value: unknown; formApi: AnyFormApi }) => Promise<void>;
  };
  /** The last failure that concerns no single field. */
  error: unknown;
}

function getFieldErrors(error: unknown, fieldNameByErrorCode: FieldNameByErrorCode): Record<string, string> {
  if (!(error instanceof ApiError)) return {};
  const fieldName = fieldNameByErrorCode[error.errorCode];
  return fieldName ? { [fieldName]: getErrorMessage(error) } : error.fields;
}

/** Validates a form with `schema`, sends it, and shows a failure under the field that it concerns or else in `error`. */
export function useFormRequest<Schema extends z.ZodType>({
  schema,
  send,
  fieldNameByErrorCode = {},
}: FormRequestOptions<Schema>): FormRequest<Schema> {
  const [error, setError] = useState<unknown>();

  async function submitForm({ value, formApi }: { value: unknown; formApi: AnyFormApi }): Promise<void> {
    setError(undefined);
    await send(schema.parse(value)).catch((failure: unknown) => {
      const fieldErrors = getFieldErrors(failure, fieldNameByErrorCode);
      const hasFieldError = Object.keys(fieldErrors).some((fieldName) => formApi.getFieldMeta(fieldName));
      if (hasFieldError) setFieldErrors(formApi, fieldErrors);
      else setError(failure);
    });
  }

  return {
    formOptions: { validationLogic: revalidateLogic(), validators: { onDynamic: schema }, onSubmit: submitForm },
    error,
  };
}
