import { contactDetailsSchema } from '@fleet/contract/users';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../session/session-hooks';
import { useAppForm } from '../../ui/form';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { useUpdateProfileMutation } from './account-hooks';

export function EditProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { user } = useAccount();
  const updateProfile = useUpdateProfileMutation();
  const { formOptions, error } = useFormRequest({
    schema: contactDetailsSchema,
    send: async (input) => {
      await updateProfile.mutateAsync(input);
      showSuccessToast('Changes saved');
      onClose();
    },
  });
  const defaultValues: z.input<typeof contactDetailsSchema> = { name: user.name, phone: user.phone ?? '' };
  const form = useAppForm({ ...formOptions, defaultValues });

  return (
    <FormSheet
      form={form}
      title="Edit profile"
      subtitle={user.email}
      submitLabel="Save"
      error={error}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.TextField {...NAME_INPUT_PROPS} label="Name" autoComplete="name" />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.TextField {...PHONE_INPUT_PROPS} autoComplete="tel" />}
      </form.AppField>
    </FormSheet>
  );
}
