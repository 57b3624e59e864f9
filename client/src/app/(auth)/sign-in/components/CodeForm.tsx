import { CODE_MINUTES, codeSignInInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField } from '@/components/accounts/CodeField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { Section } from '@/components/Section';
import { useSubmit } from '@/lib/helpers/forms';
import { showFailure, showToast } from '@/lib/helpers/overlays';
import { useInstallation } from '@/lib/session/account';
import { forgetCodeRequest, requestCode, signInByCode } from '@/lib/session/sign-in-code';

export function CodeForm({ email }: { email: string }): ReactElement {
  const installation = useInstallation();
  const withoutMail = installation?.mailConfigured === false;
  const form = useForm({ resolver: zodResolver(codeSignInInput), defaultValues: { email, code: '' } });
  const signIn = useSubmit(form, signInByCode);

  function askAgain(): void {
    requestCode(email).then(() => showToast('Use the newest code.'), showFailure);
  }

  const delivery = installation?.invitedOnly
    ? 'was requested for'
    : withoutMail
      ? 'was made for'
      : 'is on its way to';
  return (
    <Section
      title="Enter your code"
      hint={`A code ${delivery} ${email}. It works once, for ${CODE_MINUTES} minutes.`}
    >
      {withoutMail && (
        <Banner tone="info" message="This server sends no mail. Ask whoever runs it to read you the code." />
      )}
      {installation?.invitedOnly && (
        <Banner
          tone="info"
          message="Codes go only to members and invited addresses. Invited under another address, or starting the first organisation? Create an account with a password."
        />
      )}
      <CodeField control={form.control} name="code" onSubmit={signIn} />
      <FormButtons
        control={form.control}
        onSubmit={signIn}
        submitLabel="Sign in"
        onCancel={forgetCodeRequest}
      >
        <Button label="New code" variant="plain" onPress={askAgain} />
      </FormButtons>
    </Section>
  );
}
