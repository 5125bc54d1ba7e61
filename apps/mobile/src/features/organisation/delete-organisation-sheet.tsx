import { deleteOrganisationSchema } from '@fleet/contract/organisations';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/session-hooks';
import { useAppForm } from '../../ui/form';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { useFormRequest } from '../forms/use-form-request';
import { useDeleteOrganisationMutation } from './organisation-hooks';

export function DeleteOrganisationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { organisation } = useAccount();
  const deleteOrganisation = useDeleteOrganisationMutation();
  const { formOptions, error } = useFormRequest({
    schema: deleteOrganisationSchema,
    fieldNameByErrorCode: { invalid_password: 'password' },
    send: async (input) => {
      await deleteOrganisation.mutateAsync(input);
      showSuccessToast(`${organisation.name} is deleted`);
    },
  });
  const form = useAppForm({ ...formOptions, defaultValues: { name: '', password: '' } });

  return (
    <FormSheet
      isDestructive
      form={form}
      title="Delete organisation?"
      submitLabel="Delete organisation"
      error={error}
      onClose={onClose}
    >
      <Text>
        You are the only admin, so deleting your account deletes the whole organisation: every account, trip, proof and
        document. This cannot be undone.
      </Text>
      <Text color="textMuted">To leave and keep the organisation, first make someone else an admin in Team.</Text>
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={`Type “${organisation.name}” to confirm`} autoCapitalize="none" autoCorrect={false} />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => <field.PasswordField label="Your password" autoComplete="current-password" />}
      </form.AppField>
    </FormSheet>
  );
}
