import { createOrganisationSchema } from '@fleet/contract/organisations';
import { revalidateLogic } from '@tanstack/react-form';
import { usePreventRemove } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useDiscardGuard } from '../../ui/discard-guard';
import { useAppForm, useIsFormDirty } from '../../ui/form';
import { NAME_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS, OWN_EMAIL_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { CURRENCY_FIELD_PROPS, getDeviceTimeZone, useTimeZoneFieldProps } from '../organisation/organisation-options';
import { useCreateOrganisationMutation } from './auth-hooks';
import { AuthPage, returnToSignIn } from './auth-page';
import { StepProgress } from './step-progress';

// The second step has every field that the server can reject, so its error is always visible.
const ADMIN_STEP_FIELDS = { admin: true, setupCode: true } as const;
const organisationStepSchema = createOrganisationSchema.omit(ADMIN_STEP_FIELDS);
const adminStepSchema = createOrganisationSchema.pick(ADMIN_STEP_FIELDS);

export function CreateOrganisationScreen(): ReactElement {
  const createOrganisation = useCreateOrganisationMutation();
  const deviceTimeZone = getDeviceTimeZone();
  const timeZoneFieldProps = useTimeZoneFieldProps(deviceTimeZone);
  const [step, setStep] = useState<'organisation' | 'admin'>('organisation');
  const organisationForm = useAppForm({
    defaultValues: { name: '', timeZone: deviceTimeZone, currency: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: organisationStepSchema },
    onSubmit: () => setStep('admin'),
  });
  const { formOptions, error } = useFormRequest({
    schema: adminStepSchema,
    fieldNameByErrorCode: { invalid_setup_code: 'setupCode', email_in_use: 'admin.email' },
    send: (input) => createOrganisation.mutateAsync({ ...organisationForm.state.values, ...input }),
  });
  const adminForm = useAppForm({
    ...formOptions,
    defaultValues: { admin: { name: '', email: '', password: '' }, setupCode: '' },
  });
  const isSubmitted = createOrganisation.isPending || createOrganisation.isSuccess;
  useDiscardGuard(useIsFormDirty(organisationForm) && step === 'organisation');
  // The system's back gesture returns to the first step, like the Back button.
  usePreventRemove(step === 'admin' && !isSubmitted, () => setStep('organisation'));

  if (step === 'organisation') {
    return (
      <AuthPage
        key={step}
        title="Create organisation"
        subtitle="Your company first, then your own account."
        onBack={returnToSignIn}
      >
        <StepProgress stepNumber={1} stepCount={2} />
        <organisationForm.AppField name="name">
          {(field) => (
            <field.TextField
              {...NAME_INPUT_PROPS}
              icon={Building}
              label="Organisation name"
              autoComplete="organization"
            />
          )}
        </organisationForm.AppField>
        <organisationForm.AppField name="timeZone">
          {(field) => <field.SelectField {...timeZoneFieldProps} icon={Globe} />}
        </organisationForm.AppField>
        <organisationForm.AppField name="currency">
          {(field) => <field.SelectField {...CURRENCY_FIELD_PROPS} icon={Banknote} />}
        </organisationForm.AppField>
        <organisationForm.AppForm>
          <organisationForm.SubmitButton size="large" label="Continue" />
        </organisationForm.AppForm>
      </AuthPage>
    );
  }
  return (
    <AuthPage
      key={step}
      title="Your account"
      subtitle="You'll be the organisation's first admin."
      error={error}
      onBack={() => setStep('organisation')}
    >
      <StepProgress stepNumber={2} stepCount={2} />
      <adminForm.AppField name="admin.name">
        {(field) => <field.TextField {...NAME_INPUT_PROPS} icon={UserRound} label="Your name" autoComplete="name" />}
      </adminForm.AppField>
      <adminForm.AppField name="admin.email">
        {(field) => <field.TextField {...OWN_EMAIL_INPUT_PROPS} icon={Mail} />}
      </adminForm.AppField>
      <adminForm.AppField name="admin.password">
        {(field) => <field.PasswordField {...NEW_PASSWORD_INPUT_PROPS} icon={Lock} label="Password" />}
      </adminForm.AppField>
      <adminForm.AppField name="setupCode">
        {(field) => (
          <field.TextField
            icon={KeyRound}
            label="Setup code"
            placeholder="XXXX-XXXX-XXXX-XXXX"
            hint="Your server prints it when it first starts"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => void adminForm.handleSubmit()}
          />
        )}
      </adminForm.AppField>
      <adminForm.AppForm>
        <adminForm.SubmitButton size="large" label="Create organisation" />
      </adminForm.AppForm>
    </AuthPage>
  );
}
