import { changePasswordSchema } from '@fleet/contract/auth';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useAppForm } from '../../ui/form';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { NEW_PASSWORD_INPUT_PROPS } from '../forms/input-props';
import { useFormSubmission } from '../forms/use-form-submission';
import { useChangePasswordMutation } from './account-hooks';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const changePassword = useChangePasswordMutation();
  const { submit, error } = useFormSubmission({ invalid_password: 'currentPassword' });
  const form = useAppForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: changePasswordSchema },
    onSubmit: ({ value, formApi }) =>
      submit(formApi, async () => {
        await changePassword.mutateAsync(value);
        showSuccessToast('Password changed');
        onClose();
      }),
  });

  return (
    <FormSheet
      form={form}
      title="Change password"
      subtitle="Your other devices will be signed out."
      submitLabel="Save password"
      error={error}
      onClose={onClose}
    >
      <form.AppField name="currentPassword">
        {(field) => <field.PasswordField label="Current password" autoComplete="current-password" />}
      </form.AppField>
      <form.AppField name="newPassword">
        {(field) => <field.PasswordField {...NEW_PASSWORD_INPUT_PROPS} label="New password" />}
      </form.AppField>
    </FormSheet>
  );
}
