import { signUpInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { Label } from '@/components/Label';
import { PasswordField } from '@/components/PasswordField';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/forms';
import { requestToken } from '@/lib/session/account';
import { ASKS_FOR_SERVER, useServerAddress } from '@/lib/session/server-address';
import { AuthFrame } from '../components/AuthFrame';
import { adoptServer, EMAIL_INPUT, SERVER_INPUT, serverField } from '../components/fields';
import { InviteNotice } from '../components/InviteNotice';

const schema = signUpInput.extend({ server: serverField });

export function SignUpPage(): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(schema),
    values: { server: useServerAddress((state) => state.url), displayName: '', email: '', password: '' },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;

  const signUp = useSubmit(form, async ({ server, ...account }) => {
    adoptServer(server);
    await requestToken('/auth/sign-up', account);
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
        <TextField
          control={control}
          name="email"
          {...EMAIL_INPUT}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="new-password"
          onSubmit={signUp}
        />
        <FormButtons control={control} onSubmit={signUp} submitLabel="Sign up" />
      </Section>
      <Row wrap justify="center">
        <Label color="strong">Have an account?</Label>
        <Button
          label="Sign in"
          variant="secondary"
          onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
        />
      </Row>
    </AuthFrame>
  );
}
