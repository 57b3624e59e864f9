import { signUpInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormButtons } from '@/components/FormButtons';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { saveProfile } from '@/lib/session/account';
import { endPasswordOffer } from '@/lib/session/sign-in-code';
import { AuthFrame } from '../components/AuthFrame';
import { SignedInAs } from '../components/SignedInAs';

const schema = signUpInput.pick({ displayName: true });

export function NamePage(): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName: '' } });
  const save = useSubmit(form, (profile) => {
    // A new account has no password to have forgotten.
    endPasswordOffer();
    return saveProfile(profile);
  });
  return (
    <AuthFrame>
      <Section title="What should the crew call you?" hint="It appears on your messages and on day sheets.">
        <TextField
          control={form.control}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoFocus
          onSubmitEditing={save}
        />
        <FormButtons control={form.control} onSubmit={save} submitLabel="Continue" />
      </Section>
      <SignedInAs />
    </AuthFrame>
  );
}
