import { inviteSchema, type InviteInput } from '@fleet/contract/users';
import type { ReactElement } from 'react';
import { useAppForm } from '../../ui/form';
import { FormSheet } from '../forms/form-sheet';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { ROLE_DESCRIPTIONS, TEAM_ROLE_OPTIONS } from '../users/role-labels';
import { useInviteMutation } from '../users/user-hooks';
import { InvitationCodeSheet } from './invitation-code-sheet';

interface InviteSheetProps {
  /** `team` lets the admin choose between manager and admin. */
  invitee: 'driver' | 'team';
  onClose: () => void;
}

export function InviteSheet({ invitee, onClose }: InviteSheetProps): ReactElement {
  const invite = useInviteMutation();
  const isDriver = invitee === 'driver';
  const { formOptions, error } = useFormRequest({
    schema: inviteSchema,
    fieldNameByErrorCode: { email_in_use: 'email' },
    send: invite.mutateAsync,
  });
  const defaultValues: InviteInput = { name: '', email: '', phone: '', role: isDriver ? 'driver' : 'manager' };
  const form = useAppForm({ ...formOptions, defaultValues });

  if (invite.data) return <InvitationCodeSheet invitation={invite.data} onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title={isDriver ? 'Invite a driver' : 'Invite a teammate'}
      subtitle="They get a one-time code for their first sign-in."
      submitLabel="Send invitation"
      error={error}
      onClose={onClose}
    >
      <form.AppField name="name">{(field) => <field.TextField {...NAME_INPUT_PROPS} label="Name" />}</form.AppField>
      <form.AppField name="email">{(field) => <field.TextField {...EMAIL_INPUT_PROPS} />}</form.AppField>
      <form.AppField name="phone">{(field) => <field.TextField {...PHONE_INPUT_PROPS} />}</form.AppField>
      {!isDriver && (
        <form.AppField name="role">
          {(field) => (
            <field.SegmentedField
              label="Role"
              options={TEAM_ROLE_OPTIONS}
              hint={ROLE_DESCRIPTIONS[field.state.value]}
            />
          )}
        </form.AppField>
      )}
    </FormSheet>
  );
}
