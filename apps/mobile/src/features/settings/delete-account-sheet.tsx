import { deleteAccountSchema } from '@fleet/contract/auth';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/api-error';
import { useAccount } from '../../session/session-hooks';
import { useAppForm } from '../../ui/form';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { useFormRequest } from '../forms/use-form-request';
import { DeleteOrganisationSheet } from '../organisation/delete-organisation-sheet';
import { useDeleteAccountMutation } from './account-hooks';

interface DeleteAccountSheetProps {
  /** The last admin deletes the organisation instead. */
  isLastAdmin?: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ isLastAdmin = false, onClose }: DeleteAccountSheetProps): ReactElement {
  const { user, organisation } = useAccount();
  const deleteAccount = useDeleteAccountMutation();
  const { formOptions, error } = useFormRequest({
    schema: deleteAccountSchema,
    fieldNameByErrorCode: { invalid_password: 'password' },
    send: async (input) => {
      await deleteAccount.mutateAsync(input);
      showSuccessToast('Your account is deleted');
    },
  });
  const form = useAppForm({ ...formOptions, defaultValues: { password: '' } });

  if (isLastAdmin || hasErrorCode(error, 'last_admin')) return <DeleteOrganisationSheet onClose={onClose} />;

  const erasedData =
    user.role === 'driver' ? 'name, contact details, documents and location history' : 'name and contact details';
  return (
    <FormSheet
      isDestructive
      form={form}
      title="Delete your account?"
      submitLabel="Delete my account"
      error={error}
      onClose={onClose}
    >
      <Text>Your {erasedData} are erased. This cannot be undone.</Text>
      <Text color="textMuted">{organisation.name} keeps its trip and pay records, under “Deleted user”.</Text>
      <form.AppField name="password">
        {(field) => <field.PasswordField label="Your password" autoComplete="current-password" />}
      </form.AppField>
    </FormSheet>
  );
}
