import { redeemCodeSchema } from '@fleet/contract/auth';
import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useAppForm } from '../../ui/form';
import { Text } from '../../ui/text';
import { NEW_PASSWORD_INPUT_PROPS, OWN_EMAIL_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { useRedeemCodeMutation } from './auth-hooks';
import { AuthPage, returnToSignIn } from './auth-page';

const INVITATION_TEXTS = {
  title: 'Enter your code',
  subtitle: 'Use the 8-digit code from your e-mail or from your admin, and choose a password.',
  help: 'No code? Your admin can send a new one.',
};

const RESET_TEXTS = {
  title: 'Check your e-mail',
  subtitle: 'If this address has an account, an 8-digit code is on its way.',
  help: 'Nothing yet? Look in your spam folder, or ask whoever runs your server for a code.',
};

export function RedeemCodeScreen(): ReactElement {
  const { email = '', purpose } = useLocalSearchParams<{ email?: string; purpose?: 'reset' }>();
  const { help, ...pageTexts } = purpose === 'reset' ? RESET_TEXTS : INVITATION_TEXTS;
  const redeemCode = useRedeemCodeMutation();
  const { formOptions, error } = useFormRequest({ schema: redeemCodeSchema, send: redeemCode.mutateAsync });
  const form = useAppForm({ ...formOptions, defaultValues: { email, oneTimeCode: '', password: '' } });

  return (
    <AuthPage {...pageTexts} error={error} onBack={returnToSignIn}>
      <form.AppField name="email">
        {(field) => <field.TextField {...OWN_EMAIL_INPUT_PROPS} icon={Mail} />}
      </form.AppField>
      <form.AppField name="oneTimeCode">
        {(field) => (
          <field.TextField
            icon={KeyRound}
            label="One-time code"
            hint="Works once, for 24 hours"
            placeholder="8 digits"
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField
            {...NEW_PASSWORD_INPUT_PROPS}
            icon={Lock}
            label="New password"
            enterKeyHint="go"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton size="large" label="Set password and sign in" />
      </form.AppForm>
      <Text variant="secondary" color="textMuted" align="center">
        {help}
      </Text>
    </AuthPage>
  );
}
