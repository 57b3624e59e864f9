import type { ReactElement } from 'react';
import { PasswordForm } from '@/components/PasswordForm';
import { Section } from '@/components/Section';
import { AuthFrame } from '../components/AuthFrame';
import { SignedInAs } from '../components/SignedInAs';

export function NewPasswordPage(): ReactElement {
  return (
    <AuthFrame>
      <Section
        title="Choose a new password"
        hint="The code proved that this address is yours. Anyone could have set the earlier password, so it was cleared and other devices were signed out."
      >
        <PasswordForm />
      </Section>
      <SignedInAs />
    </AuthFrame>
  );
}
