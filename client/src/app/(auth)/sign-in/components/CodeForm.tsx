import { CODE_MINUTES, codeSignInInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { api } from '@/lib/api';
import { useSubmit } from '@/lib/forms';
import { showFailure, showToast } from '@/lib/overlays';
import { requestToken, useInstallation } from '@/lib/session/account';

export function CodeForm({ email, onCancel }: { email: string; onCancel: () => void }): ReactElement {
  const withoutMail = useInstallation()?.mailConfigured === false;
  const form = useForm({ resolver: zodResolver(codeSignInInput), defaultValues: { email, code: '' } });
  const signIn = useSubmit(form, (credentials) => requestToken('/auth/sign-in', credentials));

  function askAgain(): void {
    api.post('/auth/code', { email }).then(() => showToast('Use the newest code.'), showFailure);
  }

  const delivery = withoutMail ? `A code was made for ${email}.` : `A code is on its way to ${email}.`;
  return (
    <Section title="Enter your code" hint={`${delivery} It works once, for ${CODE_MINUTES} minutes.`}>
      {withoutMail && (
        <Banner tone="info" message="This server sends no mail. Ask whoever runs it to read you the code." />
      )}
      <TextField
        control={form.control}
        name="code"
        label="Code"
        hint="6 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={signIn}
      />
      <FormButtons control={form.control} onSubmit={signIn} submitLabel="Sign in" onCancel={onCancel}>
        <Button label="New code" variant="plain" onPress={askAgain} />
      </FormButtons>
    </Section>
  );
}
