import { createOrganisationSchema } from '@fleet/contract/organisations';
import type { ReactElement } from 'react';
import { useDiscardGuard } from '../../ui/discard-guard';
import { FieldRow } from '../../ui/field-row';
import { useAppForm, useIsFormDirty } from '../../ui/form';
import { Divider } from '../../ui/stack';
import { NAME_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS, OWN_EMAIL_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { getDeviceTimeZone, listCurrencyOptions, listTimeZoneOptions } from '../organisation/organisation-options';
import { useCreateOrganisationMutation } from './auth-hooks';
import { AuthErrorBanner, AuthPage } from './auth-page';

export function CreateOrganisationScreen(): ReactElement {
  const createOrganisation = useCreateOrganisationMutation();
  const deviceTimeZone = getDeviceTimeZone();
  const { formOptions, error } = useFormRequest({
    schema: createOrganisationSchema,
    fieldNameByErrorCode: { invalid_setup_code: 'setupCode', email_in_use: 'admin.email' },
    send: createOrganisation.mutateAsync,
  });
  const form = useAppForm({
    ...formOptions,
    defaultValues: {
      setupCode: '',
      name: '',
      timeZone: deviceTimeZone,
      currency: '',
      admin: { name: '', email: '', password: '' },
    },
  });
  useDiscardGuard(useIsFormDirty(form) && !createOrganisation.isPending && !createOrganisation.isSuccess);

  return (
    <AuthPage
      isLongForm
      title="Create organisation"
      subtitle="You'll be its first admin, and can invite your drivers next."
    >
      <form.AppField name="setupCode">
        {(field) => (
          <field.TextField
            label="Setup code"
            hint="Your server prints it when it first starts"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="name">
        {(field) => <field.TextField {...NAME_INPUT_PROPS} label="Organisation name" autoComplete="organization" />}
      </form.AppField>
      <FieldRow>
        <form.AppField name="timeZone">
          {(field) => <field.SelectField label="Time zone" options={listTimeZoneOptions(deviceTimeZone)} />}
        </form.AppField>
        <form.AppField name="currency">
          {(field) => <field.SelectField label="Currency" options={listCurrencyOptions()} />}
        </form.AppField>
      </FieldRow>
      <Divider />
      <form.AppField name="admin.name">
        {(field) => <field.TextField {...NAME_INPUT_PROPS} label="Your name" autoComplete="name" />}
      </form.AppField>
      <form.AppField name="admin.email">{(field) => <field.TextField {...OWN_EMAIL_INPUT_PROPS} />}</form.AppField>
      <form.AppField name="admin.password">
        {(field) => (
          <field.PasswordField
            {...NEW_PASSWORD_INPUT_PROPS}
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <AuthErrorBanner error={error} />
      <form.AppForm>
        <form.SubmitButton size="large" label="Create organisation" />
      </form.AppForm>
    </AuthPage>
  );
}
