import { signUpInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { signUp } from '@/lib/session/account';
import { ASKS_FOR_SERVER, useServerAddress } from '@/lib/session/server-address';
import { AuthFrame } from '../components/AuthFrame';
import { CredentialFields } from '../components/CredentialFields';
import { adoptServer, SERVER_INPUT, serverField } from '../components/fields';
import { InviteNotice } from '../components/InviteNotice';
import { AuthLink } from '../components/AuthLink';

const schema = signUpInput.extend({ server: serverField });

export function SignUpPage(): ReactElement {
  const form = useForm({
    resolver: zodResolver(schema),
    values: { server: useServerAddress((state) => state.url), displayName: '', email: '', password: '' },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;

  const submit = useSubmit(form, async ({ server, ...account }) => {
    adoptServer(server);
    await signUp(account);
  });

  if (!useIsFocused()) return <AuthFrame />;
  return (
    <AuthFrame>
      <InviteNotice />
      <Section title="Sign up">
        {ASKS_FOR_SERVER && <TextField control={control} name="server" {...SERVER_INPUT} />}
        <TextField
          control={control}
          name="displayName"
          label="Name"
          hint="As the crew knows you"
          autoComplete="name"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormProvider {...form}>
          <CredentialFields autoComplete="new-password" submitLabel="Sign up" onSubmit={submit} />
        </FormProvider>
      </Section>
      <AuthLink question="Have an account?" label="Sign in" screen="SignIn" />
    </AuthFrame>
  );
}
