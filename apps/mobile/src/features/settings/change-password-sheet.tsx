import { changePasswordSchema } from '@fleet/contract/auth';
import type { ReactElement } from 'react';
import { useAppForm } from '../../ui/form';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { NEW_PASSWORD_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { useChangePasswordMutation } from './account-hooks';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const changePassword = useChangePasswordMutation();
  const { formOptions, error } = useFormRequest({
    schema: changePasswordSchema,
    fieldNameByErrorCode: { invalid_password: 'currentPassword' },
    send: async (input) => {
      await changePassword.mutateAsync(input);
      showSuccessToast('Password changed');
      onClose();
    },
  });
  const form = useAppForm({ ...formOptions, defaultValues: { currentPassword: '', newPassword: '' } });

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
