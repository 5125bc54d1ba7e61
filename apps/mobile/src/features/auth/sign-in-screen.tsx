import { loginSchema } from '@fleet/contract/auth';
import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../session/session-hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAppForm } from '../../ui/form';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { OWN_EMAIL_INPUT_PROPS } from '../forms/input-props';
import { useFormRequest } from '../forms/use-form-request';
import { useSignInMutation } from './auth-hooks';
import { AuthPage } from './auth-page';

export function SignInScreen(): ReactElement {
  const router = useRouter();
  const signIn = useSignInMutation();
  const wasRevoked = useStore(useSession().store, (state) => state.wasRevoked);
  const { formOptions, error } = useFormRequest({ schema: loginSchema, send: signIn.mutateAsync });
  const form = useAppForm({ ...formOptions, defaultValues: { email: '', password: '' } });

  function openWithEmail(pathname: '/forgot-password' | '/redeem-code'): void {
    router.push({ pathname, params: { email: form.getFieldValue('email') } });
  }

  return (
    <AuthPage title="Sign in" subtitle="For managers and drivers." error={error}>
      {wasRevoked && error === undefined && <Banner title="Your session has ended. Sign in again." />}
      <form.AppField name="email">
        {(field) => <field.TextField {...OWN_EMAIL_INPUT_PROPS} icon={Mail} />}
      </form.AppField>
      <Column>
        <form.AppField name="password">
          {(field) => (
            <field.PasswordField
              icon={Lock}
              label="Password"
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
        <Row justify="flex-end">
          <Button
            variant="link"
            size="small"
            label="Forgot password?"
            onPress={() => openWithEmail('/forgot-password')}
          />
        </Row>
      </Column>
      <Column gap="sm">
        <form.AppForm>
          <form.SubmitButton size="large" label="Sign in" />
        </form.AppForm>
        <Button
          variant="secondary"
          size="large"
          icon={KeyRound}
          label="I have a code"
          onPress={() => openWithEmail('/redeem-code')}
        />
      </Column>
      <Row isWrapping justify="center" gap="xs">
        <Text variant="secondary" color="textMuted">
          Setting up a new fleet?
        </Text>
        <Button
          variant="link"
          size="small"
          label="Create organisation"
          onPress={() => router.push('/create-organisation')}
        />
      </Row>
    </AuthPage>
  );
}
