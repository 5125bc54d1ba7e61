import { updateUserSchema } from '@fleet/contract/users';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useAppForm } from '../../ui/form';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { ROLE_DESCRIPTIONS, ROLE_LABELS, TEAM_ROLE_OPTIONS } from './role-labels';
import { useUpdateUserMutation, type ManagedUser } from './user-hooks';

export function EditUserSheet({ user, onClose }: { user: ManagedUser; onClose: () => void }): ReactElement {
  const updateUser = useUpdateUserMutation(user.id);
  const { formOptions, error } = useFormRequest({
    schema: updateUserSchema,
    fieldNameByErrorCode: { last_admin: 'role' },
    send: async (input) => {
      await updateUser.mutateAsync(input);
      showSuccessToast('Changes saved');
      onClose();
    },
  });
  const defaultValues: z.input<typeof updateUserSchema> = {
    name: user.name,
    phone: user.phone ?? '',
    role: user.role === 'driver' ? undefined : user.role,
  };
  const form = useAppForm({ ...formOptions, defaultValues });

  return (
    <FormSheet
      form={form}
      title={`Edit ${ROLE_LABELS[user.role].toLowerCase()}`}
      subtitle={user.email}
      submitLabel="Save"
      error={error}
      onClose={onClose}
    >
      <form.AppField name="name">{(field) => <field.TextField {...NAME_INPUT_PROPS} label="Name" />}</form.AppField>
      <form.AppField name="phone">{(field) => <field.TextField {...PHONE_INPUT_PROPS} />}</form.AppField>
      {user.role !== 'driver' && (
        <form.AppField name="role">
          {(field) => (
            <field.SegmentedField
              label="Role"
              options={TEAM_ROLE_OPTIONS}
              hint={ROLE_DESCRIPTIONS[field.state.value ?? user.role]}
            />
          )}
        </form.AppField>
      )}
    </FormSheet>
  );
}
