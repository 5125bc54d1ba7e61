import type { AnyFormApi } from '@tanstack/react-form';
import { useState } from 'react';
import { ApiError, type ApiErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { setFieldErrors } from '../../ui/form';

type FieldNameByErrorCode = Partial<Record<ApiErrorCode, string>>;

interface FormSubmission {
  /** Runs `send`, and shows its failure under the field that it concerns or else in `error`. */
  submit: (form: AnyFormApi, send: () => Promise<unknown>) => Promise<void>;
  /** The last failure that concerns no single field. */
  error: unknown;
}

function getFieldErrors(error: unknown, fieldNameByErrorCode: FieldNameByErrorCode): Record<string, string> {
  if (!(error instanceof ApiError)) return {};
  const fieldName = fieldNameByErrorCode[error.errorCode];
  return fieldName ? { [fieldName]: getErrorMessage(error) } : error.fields;
}

export function useFormSubmission(fieldNameByErrorCode: FieldNameByErrorCode = {}): FormSubmission {
  const [error, setError] = useState<unknown>();

  async function submit(form: AnyFormApi, send: () => Promise<unknown>): Promise<void> {
    setError(undefined);
    await send().catch((failure: unknown) => {
      const fieldErrors = getFieldErrors(failure, fieldNameByErrorCode);
      const hasFieldError = Object.keys(fieldErrors).some((fieldName) => form.getFieldMeta(fieldName));
      if (hasFieldError) setFieldErrors(form, fieldErrors);
      else setError(failure);
    });
  }

  return { submit, error };
}
