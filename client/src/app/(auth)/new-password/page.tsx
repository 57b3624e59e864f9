import type { ReactElement } from 'react';
import { PasswordForm } from '@/components/accounts/PasswordForm';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { endPasswordOffer } from '@/lib/session/sign-in-code';
import { useSession } from '@/lib/session/store';
import { AuthFrame } from '../components/AuthFrame';
import { SignedInAs } from '../components/SignedInAs';

const CLEARED =
  'The code proved that this address is yours. Anyone could have set the earlier password, so it was cleared, other devices were signed out and calendar feeds were turned off.';
const OFFERED =
  'Forgotten yours, or never had one? Set it now. That signs out your other devices and turns off your calendar feed.';

export function NewPasswordPage(): ReactElement {
  const cleared = useSession(({ me }) => me?.user.passwordCleared);
  return (
    <AuthFrame>
      <Section title="Choose a new password" hint={cleared ? CLEARED : OFFERED}>
        <PasswordForm onSaved={endPasswordOffer}>
          {!cleared && <Button label="Not now" variant="secondary" onPress={endPasswordOffer} />}
        </PasswordForm>
      </Section>
      <SignedInAs />
    </AuthFrame>
  );
}
