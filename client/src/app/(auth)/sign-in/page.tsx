import { passwordSignInInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { messageOf } from '@/lib/helpers/overlays';
import { signIn } from '@/lib/session/account';
import { ASKS_FOR_SERVER, useServerAddress } from '@/lib/session/server-address';
import { endPasswordOffer, requestCode, restoreCodeRequest, useSignInCode } from '@/lib/session/sign-in-code';
import { useSession } from '@/lib/session/store';
import { AuthFrame } from '../components/AuthFrame';
import { CredentialFields } from '../components/CredentialFields';
import { adoptServer, SERVER_INPUT, serverField } from '../components/fields';
import { InviteNotice } from '../components/InviteNotice';
import { AuthLink } from '../components/AuthLink';
import { CodeForm } from './components/CodeForm';

const schema = passwordSignInInput.extend({ server: serverField });

export function SignInPage(): ReactElement {
  const focused = useIsFocused();
  const expired = useSession((state) => state.expired);
  const codeSentTo = useSignInCode((state) => state.sentTo);
  useEffect(() => {
    endPasswordOffer();
    void restoreCodeRequest();
  }, []);
  const [askingForCode, setAskingForCode] = useState(false);
  const form = useForm({
    resolver: zodResolver(schema),
    values: { server: useServerAddress((state) => state.url), email: '', password: '' },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;

  const submit = useSubmit(form, async ({ server, ...credentials }) => {
    adoptServer(server);
    await signIn(credentials);
  });

  async function askForCode(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger(['server', 'email'], { shouldFocus: true }))) return;
    const { server, email } = schema.omit({ password: true }).parse(form.getValues());
    adoptServer(server);
    setAskingForCode(true);
    await requestCode(email).catch((error: unknown) => form.setError('root', { message: messageOf(error) }));
    setAskingForCode(false);
  }

  // Covered by Sign up, whose fields a password manager must not confuse with these.
  if (!focused) return <AuthFrame />;
  if (codeSentTo) {
    return (
      <AuthFrame>
        <CodeForm email={codeSentTo} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame>
      <InviteNotice />
      {expired && (
        <Banner message="Your session has ended. Sign in again, and anything unsent will go out." />
      )}
      <Section title="Sign in">
        {ASKS_FOR_SERVER && <TextField control={control} name="server" {...SERVER_INPUT} />}
        <FormProvider {...form}>
          <CredentialFields autoComplete="current-password" submitLabel="Sign in" onSubmit={submit} />
        </FormProvider>
        <Label variant="meta">No password, or forgotten it?</Label>
        <Button
          label="Use a one-time code"
          icon="mail"
          variant="secondary"
          loading={askingForCode}
          onPress={askForCode}
        />
      </Section>
      <AuthLink question="New here?" label="Create an account" screen="SignUp" />
    </AuthFrame>
  );
}
