import { forgotPasswordSchema } from '@fleet/contract/auth';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useAppForm } from '../../ui/form';
import { OWN_EMAIL_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { useForgotPasswordMutation } from './auth-hooks';
import { AuthPage, returnToSignIn } from './auth-page';

export function ForgotPasswordScreen(): ReactElement {
  const router = useRouter();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const forgotPassword = useForgotPasswordMutation();
  const { formOptions, error } = useFormRequest({
    schema: forgotPasswordSchema,
    send: async (input) => {
      await forgotPassword.mutateAsync(input);
      router.replace({ pathname: '/redeem-code', params: { email: input.email, purpose: 'reset' } });
    },
  });
  const form = useAppForm({ ...formOptions, defaultValues: { email } });

  return (
    <AuthPage
      title="Reset password"
      subtitle="We'll e-mail you a code to set a new one."
      error={error}
      onBack={returnToSignIn}
    >
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...OWN_EMAIL_INPUT_PROPS}
            icon={Mail}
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
