import { updateUserSchema } from '@fleet/contract/users';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useAppForm } from '../../ui/form';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '../forms/input-props';
import { useFormSubmission } from '../forms/use-form-submission';
import { ROLE_DESCRIPTIONS, ROLE_LABELS, TEAM_ROLE_OPTIONS } from './role-labels';
import { useUpdateUserMutation, type ManagedUser } from './user-hooks';

export function EditUserSheet({ user, onClose }: { user: ManagedUser; onClose: () => void }): ReactElement {
  const updateUser = useUpdateUserMutation(user.id);
  const { submit, error } = useFormSubmission({ last_admin: 'role' });
  const defaultValues: z.input<typeof updateUserSchema> = {
    name: user.name,
    phone: user.phone ?? '',
    role: user.role === 'driver' ? undefined : user.role,
  };
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: updateUserSchema },
    onSubmit: ({ value, formApi }) =>
      submit(formApi, async () => {
        await updateUser.mutateAsync(updateUserSchema.parse(value));
        showSuccessToast('Changes saved');
        onClose();
      }),
  });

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
