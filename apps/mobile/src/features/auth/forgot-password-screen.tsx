import { forgotPasswordSchema } from '@fleet/contract/auth';
import { revalidateLogic } from '@tanstack/react-form';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppForm } from '../../ui/form';
import { OWN_EMAIL_INPUT_PROPS } from '../forms/input-props';
import { useFormSubmission } from '../forms/use-form-submission';
import { useForgotPasswordMutation } from './auth-hooks';
import { AuthErrorBanner, AuthPage } from './auth-page';

export function ForgotPasswordScreen(): ReactElement {
  const router = useRouter();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const forgotPassword = useForgotPasswordMutation();
  const { submit, error } = useFormSubmission();
  const form = useAppForm({
    defaultValues: { email },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: forgotPasswordSchema },
    onSubmit: ({ value, formApi }) =>
      submit(formApi, async () => {
        const input = forgotPasswordSchema.parse(value);
        await forgotPassword.mutateAsync(input);
        router.replace({ pathname: '/redeem-code', params: { email: input.email, purpose: 'reset' } });
      }),
  });

  return (
    <AuthPage title="Reset password" subtitle="We’ll e-mail you a code, so that you can choose a new password.">
      <AuthErrorBanner error={error} />
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...OWN_EMAIL_INPUT_PROPS}
            enterKeyHint="send"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton size="large" label="Send code" />
      </form.AppForm>
    </AuthPage>
  );
}
